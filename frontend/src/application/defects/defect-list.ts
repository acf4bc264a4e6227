import {
  defectComparator,
  defectMatcher,
  type Defect,
  type DefectPage,
  type DefectQuery,
} from '@road-inspect/domain';

/** `end` is the last row as the server gave it, which the next page's cursor follows even if it has since left. */
type LoadedPage = DefectPage & { end?: Defect | undefined };

function endOf({ end, items }: LoadedPage): Defect | undefined {
  return end ?? items.at(-1);
}

export interface PatchedList {
  pages: LoadedPage[];
  /** The list could not tell whether a record had been counted in its total. */
  needsRecount: boolean;
}

/** The rows of all pages. One that moved while the pages were being fetched may be in two. */
export function rowsOfPages(pages: readonly DefectPage[]): Defect[] {
  const rows = new Map<string, Defect>();
  for (const { items } of pages) {
    for (const row of items)
      if (row.version >= (rows.get(row.id)?.version ?? 0)) rows.set(row.id, row);
  }
  return [...rows.values()];
}

/** Whether a change to a defect can move it into or out of the list. */
function followsChanges({ status, type, severity, from, to }: DefectQuery): boolean {
  return Boolean(status?.length || type?.length || severity?.length || from || to);
}

/**
 * The loaded pages as the server would now give them: each record put in its place, moved or taken
 * out. The same array comes back when nothing changed. The first page carries the total.
 */
export function patchList(
  loaded: LoadedPage[],
  records: readonly Defect[],
  query: DefectQuery,
  timeZone: string,
): PatchedList {
  const matches = defectMatcher(query, timeZone);
  const order = defectComparator(query);
  const isComplete = loaded.at(-1)?.nextCursor === null;
  let pages = loaded;
  let needsRecount = false;
  let gained = 0;

  function replaceItems(index: number, items: Defect[]): void {
    pages = pages.map((page, at) => (at === index ? { ...page, items, end: endOf(page) } : page));
  }

  function takeOut(id: string): void {
    for (const [index, { items }] of pages.entries()) {
      if (items.some((row) => row.id === id))
        replaceItems(
          index,
          items.filter((row) => row.id !== id),
        );
    }
  }

  function pageFor(record: Defect): number {
    return pages.findIndex(
      (page) => page.nextCursor === null || order(record, endOf(page) ?? record) <= 0,
    );
  }

  function putIn(index: number, record: Defect): void {
    const follows = (row: Defect): boolean => order(record, row) < 0;
    const items = pages[index]?.items ?? [];
    replaceItems(index, [
      ...items.filter((row) => !follows(row)),
      record,
      ...items.filter(follows),
    ]);
  }

  for (const record of records) {
    const held = pages.flatMap(({ items }) => items.filter(({ id }) => id === record.id));
    if (held.some(({ version }) => version >= record.version)) continue;
    const belongs = matches(record);
    const index = pageFor(record);
    const isInReach = index !== -1;
    if (held.length > 0) takeOut(record.id);
    if (belongs && isInReach) putIn(index, record);

    const isNew = record.version === 1;
    if (held.length > 0) gained -= Number(!belongs);
    else if (isComplete || (isNew && isInReach)) gained += Number(belongs);
    else needsRecount ||= isNew ? belongs : followsChanges(query);
  }

  const [first, ...rest] = pages;
  if (gained === 0 || !first?.totalIsExact) return { pages, needsRecount };
  return { pages: [{ ...first, total: Math.max(0, first.total + gained) }, ...rest], needsRecount };
}
