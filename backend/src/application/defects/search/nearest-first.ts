import {
  LIMITS,
  MORTON_ZOOM,
  mortonRangeOfTile,
  type Bounds,
  type LatLng,
  type Tile,
} from '@road-inspect/domain';
import { sql } from 'kysely';
import {
  farthestWithinM,
  haversineFrom,
  haversineOf,
  nearestWithinM,
  reachOf,
} from './great-circle';
import {
  areaOf,
  matches,
  matchesInRanges,
  rowsOf,
  type Plan,
  type Search,
  type Sql,
} from './search';

/** A tile with more defects than this is split, not read. */
const MOST_READ_AT_ONCE = 3000;
/** Covers the rounding that differs between JavaScript and the database. */
const SLACK_M = 1;

export interface DistancePosition {
  haversine: number;
  id: string;
}

interface Extent {
  first: number | null;
  last: number | null;
  crowded: number | null;
}

function quartersOf({ z, x, y }: Tile): Tile[] {
  return [0, 1, 2, 3].map((corner) => ({
    z: z + 1,
    x: 2 * x + (corner & 1),
    y: 2 * y + (corner >> 1),
  }));
}

function overlaps(a: Bounds, b: Bounds): boolean {
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}

function smallestHolding(tile: Tile, first: number, last: number): Tile {
  if (tile.z === MORTON_ZOOM) return tile;
  const inner = quartersOf(tile).find((quarter) => {
    const [start, past] = mortonRangeOfTile(quarter);
    return start <= first && last < past;
  });
  return inner ? smallestHolding(inner, first, last) : tile;
}

async function extentOf(search: Search, tile: Tile): Promise<Extent | undefined> {
  const [start, past] = mortonRangeOfTile(tile);
  const codes = sql`select morton from defects where org_id = ${search.orgId} and morton >= ${start} and morton < ${past} order by morton`;
  const [extent] = await rowsOf<Extent>(
    search,
    sql`select (${codes} limit 1) as first, (${codes} desc limit 1) as last,
    (${codes} limit 1 offset ${sql.lit(MOST_READ_AT_ONCE)}) as crowded`,
  );
  return extent;
}

/**
 * With many matches, walks the quadtree that the Morton codes describe, nearest tile first, until
 * no tile left can better the page. The cost is then the same from inside the town or a continent away.
 */
export async function nearestFirst(
  search: Search,
  origin: LatLng,
  after: DistancePosition | undefined,
  count: number,
  { route, total }: Plan,
): Promise<DistancePosition[]> {
  const haversine = haversineFrom(origin);
  const pastCursor = after
    ? sql`where ${haversine} >= ${after.haversine} and (id < ${after.id} or ${haversine} > ${after.haversine})`
    : sql``;
  const nearestOf = (rows: Sql): Promise<DistancePosition[]> =>
    rowsOf(
      search,
      sql`select id, ${haversine} as haversine from (${rows}) as found ${pastCursor}
      order by haversine, id desc limit ${sql.lit(count)}`,
    );

  const area = areaOf(search);
  const isShort = route === 'road' || search.query.failedRepair || total <= LIMITS.exactTotal;
  if (isShort) return nearestOf(matches(search, route));

  let page: DistancePosition[] = [];
  const waiting: { tile: Tile; nearest: number }[] = [];
  function enqueue(tile: Tile): void {
    const bounds = reachOf(tile);
    if (area && !overlaps(area, bounds)) return;
    if (after && haversineOf(farthestWithinM(origin, bounds) + SLACK_M) < after.haversine) return;
    waiting.push({
      tile,
      nearest: haversineOf(Math.max(0, nearestWithinM(origin, bounds) - SLACK_M)),
    });
    waiting.sort((a, b) => b.nearest - a.nearest);
  }

  enqueue({ z: 0, x: 0, y: 0 });
  const farthestInCircle = search.circle ? haversineOf(search.circle.radiusM) : 1;
  for (let next = waiting.pop(); next; next = waiting.pop()) {
    if (next.nearest > (page[count - 1]?.haversine ?? farthestInCircle)) break;
    const { first = null, last = null, crowded = null } = (await extentOf(search, next.tile)) ?? {};
    if (first === null || last === null) continue;
    const tile = smallestHolding(next.tile, first, last);
    if (crowded !== null && tile.z < MORTON_ZOOM) {
      quartersOf(tile).forEach(enqueue);
      continue;
    }
    page = [...page, ...(await nearestOf(matchesInRanges(search, [[first, last + 1]])))]
      .sort((a, b) => a.haversine - b.haversine || (a.id < b.id ? 1 : -1))
      .slice(0, count);
  }
  return page;
}
