import { METRES_PER_DEGREE, NEARBY_RADIUS_M, type FailedPlaces } from '@road-inspect/domain';
import { sql, type SqlBool } from 'kysely';
import type { Queries } from '../../adapters/database/database';
import type { Services } from '../services';
import { loadInspections } from './inspection-records';

export async function markReported(
  db: Queries,
  orgId: string,
  id: string,
  now: number,
): Promise<void> {
  await db
    .updateTable('inspections')
    .set({ reportedAt: now })
    .where('id', '=', id)
    .where('orgId', '=', orgId)
    .execute();
}

/** Faults found at a free location, newest first, until a defect is filed from them or the spot passes. */
export async function listFailedPlaces(
  services: Services,
  orgId: string,
  limit: number,
): Promise<FailedPlaces> {
  const reach = NEARBY_RADIUS_M / METRES_PER_DEGREE;
  const awaiting = services.database.read
    .selectFrom('inspections')
    .where('orgId', '=', orgId)
    // With no bound value, or the partial index would not be chosen.
    .where(sql<SqlBool>`asset_id is null and result <> 'pass' and reported_at is null`)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('inspections as later')
            .select('later.id')
            .where('later.orgId', '=', orgId)
            .where('later.assetId', 'is', null)
            .where('later.result', '=', 'pass')
            .whereRef('later.createdAt', '>', 'inspections.createdAt')
            .where(sql`abs(later.lat - inspections.lat)`, '<=', reach)
            .where(
              sql`abs(later.lng - inspections.lng) * cos(radians(inspections.lat))`,
              '<=',
              reach,
            ),
        ),
      ),
    );
  const rows = await awaiting
    .select(({ fn }) => ['id', fn.countAll<number>().over().as('count')])
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute();
  return {
    count: rows[0]?.count ?? 0,
    items: await loadInspections(
      services,
      orgId,
      rows.map(({ id }) => id),
    ),
  };
}
