/** Sends a long list as several requests, in order, and joins the replies. */
export async function inChunks<Item, Result>(
  items: Item[],
  size: number,
  send: (chunk: Item[]) => Promise<Result[]>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += size) {
    results.push(...(await send(items.slice(start, start + size))));
  }
  return results;
}
