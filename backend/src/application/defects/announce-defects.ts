import { traitsOf, type Recount } from '@road-inspect/domain';
import type { Queries, Transaction } from '../../adapters/database/database';
import type { DefectRow } from '../../adapters/database/schema/defects';
import { MOST_UNBATCHED_EVENTS } from '../../adapters/events/change';

/** Returns the first of `count` numbers that follow the organization's latest. */
async function takeRevisions(db: Queries, orgId: string, count: number): Promise<number> {
  const { revision } = await db
    .insertInto('rollupRevisions')
    .values({ orgId, revision: count })
    .onConflict((conflict) =>
      conflict
        .column('orgId')
        .doUpdateSet(({ eb }) => ({ revision: eb('rollupRevisions.revision', '+', count) })),
    )
    .returning('revision')
    .executeTakeFirstOrThrow();
  return revision - count + 1;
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
  if (rows.length > MOST_UNBATCHED_EVENTS) return announce({ kind: 'bulk', orgId });
  const recounted = rows
    .map((row, index) => ({ row, former: formerRows[index] }))
    .filter(({ row, former }) => row.facet !== former?.facet);
  if (recounted.length > 0) {
    const first = await takeRevisions(db, orgId, recounted.length);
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
