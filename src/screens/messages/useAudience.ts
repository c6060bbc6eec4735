import type {AudienceFilter, AudiencePage} from '@countermark/contract';
import {useCallback, useEffect, useState} from 'react';
import {useCounter} from '../../context/PairingContext';
import {usePagedList, type PagedList} from '../../hooks/usePagedList';
import {
  NOBODY,
  toggle,
  type Selection,
} from '../../services/messages/selection';

interface Choice {
  /** Null while what is typed is not a valid filter, which matches nobody. */
  filter: AudienceFilter | null;
  selection: Selection;
}

interface Audience extends Choice {
  list: PagedList<AudiencePage>;
  setFilter(filter: AudienceFilter | null): void;
  setSelection(selection: Selection): void;
  toggleCard(cardId: string): void;
}

export function useAudience(): Audience {
  const {link} = useCounter();
  const [choice, setChoice] = useState<Choice>({filter: {}, selection: NOBODY});
  const list = usePagedList(
    useCallback(
      async (cursor?: string): Promise<AudiencePage> =>
        choice.filter
          ? link.request(api =>
              api.messages.audience({...choice.filter, cursor}),
            )
          : {items: [], total: 0},
      [link, choice.filter],
    ),
  );
  const {reload} = list;
  useEffect(() => reload(), [reload]);

  return {
    ...choice,
    list,
    // A new filter clears the selection, so nobody out of sight stays picked.
    setFilter: useCallback(
      filter =>
        setChoice(before =>
          JSON.stringify(filter) === JSON.stringify(before.filter)
            ? before
            : {filter, selection: NOBODY},
        ),
      [],
    ),
    setSelection: selection => setChoice({...choice, selection}),
    toggleCard: useCallback(
      cardId =>
        setChoice(({filter, selection}) => ({
          filter,
          selection: toggle(selection, cardId),
        })),
      [],
    ),
  };
}
