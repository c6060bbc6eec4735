import {ApiError, idSchema, type Page} from '@countermark/contract';

const PAGE_SIZE = 100;

/** One row more than a page, which shows whether another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

/** A cursor is the id of the last row on the page before. */
export function toPage<Row extends {id: string}>(rows: Row[]): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  return {
    items,
    nextCursor: rows.length > PAGE_SIZE ? items.at(-1)?.id : undefined,
  };
}

export function mapPage<Row, Item>(
  page: Page<Row>,
  toItem: (row: Row) => Item,
): Page<Item> {
  return {...page, items: page.items.map(toItem)};
}

/** The row to continue after, or undefined for the first page. */
export async function findCursorRow<Row>(
  cursor: string | undefined,
  findById: (id: string) => Promise<Row | null>,
): Promise<Row | undefined> {
  if (!cursor) {
    return undefined;
  }
  const id = idSchema.safeParse(cursor).data;
  const row = id ? await findById(id) : null;
  if (!row) {
    throw new ApiError(
      'invalid_request',
      'cursor: Use the nextCursor of the page before.',
    );
  }
  return row;
}
