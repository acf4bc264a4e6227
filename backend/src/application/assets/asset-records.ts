import {
  problem,
  toTimestamp,
  type Asset,
  type Geometry,
  type InspectionResult,
} from '@road-inspect/domain';
import { batchesOf } from '../../adapters/database/batches';
import type { Queries, Transaction } from '../../adapters/database/database';
import type { AssetRow } from '../../adapters/database/tables/network';
import { sourceIdOf } from '../network/source-id';
import { firstOrNotFound } from '../own-records';
import type { Services } from '../services';
import { loadStreetIndex } from '../streets/street-index';

/** Assets as the API shows them, in the order of `ids`. Unknown ids are left out. */
export async function loadAssets(
  { database }: Services,
  orgId: string,
  ids: readonly string[],
): Promise<Asset[]> {
  const streets = await loadStreetIndex(database.read, orgId);
  const found = new Map<string, Asset>();
  for (const batch of batchesOf(ids)) {
    const rows = await database.read
      .selectFrom('assets')
      .selectAll('assets')
      .where('assets.id', 'in', batch)
      .execute();
    for (const { properties: _properties, editedAt: _editedAt, ...row } of rows) {
      if (row.orgId !== orgId) continue;
      found.set(row.id, {
        ...row,
        geometry: JSON.parse(row.geometry) as Geometry,
        ...streets.placeOf(row),
        lastInspectedAt: toTimestamp(row.lastInspectedAt),
        externalId: sourceIdOf(row),
        retiredAt: toTimestamp(row.retiredAt),
      });
    }
  }
  return ids.flatMap((id) => found.get(id) ?? []);
}

export async function loadAsset(services: Services, orgId: string, id: string): Promise<Asset> {
  return firstOrNotFound(await loadAssets(services, orgId, [id]));
}

/** An asset's row. One of another organization is as unknown as none. */
export async function requireAsset(db: Queries, orgId: string, id: string): Promise<AssetRow> {
  const row = await db.selectFrom('assets').selectAll().where('id', '=', id).executeTakeFirst();
  if (row?.orgId !== orgId) throw problem('not_found', 'The asset was not found');
  return row;
}

/** An inspection that arrives late, from a phone that was offline, does not replace a newer result. */
export async function recordAssetResult(
  transaction: Transaction,
  orgId: string,
  assetId: string,
  result: InspectionResult,
  inspectedAt: number,
): Promise<void> {
  await transaction.db
    .updateTable('assets')
    .set((eb) => ({
      lastResult: result,
      lastInspectedAt: inspectedAt,
      version: eb('version', '+', 1),
    }))
    .where('id', '=', assetId)
    .where('orgId', '=', orgId)
    .where((eb) => eb('lastInspectedAt', 'is', null).or('lastInspectedAt', '<=', inspectedAt))
    .execute();
  transaction.announce({ kind: 'asset', orgId, ids: [assetId] });
}
