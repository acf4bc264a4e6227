import {
  LIMITS,
  MORTON_ZOOM,
  mortonRangeOfTile,
  quartersOf,
  tileAt,
  type Bounds,
  type LatLng,
  type MortonRange,
  type Tile,
} from '@road-inspect/domain';
import { sql } from 'kysely';
import {
  farthestWithinM,
  haversineFrom,
  metresOf,
  nearestWithinM,
  reachOf,
  SLACK_M,
} from './great-circle';
import {
  areaOf,
  markOf,
  matches,
  rangeTable,
  rowsOf,
  type IndexChoice,
  type Search,
  type Sql,
} from './planner';

/** A tile with more defects than this is split, not read. */
const MAX_READ_AT_ONCE = 1000;
/** Tiles looked into with one query. Their number doubles for as long as the page is not full. */
const TILES_AT_ONCE = { first: 4, most: 32 };
/** Some 250 m across, which is seldom crowded. */
const START_ZOOM = 17;

export interface DistancePosition {
  haversine: number;
  id: string;
}

interface Extent {
  start: number;
  first: number | null;
  last: number | null;
  crowded: number | null;
}

function overlaps(a: Bounds, b: Bounds): boolean {
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}

function movedInto([west, south, east, north]: Bounds, { lat, lng }: LatLng): LatLng {
  return { lat: Math.min(north, Math.max(south, lat)), lng: Math.min(east, Math.max(west, lng)) };
}

/** Whether a tile holds `inner`, or one of the eight around it. */
function adjoins({ z, x, y }: Tile, inner: Tile): boolean {
  const shift = inner.z - z;
  const reaches = (outer: number, at: number): boolean =>
    (at - 1) >> shift <= outer && outer <= (at + 1) >> shift;
  return reaches(x, inner.x) && reaches(y, inner.y);
}

function smallestHolding(tile: Tile, first: number, last: number): Tile {
  if (tile.z === MORTON_ZOOM) return tile;
  const inner = quartersOf(tile).find((quarter) => {
    const [start, past] = mortonRangeOfTile(quarter);
    return start <= first && last < past;
  });
  return inner ? smallestHolding(inner, first, last) : tile;
}

/** Each tile's lowest and highest Morton code in use, and whether it is crowded, in the tiles' order. */
async function extentsOf(search: Search, tiles: Tile[]): Promise<(Extent | undefined)[]> {
  const ranges = tiles.map(mortonRangeOfTile);
  const codes = sql`select morton from defects where org_id = ${search.orgId}
    and morton >= ranges.column1 and morton < ranges.column2 order by morton`;
  const extents = await rowsOf<Extent>(
    search,
    sql`select ranges.column1 as start, (${codes} limit 1) as first, (${codes} desc limit 1) as last,
      (${codes} limit 1 offset ${sql.lit(MAX_READ_AT_ONCE)}) as crowded from ${rangeTable(ranges)}`,
  );
  return ranges.map(([start]) => extents.find((extent) => extent.start === start));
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
  index: IndexChoice,
  total: Promise<number>,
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
  const isShort = async (): Promise<boolean> => (await total) <= LIMITS.exactTotal;
  // Counting a large area is slow, so there the walk sets out before it is known to be needed.
  if (
    ['road', 'number', 'age'].includes(index) ||
    markOf(search) ||
    (index !== 'place' && (await isShort()))
  )
    return nearestOf(matches(search, index));

  let page: DistancePosition[] = [];
  const home = tileAt(area ? movedInto(area, origin) : origin, START_ZOOM);
  const waiting: { tile: Tile; nearestM: number }[] = [];
  function enqueue(tile: Tile): void {
    const bounds = reachOf(tile);
    if (area && !overlaps(area, bounds)) return;
    if (after && farthestWithinM(origin, bounds) + SLACK_M < metresOf(after.haversine)) return;
    // The way down to where the walk starts is known without asking the database.
    if (tile.z < START_ZOOM && adjoins(tile, home)) quartersOf(tile).forEach(enqueue);
    else waiting.push({ tile, nearestM: nearestWithinM(origin, bounds) - SLACK_M });
  }

  enqueue({ z: 0, x: 0, y: 0 });
  for (let wanted = TILES_AT_ONCE.first; ; wanted *= 2) {
    const last = page[count - 1];
    const isSparse = wanted > TILES_AT_ONCE.first && page.length < count / 4;
    const isLate = wanted > TILES_AT_ONCE.most;
    if ((isSparse || isLate) && (await isShort())) return nearestOf(matches(search, index));
    const radiusM = Math.min(
      last ? metresOf(last.haversine) + SLACK_M : Infinity,
      search.circle?.radiusM ?? Infinity,
    );
    const tiles = waiting
      .sort((a, b) => a.nearestM - b.nearestM)
      .splice(0, Math.min(last ? Infinity : wanted, TILES_AT_ONCE.most))
      .filter(({ nearestM }) => nearestM <= radiusM)
      .map(({ tile }) => tile);
    if (tiles.length === 0) return page;

    const toRead: MortonRange[] = [];
    const extents = await extentsOf(search, tiles);
    for (const [at, whole] of tiles.entries()) {
      const extent = extents[at];
      if (!extent || extent.first === null || extent.last === null) continue;
      const tile = smallestHolding(whole, extent.first, extent.last);
      if (extent.crowded !== null && tile.z < MORTON_ZOOM) quartersOf(tile).forEach(enqueue);
      else toRead.push([extent.first, extent.last + 1]);
    }
    if (toRead.length === 0) continue;
    const narrowed = last ? { ...search, circle: { ...origin, radiusM } } : search;
    page = [...page, ...(await nearestOf(matches(narrowed, 'spot', toRead)))]
      .sort((a, b) => a.haversine - b.haversine || (a.id < b.id ? 1 : -1))
      .slice(0, count);
  }
}
