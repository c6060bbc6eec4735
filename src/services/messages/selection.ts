import type {AudienceFilter} from '@countermark/contract';
import type {Recipients} from './MessageDraft';

/** Held as exceptions, so "select all" covers customers who have not been loaded. */
export interface Selection {
  isAll: boolean;
  exceptions: ReadonlySet<string>;
}

export const NOBODY: Selection = {isAll: false, exceptions: new Set()};
export const EVERYONE: Selection = {isAll: true, exceptions: new Set()};

export function isSelected(selection: Selection, cardId: string): boolean {
  return selection.isAll !== selection.exceptions.has(cardId);
}

export function toggle(selection: Selection, cardId: string): Selection {
  const exceptions = new Set(selection.exceptions);
  if (!exceptions.delete(cardId)) {
    exceptions.add(cardId);
  }
  return {...selection, exceptions};
}

export function countSelected(
  {isAll, exceptions}: Selection,
  total: number,
): number {
  return isAll ? Math.max(total - exceptions.size, 0) : exceptions.size;
}

export function toRecipients(
  {isAll, exceptions}: Selection,
  filter: AudienceFilter,
): Recipients {
  const ids = Array.from(exceptions);
  return isAll ? {filter, exceptCardIds: ids} : {filter, cardIds: ids};
}
