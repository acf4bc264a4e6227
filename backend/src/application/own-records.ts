import { problem } from '@road-inspect/domain';

/**
 * The organization's rows among those read by id, in the order of `ids`. They are scoped here and not
 * in SQL, since given the organization SQLite may walk its index instead of the primary key.
 */
export function ownRowsInOrder<Row extends { id: string; orgId: string }>(
  rows: readonly Row[],
  orgId: string,
  ids: readonly string[],
): Row[] {
  const own = new Map(rows.filter((row) => row.orgId === orgId).map((row) => [row.id, row]));
  return ids.flatMap((id) => own.get(id) ?? []);
}

export function firstOrNotFound<Item>([item]: readonly Item[]): Item {
  if (!item) throw problem('not_found');
  return item;
}
