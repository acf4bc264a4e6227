import {
  DEFAULT_PAGE_ROWS,
  idSchema,
  toTimestamp,
  type Inspection,
  type InspectionQuery,
  type Page,
} from '@road-inspect/domain';
import { z } from 'zod';
import { cutPage, decodeCursor } from '../cursor';
import { presentPhotos } from '../media/photos';
import { ownRowsInOrder } from '../own-records';
import type { Services } from '../services';

/** Inspections as the API shows them, in the order of `ids`. Unknown ids are left out. */
export async function loadInspections(
  services: Services,
  orgId: string,
  ids: readonly string[],
): Promise<Inspection[]> {
  if (ids.length === 0) return [];
  const rows = await services.database.read
    .selectFrom('inspections')
    .innerJoin('users', 'users.id', 'inspections.createdBy')
    .leftJoin('assets', 'assets.id', 'inspections.assetId')
    .leftJoin('roads', 'roads.id', 'inspections.roadId')
    .selectAll('inspections')
    .select(['users.displayName as createdByName', 'roads.name as roadName'])
    .select(['assets.name as assetName', 'assets.type as assetType'])
    .where('inspections.id', 'in', ids)
    .execute();
  return ownRowsInOrder(rows, orgId, ids).map((row) => {
    const { requestHash: _requestHash, roadId: _roadId, reportedAt: _reportedAt, ...shown } = row;
    return {
      ...shown,
      ...presentPhotos(services, row.photos),
      roadName: row.roadName || null,
      placedByHand: row.placedByHand === 1,
      createdAt: toTimestamp(row.createdAt),
    };
  });
}

const positionSchema = z.tuple([z.int(), idSchema]);

export async function listInspections(
  services: Services,
  orgId: string,
  { assetId, createdBy, cursor, limit = DEFAULT_PAGE_ROWS }: InspectionQuery,
): Promise<Page<Inspection>> {
  let query = services.database.read
    .selectFrom('inspections')
    .select(['id', 'createdAt'])
    .where('orgId', '=', orgId)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (assetId) query = query.where('assetId', '=', assetId);
  // The cast keeps SQLite on the asset's index, which holds far fewer rows than an author's.
  if (createdBy)
    query = query.where((eb) =>
      eb(assetId ? eb.cast<string>('createdBy', 'text') : 'createdBy', '=', createdBy),
    );
  if (cursor) {
    const [createdAt, id] = decodeCursor(cursor, positionSchema);
    query = query.where((eb) => eb(eb.refTuple('createdAt', 'id'), '<', eb.tuple(createdAt, id)));
  }
  const { items, nextCursor } = cutPage(await query.execute(), limit, (row) => [
    row.createdAt,
    row.id,
  ]);
  const ids = items.map(({ id }) => id);
  return { items: await loadInspections(services, orgId, ids), nextCursor };
}
