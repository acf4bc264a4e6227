/** Keeps a statement of up to 60 columns a row under SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

export function batchesOf<Item>(
  items: readonly Item[],
  size: number = ROWS_PER_STATEMENT,
): Item[][] {
  const batches: Item[][] = [];
  for (let start = 0; start < items.length; start += size)
    batches.push(items.slice(start, start + size));
  return batches;
}
