import {
  conditionOf,
  cutRoadTile,
  roadsWorthDrawing,
  tileBounds,
  type AssetTile,
  type RoadTile,
  type Tile,
} from '@road-inspect/domain';
import type { Queries } from '../../adapters/database/database';
import { loadAssetIndex } from '../network/asset-index';
import { loadAssets } from '../network/asset-records';
import { loadRoadIndex } from '../network/road-index';
import type { Services } from '../services';

async function openDefectsOn(
  db: Queries,
  orgId: string,
  roadIds: string[],
): Promise<Map<string, number[]>> {
  if (roadIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('roadTallies')
    .select(['roadId', 'open1', 'open2', 'open3', 'open4', 'open5'])
    .where('orgId', '=', orgId)
    .where('roadId', 'in', roadIds)
    .execute();
  return new Map(
    rows.map((row) => [row.roadId, [row.open1, row.open2, row.open3, row.open4, row.open5]]),
  );
}

export async function readRoadTile(
  db: Queries,
  orgId: string,
  tile: Tile,
  withCondition: boolean,
): Promise<RoadTile> {
  const index = await loadRoadIndex(db, orgId);
  const roads = roadsWorthDrawing(index.within(tileBounds(tile)), tile);
  if (!withCondition) return cutRoadTile(roads, tile);
  const open = await openDefectsOn(
    db,
    orgId,
    roads.map(({ id }) => id),
  );
  return cutRoadTile(roads, tile, ({ id, lengthM }) => conditionOf(open.get(id) ?? [], lengthM));
}

export async function readAssetTile(
  services: Services,
  orgId: string,
  tile: Tile,
): Promise<AssetTile> {
  const index = await loadAssetIndex(services.database.read, orgId);
  const ids = index.within(tileBounds(tile)).map(({ id }) => id);
  return { assets: await loadAssets(services, orgId, ids) };
}
