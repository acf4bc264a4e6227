import { traitsOf, type Recount } from '@road-inspect/domain';
import type { Transaction } from '../../adapters/database/database';
import type { DefectRow } from '../../adapters/database/tables/defects';
import { MAX_UNBATCHED_EVENTS } from '../../adapters/events/change';
import { takeNumbers } from '../counters';

function recountsOf(row: DefectRow, former: DefectRow | undefined): Omit<Recount, 'revision'>[] {
  const joining = { lat: row.lat, lng: row.lng, before: null, after: traitsOf(row) };
  if (!former) return [joining];
  const leaving = { lat: former.lat, lng: former.lng, before: traitsOf(former), after: null };
  if (row.morton !== former.morton) return [leaving, joining];
  return row.facet === former.facet ? [] : [{ ...joining, before: leaving.before }];
}

/**
 * `formerRows` are in the order of `rows`, and new defects have none. The organization's lock must
 * be held, so that revisions rise in the order of their commits.
 */
export async function announceDefects(
  { db, announce }: Transaction,
  orgId: string,
  rows: readonly DefectRow[],
  formerRows: readonly DefectRow[] = [],
): Promise<void> {
  if (rows.length > MAX_UNBATCHED_EVENTS) return announce({ kind: 'bulk', orgId });
  const recounted = rows.flatMap((row, index) => recountsOf(row, formerRows[index]));
  if (recounted.length > 0) {
    const first = await takeNumbers(db, 'rollupRevisions', orgId, recounted.length);
    const recounts = recounted.map((recount, index) => ({ revision: first + index, ...recount }));
    announce({ kind: 'recounts', orgId, recounts });
  }
  announce({ kind: 'defect', orgId, ids: rows.map(({ id }) => id) });
}
