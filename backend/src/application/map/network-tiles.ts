import {
  conditionOfWear,
  cutRoadTile,
  roadsWorthDrawing,
  tileBounds,
  WEAR_BY_SEVERITY,
  type AssetTile,
  type RoadTile,
  type Tile,
} from '@road-inspect/domain';
import { sql } from 'kysely';
import type { Queries } from '../../adapters/database/database';
import { loadAssetIndex } from '../assets/asset-index';
import { loadAssets } from '../assets/asset-records';
import { loadRoadIndex } from '../network/road-index';
import type { Services } from '../services';

const WEAR = sql.join(
  WEAR_BY_SEVERITY.map((each, index) => sql`${sql.lit(each)} * ${sql.ref(`open${index + 1}`)}`),
  sql` + `,
);

/** Null stands for every road: an overview reads those sooner than it could name thousands. */
async function wearOf(
  db: Queries,
  orgId: string,
  roadIds: string[] | null,
): Promise<Map<string, number>> {
  const wear = new Map<string, number>();
  if (roadIds?.length === 0) return wear;
  // Two texts for all of them, since the cost of a row lies in handing it to JavaScript.
  const { ids, amounts } = await db
    .selectFrom('roadTallies')
    .select([
      sql<string | null>`string_agg(cast(road_id as text), ',')`.as('ids'),
      sql<string | null>`string_agg(cast(${WEAR} as text), ',')`.as('amounts'),
    ])
    .where('orgId', '=', orgId)
    .$if(roadIds !== null, (query) => query.where('roadId', 'in', roadIds))
    .executeTakeFirstOrThrow();
  const numbers = JSON.parse(`[${amounts ?? ''}]`) as number[];
  ids?.split(',').forEach((id, index) => wear.set(id, numbers[index] ?? 0));
  return wear;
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
  const wear = await wearOf(db, orgId, isMostOfNetwork ? null : roads.map(({ id }) => id));
  const rated = cutRoadTile(roads, tile, ({ id, lengthM }) =>
    conditionOfWear(wear.get(id) ?? 0, lengthM),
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
