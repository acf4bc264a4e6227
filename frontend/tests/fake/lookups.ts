import { DEFAULT_PAGE_ROWS, problem } from '@road-inspect/domain';

export function pageFrom<Item>(
  items: Item[],
  { cursor = '0', limit = DEFAULT_PAGE_ROWS }: { cursor?: string; limit?: number } = {},
) {
  const end = Number(cursor) + limit;
  return {
    items: items.slice(Number(cursor), end),
    nextCursor: end < items.length ? String(end) : null,
  };
}

export function found<Item>(item: Item | undefined): Item {
  if (!item) throw problem('not_found');
  return item;
}
