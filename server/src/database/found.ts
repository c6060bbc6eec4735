import {ApiError} from '@countermark/contract';

/** Look-ups are scoped to the caller's business, so another business's record is missing too. */
export function found<Row>(row: Row | null | undefined, noun: string): Row {
  if (!row) {
    throw new ApiError('not_found', `This business has no such ${noun}.`);
  }
  return row;
}
