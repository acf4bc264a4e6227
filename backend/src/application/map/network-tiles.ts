import {
  conditionOfWear,
  cutRoadTile,
  roadsWorthDrawing,
  SURVEY_VALID_MS,
  tileBounds,
  type AssetTile,
  type ParsedInputOf,
  type RoadCondition,
  type RoadTile,
  type Tile,
  type TileableRoad,
} from '@road-inspect/domain';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { isOneOf } from '../../adapters/database/one-of';
import { readAmounts } from '../../adapters/database/read-amounts';
import { loadAssetIndex } from '../assets/asset-index';
import { loadAssets } from '../assets/asset-records';
import { withSurveyAges } from '../coverage/survey-ages';
import { loadRoadIndex, type IndexedRoad } from '../network/road-index';
import type { Services } from '../services';
import { loadStreetIndex } from '../streets/street-index';
import { WEAR } from '../streets/street-tallies';

const PLAIN_TILES_KEPT = 200;

type RatedRoad = TileableRoad & { condition: RoadCondition };

/** Cuts roads where their street's sections meet, and rates each piece by its whole section. */
async function rateRoads(
  { database: { read: db }, now }: Services,
  orgId: string,
  roads: IndexedRoad[],
  isMostOfNetwork: boolean,
): Promise<RatedRoad[]> {
  const streets = await loadStreetIndex(db, orgId);
  // An overview reads every row sooner than it could name thousands.
  const sections = db
    .selectFrom('sectionTallies')
    .where('orgId', '=', orgId)
    .$if(!isMostOfNetwork, (query) =>
      query.where(
        isOneOf(db, 'streetId', [...new Set(roads.flatMap(({ streetId }) => streetId ?? []))]),
      ),
    );
  const surveys = db
    .selectFrom('roads')
    .where('lastSurveyedAt', '>=', now() - SURVEY_VALID_MS)
    .where(
      isMostOfNetwork
        ? sql<boolean>`org_id = ${orgId}`
        : isOneOf(
            db,
            'id',
            roads.map(({ id }) => id),
          ),
    );
  const [wear, surveyed] = await Promise.all([
    readAmounts(sections, sql`street_id || ' ' || section`, WEAR),
    readAmounts(surveys, sql`id`, sql`1`),
  ]);
  return roads.flatMap((road): RatedRoad[] => {
    const { id, name, roadClass, streetId, lengthM } = road;
    const street = streets.get(streetId);
    if (!street) return [{ ...road, condition: 'unknown' }];
    const { lengthsM, piecesOf } = streets.sectionsOf(street);
    const runs: RatedRoad[] = [];
    for (const { section, line, continues } of piecesOf.get(id) ?? []) {
      const amount = wear.get(`${streetId} ${section}`) ?? 0;
      const condition = conditionOfWear(amount, lengthsM[section] ?? 0, surveyed.has(id));
      const last = runs.at(-1);
      // Joined again where the rating goes on, since a name needs a long line to be drawn along.
      if (continues && last?.condition === condition)
        last.lines = last.lines.map((run) => run.concat(line.slice(2)));
      else runs.push({ id, name, roadClass, streetId, lengthM, condition, lines: [line] });
    }
    return runs;
  });
}

/** Without Condition or Coverage, a tile changes only with the roads, so it lasts as long as their index. */
const plainTiles = new WeakMap<object, LRUCache<string, RoadTile>>();

export async function readRoadTile(
  services: Services,
  orgId: string,
  tile: Tile,
  { condition, coverage }: Pick<ParsedInputOf<'getRoadTile'>, 'condition' | 'coverage'>,
): Promise<RoadTile> {
  const index = await loadRoadIndex(services.database.read, orgId);
  const kept = plainTiles.get(index) ?? new LRUCache<string, RoadTile>({ max: PLAIN_TILES_KEPT });
  plainTiles.set(index, kept);
  const key = `${tile.z}/${tile.x}/${tile.y}`;
  const isPlain = !condition && !coverage;
  const known = isPlain && kept.get(key);
  if (known) return known;

  const roads = roadsWorthDrawing(index.within(tileBounds(tile)), tile);
  const isUnclassified = index.items.every(({ roadClass }) => roadClass === 'local');
  const isMostOfNetwork = roads.length > index.items.length / 3;
  const rated = condition ? await rateRoads(services, orgId, roads, isMostOfNetwork) : roads;
  const drawn = coverage ? await withSurveyAges(services, orgId, rated, isMostOfNetwork) : rated;
  const content = { ...cutRoadTile(drawn, tile), isUnclassified };
  if (isPlain) kept.set(key, content);
  return content;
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
