import type { Page } from '@road-inspect/domain';
import { newestById, versionOf, type Versioned } from './versions';

export interface CountedPage<Item> extends Page<Item> {
  total?: number | undefined;
  totalIsExact?: boolean | undefined;
  /** The last row as the server gave it. The next cursor follows that row, even if it has since left. */
  end?: Item | undefined;
}

/** A list's filter and order, as the server applies them. */
export interface ListRules<Item> {
  matches(item: Item): boolean;
  compare(a: Item, b: Item): number;
  /** No change to a record can move it into or out of the list. */
  isFixed?: boolean;
}

/** The rows of all pages. One that moved while the pages were being fetched may be in two. */
export function rowsOfPages<Item extends Versioned>(pages: readonly Page<Item>[]): Item[] {
  return [...newestById(pages.flatMap(({ items }) => items)).values()];
}

/** The index of the loaded page that a record sorts into, or -1 when it comes after them all. */
export function pageFor<Item>(
  pages: readonly CountedPage<Item>[],
  record: Item,
  { compare }: ListRules<Item>,
): number {
  return pages.findIndex(
    ({ nextCursor, end, items }) =>
      nextCursor === null || compare(record, end ?? items.at(-1) ?? record) <= 0,
  );
}

/**
 * The loaded pages as the server would now give them, or the same array when nothing changed.
 * `needsRecount` is true when only the server can tell what became of the first page's total.
 */
export function patchList<Item extends Versioned>(
  loaded: CountedPage<Item>[],
  records: readonly Item[],
  rules: ListRules<Item>,
): { pages: CountedPage<Item>[]; needsRecount: boolean } {
  const isComplete = loaded.at(-1)?.nextCursor === null;
  let pages = loaded;
  let needsRecount = false;
  let gained = 0;

  for (const record of records) {
    const held = pages.flatMap(({ items }) => items.filter(({ id }) => id === record.id));
    if (held.some((row) => versionOf(row) >= versionOf(record))) continue;
    const belongs = rules.matches(record);
    const target = belongs ? pageFor(pages, record, rules) : -1;
    if (held.length > 0 || target >= 0)
      pages = pages.map((page, index) => {
        const items = page.items.filter(({ id }) => id !== record.id);
        const earlier = items.filter((row) => rules.compare(row, record) <= 0).length;
        if (index === target) items.splice(earlier, 0, record);
        return { ...page, items, end: page.end ?? page.items.at(-1) };
      });

    const isNew = versionOf(record) === 1;
    if (held.length > 0) gained -= Number(!belongs);
    else if (isComplete || (isNew && target >= 0)) gained += Number(belongs);
    else needsRecount ||= isNew ? belongs : !rules.isFixed;
  }

  const [first, ...rest] = pages;
  if (first?.total === undefined) return { pages, needsRecount: false };
  if (gained === 0 || !first.totalIsExact) return { pages, needsRecount };
  return { pages: [{ ...first, total: Math.max(0, first.total + gained) }, ...rest], needsRecount };
}
