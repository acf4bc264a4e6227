import {
  defectComparator,
  defectMatcher,
  type Defect,
  type DefectPage,
  type DefectQuery,
} from '@road-inspect/domain';

export interface PatchedList {
  pages: DefectPage[];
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
  loaded: DefectPage[],
  records: readonly Defect[],
  query: DefectQuery,
  timeZone: string,
): PatchedList {
  const matches = defectMatcher(query, timeZone);
  const order = defectComparator(query);
  const isComplete = loaded.at(-1)?.nextCursor === null;
  const lastLoaded = loaded.findLast(({ items }) => items.length > 0)?.items.at(-1);
  let pages = loaded;
  let needsRecount = false;
  let gained = 0;

  function replaceItems(index: number, items: Defect[]): void {
    pages = pages.map((page, at) => (at === index ? { ...page, items } : page));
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

  function putIn(record: Defect): void {
    const follows = (row: Defect | undefined): boolean =>
      row !== undefined && order(record, row) < 0;
    const found = pages.findIndex(({ items }) => follows(items.at(-1)));
    const index = found === -1 ? pages.length - 1 : found;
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
    const isInReach = isComplete || (lastLoaded !== undefined && order(record, lastLoaded) <= 0);
    if (held.length > 0) takeOut(record.id);
    if (belongs && isInReach) putIn(record);

    const isNew = record.version === 1;
    if (held.length > 0) gained -= Number(!belongs);
    else if (isComplete || (isNew && isInReach)) gained += Number(belongs);
    else needsRecount ||= isNew ? belongs : followsChanges(query);
  }

  const [first, ...rest] = pages;
  if (gained === 0 || !first?.totalIsExact) return { pages, needsRecount };
  return { pages: [{ ...first, total: Math.max(0, first.total + gained) }, ...rest], needsRecount };
}
