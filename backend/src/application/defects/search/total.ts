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
import { facetsMatching } from '../facets';
import { farthestWithinM, reachOf, SLACK_M } from './great-circle';
import { areaOf, matches, rowsOf, type Route, type Search } from './search';

/** The finest level of the rollup is read at which an area is fewer squares across than this. */
const MOST_SQUARES_ACROSS = 12;

function squaresInside({ circle }: Search, area: Bounds): Tile[] {
  const [west, south, east, north] = area;
  const level = ROLLUP_LEVELS.findLast((candidate) => {
    const first = tileAt({ lat: north, lng: west }, candidate);
    const last = tileAt({ lat: south, lng: east }, candidate);
    return Math.max(last.x - first.x, last.y - first.y) < MOST_SQUARES_ACROSS;
  });
  if (level === undefined) return [];
  return tilesCovering(area, level).filter((square) => {
    const edges = reachOf(square);
    const isInBox = edges[0] > west && edges[1] > south && edges[2] < east && edges[3] < north;
    return isInBox && (!circle || farthestWithinM(circle, edges) + SLACK_M <= circle.radiusM);
  });
}

/** The matches in the rollup's squares that lie wholly inside the area, which is never too many. */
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
  const wanted = new Set(facetsMatching(search.query));
  let total = 0;
  for (const { tallies } of rows)
    forEachTally(JSON.parse(tallies) as Tallies, (facet, count) => {
      if (wanted.has(facet)) total += count;
    });
  return total;
}

async function countRows(search: Search, route: Route): Promise<number> {
  const [row] = await rowsOf<{ count: number }>(
    search,
    sql`select count(*) as count from (select 1 from (${matches(search, route)}) as matches
      limit ${sql.lit(LIMITS.exactTotal + 1)}) as found`,
  );
  return row?.count ?? 0;
}

/** The rollup knows each defect's facet and square, and nothing else. */
function suitsRollup({ query, seenFrom, seenTo, limits }: Search): boolean {
  const isDated = seenFrom !== null || seenTo !== null;
  return !isDated && query.roadId === undefined && !query.failedRepair && limits.length === 0;
}

/** Exact up to the limit of an exact total. Past that, it is only sure to be past it. */
export async function totalOf(search: Search, route: Route): Promise<number> {
  if (!suitsRollup(search) || route === 'spot') return countRows(search, route);
  const area = areaOf(search);
  if (!area) return (await countDefects(search.db, search.orgId, search.query)).total;
  const atLeast = await countInside(search, area);
  return atLeast > LIMITS.exactTotal ? atLeast : countRows(search, route);
}
