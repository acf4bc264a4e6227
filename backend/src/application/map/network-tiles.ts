import {
  conditionOf,
  cutRoadTile,
  roadsWorthDrawing,
  tileBounds,
  type AssetTile,
  type RoadTile,
  type Tile,
} from '@road-inspect/domain';
import { sql } from 'kysely';
import type { Queries } from '../../adapters/database/database';
import { loadAssetIndex } from '../network/asset-index';
import { loadAssets } from '../network/asset-records';
import { loadRoadIndex } from '../network/road-index';
import type { Services } from '../services';

/** Null stands for every road: an overview reads those sooner than it could name thousands. */
async function openDefectsOn(
  db: Queries,
  orgId: string,
  roadIds: string[] | null,
): Promise<Map<string, number[]>> {
  if (roadIds?.length === 0) return new Map();
  // One text for all of them, since the cost of a row lies in handing it to JavaScript.
  const { tallies } = await db
    .selectFrom('roadTallies')
    .select(
      sql<
        string | null
      >`string_agg('["' || road_id || '",[' || open1 || ',' || open2 || ',' || open3 || ',' || open4 || ',' || open5 || ']]', ',')`.as(
        'tallies',
      ),
    )
    .where('orgId', '=', orgId)
    .$if(roadIds !== null, (query) => query.where('roadId', 'in', roadIds))
    .executeTakeFirstOrThrow();
  return new Map(JSON.parse(`[${tallies ?? ''}]`) as [string, number[]][]);
}

export async function readRoadTile(
  db: Queries,
  orgId: string,
  tile: Tile,
  withCondition: boolean,
): Promise<RoadTile> {
  const index = await loadRoadIndex(db, orgId);
  const roads = roadsWorthDrawing(index.within(tileBounds(tile)), tile);
  const isUnclassified = index.items.every(({ roadClass }) => roadClass === 'local');
  if (!withCondition) return { ...cutRoadTile(roads, tile), isUnclassified };
  const isMostOfNetwork = roads.length > index.items.length / 3;
  const open = await openDefectsOn(db, orgId, isMostOfNetwork ? null : roads.map(({ id }) => id));
  const rated = cutRoadTile(roads, tile, ({ id, lengthM }) =>
    conditionOf(open.get(id) ?? [], lengthM),
  );
  return { ...rated, isUnclassified };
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
