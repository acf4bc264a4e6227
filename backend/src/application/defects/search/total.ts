import {
  LIMITS,
  mortonRangeOfTile,
  tileAt,
  tilesCovering,
  type Bounds,
  type Tile,
} from '@road-inspect/domain';
import { sql } from 'kysely';
import { countDefects } from '../../map/defect-counts';
import { forEachTally, ROLLUP_LEVELS, rollupKey, type Tallies } from '../../map/rollup-squares';
import { farthestWithinM, reachOf, SLACK_M } from './great-circle';
import {
  areaOf,
  facetsOf,
  isDated,
  markOf,
  matches,
  rowsOf,
  type IndexChoice,
  type Search,
} from './planner';
import { BROAD_TOTAL } from './text';

/** The finest level of the rollup is read at which an area is fewer squares across than this. */
const MAX_SQUARES_ACROSS = 12;
/** In an area with this share of the defects, those within some dates are soon found by date. */
const LARGE_SHARE = 0.2;

function squaresInside({ circle }: Search, area: Bounds): Tile[] {
  const [west, south, east, north] = area;
  const level = ROLLUP_LEVELS.findLast((candidate) => {
    const first = tileAt({ lat: north, lng: west }, candidate);
    const last = tileAt({ lat: south, lng: east }, candidate);
    return Math.max(last.x - first.x, last.y - first.y) < MAX_SQUARES_ACROSS;
  });
  if (level === undefined) return [];
  return tilesCovering(area, level).filter((square) => {
    const edges = reachOf(square);
    const isInBox = edges[0] > west && edges[1] > south && edges[2] < east && edges[3] < north;
    return isInBox && (!circle || farthestWithinM(circle, edges) + SLACK_M <= circle.radiusM);
  });
}

/** The defects of the wanted facets in the rollup's squares that lie wholly inside the area. */
async function countInside(search: Search, area: Bounds): Promise<number> {
  const keys = squaresInside(search, area).map((square) =>
    rollupKey(square.z, mortonRangeOfTile(square)[0]),
  );
  if (keys.length === 0) return 0;
  const rows = await search.db
    .selectFrom('defectRollups')
    .select('tallies')
    .where('orgId', '=', search.orgId)
    .where('square', 'in', keys)
    .execute();
  const wanted = new Set(facetsOf(search));
  let total = 0;
  for (const { tallies } of rows)
    forEachTally(JSON.parse(tallies) as Tallies, (facet, count) => {
      if (wanted.has(facet)) total += count;
    });
  return total;
}

async function countRows(search: Search, index: IndexChoice): Promise<number> {
  const [row] = await rowsOf<{ count: number }>(
    search,
    sql`select count(*) as count from (select 1 from (${matches(search, index)}) as matches
      limit ${sql.lit(LIMITS.exactTotal + 1)}) as found`,
  );
  return row?.count ?? 0;
}

async function countEverywhere({ db, orgId, query }: Search): Promise<number> {
  return (await countDefects(db, orgId, query)).total;
}

function isBroad(index: IndexChoice): boolean {
  return index === 'words' || index === 'text';
}

export function exactUpTo(index: IndexChoice): number {
  return isBroad(index) ? BROAD_TOTAL : LIMITS.exactTotal;
}

/** Exact up to `exactUpTo`. Past that, it is only sure to be past it. */
export async function totalOf(search: Search, index: IndexChoice): Promise<number> {
  const { text, lateBefore, limits } = search;
  if (isBroad(index)) return Infinity;
  if (text) return countRows(search, index);
  if (lateBefore) return countRows(search, index === 'time' && !markOf(search) ? 'age' : index);
  // The rollup knows each defect's facet and square, and nothing else.
  const isFacetsOnly = !isDated(search) && limits.length === 0;
  const area = areaOf(search);
  if (index === 'time' && !area && isFacetsOnly && !markOf(search)) return countEverywhere(search);
  if (index !== 'place' || !area) return countRows(search, index);

  const inside = await countInside(search, area);
  if (inside <= LIMITS.exactTotal) return countRows(search, index);
  if (isFacetsOnly) return inside;
  return countRows(search, inside > LARGE_SHARE * (await countEverywhere(search)) ? 'time' : index);
}
