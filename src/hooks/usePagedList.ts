import type {Page} from '@countermark/contract';
import {useCallback, useRef, useState} from 'react';
import {useOnReconnect} from './useOnReconnect';

interface ListState<Reply> {
  /** The latest page, holding the items of all pages so far. */
  loaded?: Reply;
  isLoading: boolean;
  error?: unknown;
}

export interface PagedList<Reply> extends ListState<Reply> {
  reload(): void;
  loadMore(): void;
  retry(): void;
}

/** Nothing loads until `reload`. What an earlier `fetchPage` loaded is never shown. */
export function usePagedList<Reply extends Page<unknown>>(
  fetchPage: (cursor?: string) => Promise<Reply>,
): PagedList<Reply> {
  const [state, setState] = useState<ListState<Reply> & {source?: unknown}>({
    isLoading: true,
  });
  const latestRequest = useRef<{cursor?: string}>({});

  const load = useCallback(
    async (cursor?: string) => {
      const request = {cursor};
      latestRequest.current = request;
      const update = (next: (loaded?: Reply) => ListState<Reply>): void => {
        if (latestRequest.current === request) {
          setState(({source, loaded}) => ({
            ...next(source === fetchPage ? loaded : undefined),
            source: fetchPage,
          }));
        }
      };
      update(loaded => ({loaded, isLoading: true}));
      try {
        const page = await fetchPage(cursor);
        update(loaded => {
          const earlier = cursor && loaded ? loaded.items : [];
          const items = [...earlier, ...page.items];
          return {loaded: {...page, items}, isLoading: false};
        });
      } catch (error) {
        update(loaded => ({loaded, isLoading: false, error}));
      }
    },
    [fetchPage],
  );

  const reload = useCallback(() => void load(), [load]);
  const current: ListState<Reply> =
    state.source === fetchPage ? state : {isLoading: true};
  const cursor = current.loaded?.nextCursor;
  const retry = (): void => void load(latestRequest.current.cursor);
  useOnReconnect(() => current.error && retry());
  return {
    ...current,
    reload,
    retry,
    loadMore() {
      if (cursor && !current.isLoading && !current.error) {
        void load(cursor);
      }
    },
  };
}
