import {
  DEFAULT_PAGE_ROWS,
  HOUR_MS,
  idSchema,
  inspectionResultSchema,
  type OutputOf,
  type ParsedInputOf,
} from '@road-inspect/domain';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Queries } from '../../adapters/database/database';
import type { Tables } from '../../adapters/database/tables';
import { cutPage, decodeCursor } from '../cursor';
import { listFailedPlaces } from '../inspections/failed-places';
import { listInspections } from '../inspections/inspection-records';
import type { Services } from '../services';
import { loadAssets } from './asset-records';

/** A defect that was reported just before the inspection belongs to the same visit. */
const SAME_VISIT_MS = HOUR_MS;
const positionSchema = z.tuple([inspectionResultSchema, z.int(), idSchema]);

/**
 * Assets whose last inspection found a fault that nothing has followed. Older work does not count:
 * an order to repaint a lamp is no answer to live wires found a week later, until someone updates it.
 */
export function assetsAwaitingAction(
  db: Queries,
  orgId: string,
): SelectQueryBuilder<Tables, 'assets', object> {
  return (
    db
      .selectFrom('assets')
      .where('assets.orgId', '=', orgId)
      // With no bound value, or the partial index would not be chosen.
      .where(sql<SqlBool>`last_result <> 'pass'`)
      .where('retiredAt', 'is', null)
      .where(({ not, exists, selectFrom }) =>
        not(
          exists(
            selectFrom('workOrders')
              .select('workOrders.id')
              .whereRef('workOrders.assetId', '=', 'assets.id')
              .where('workOrders.status', '!=', 'cancelled')
              .whereRef(
                ({ fn }) => fn.coalesce('workOrders.closedAt', 'workOrders.updatedAt'),
                '>=',
                'assets.lastInspectedAt',
              ),
          ),
        ),
      )
      .where(({ not, exists, selectFrom }) =>
        not(
          exists(
            selectFrom('defects')
              .select('defects.id')
              .whereRef('defects.assetId', '=', 'assets.id')
              .where('defects.withdrawn', 'is', null)
              .where(
                sql<SqlBool>`coalesce(defects.resolved_at, defects.first_seen_at + ${sql.lit(SAME_VISIT_MS)}) >= assets.last_inspected_at`,
              ),
          ),
        ),
      )
  );
}

export async function listFailedAssets(
  services: Services,
  orgId: string,
  { cursor, limit = DEFAULT_PAGE_ROWS }: ParsedInputOf<'listFailedAssets'>,
): Promise<OutputOf<'listFailedAssets'>> {
  const awaiting = assetsAwaitingAction(services.database.read, orgId);
  const { total } = await awaiting
    .select(({ fn }) => fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  let query = awaiting
    .select(['id', 'lastResult', 'lastInspectedAt'])
    // "fail" sorts before "needs_repair".
    .orderBy('lastResult')
    .orderBy('lastInspectedAt', 'desc')
    .orderBy('id', 'desc');
  if (cursor) {
    const [result, inspectedAt, id] = decodeCursor(cursor, positionSchema);
    query = query.where((eb) =>
      eb('lastResult', '>', result).or(
        eb('lastResult', '=', result).and(
          eb(eb.refTuple('lastInspectedAt', 'id'), '<', eb.tuple(inspectedAt, id)),
        ),
      ),
    );
  }
  const page = cutPage(await query.limit(limit + 1).execute(), limit, (row) => [
    row.lastResult,
    row.lastInspectedAt,
    row.id,
  ]);
  const assets = await loadAssets(
    services,
    orgId,
    page.items.map(({ id }) => id),
  );
  const items = await Promise.all(
    assets.map(async (asset) => {
      const latest = await listInspections(services, orgId, { assetId: asset.id, limit: 1 });
      return latest.items.map((inspection) => ({ ...asset, inspection }));
    }),
  );
  return {
    items: items.flat(),
    nextCursor: page.nextCursor,
    total,
    places: await listFailedPlaces(services, orgId, limit),
  };
}
