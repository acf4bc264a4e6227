import { traitsOf, type Recount } from '@road-inspect/domain';
import type { Transaction } from '../../adapters/database/database';
import type { DefectRow } from '../../adapters/database/tables/defects';
import { MAX_UNBATCHED_EVENTS } from '../../adapters/events/change';
import { takeNumbers } from '../counters';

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
  const recounted = rows
    .map((row, index) => ({ row, former: formerRows[index] }))
    .filter(({ row, former }) => row.facet !== former?.facet);
  if (recounted.length > 0) {
    const first = await takeNumbers(db, 'rollupRevisions', orgId, recounted.length);
    const recounts = recounted.map(({ row, former }, index): Recount => ({
      revision: first + index,
      lat: row.lat,
      lng: row.lng,
      before: former ? traitsOf(former) : null,
      after: traitsOf(row),
    }));
    announce({ kind: 'recounts', orgId, recounts });
  }
  announce({ kind: 'defect', orgId, ids: rows.map(({ id }) => id) });
}
