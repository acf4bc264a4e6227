import type { Bounds, LatLng } from './distance';
import { tileAt, tilesCovering, type Tile } from './tiles';

/** Two bits a level make 52 bits, which a JavaScript number holds exactly. */
export const MORTON_ZOOM = 26;

/** From the first code up to, but not including, the second. */
export type MortonRange = [number, number];

/** A tile's place along the Z-order curve of its own zoom. */
export function tileCode({ z, x, y }: Tile): number {
  let code = 0;
  for (let bit = z - 1; bit >= 0; bit--) {
    code = code * 4 + ((y >> bit) & 1) * 2 + ((x >> bit) & 1);
  }
  return code;
}

export function mortonOf(point: LatLng): number {
  return tileCode(tileAt(point, MORTON_ZOOM));
}

export function mortonRangeOfTile(tile: Tile): MortonRange {
  const size = 4 ** (MORTON_ZOOM - tile.z);
  const start = tileCode(tile) * size;
  return [start, start + size];
}

/** The tiles that hold every point of the bounds: up to 3 by 3, or 5 by 5 when one level finer. */
export function tilesAround(bounds: Bounds, levelsFiner = 0): Tile[] {
  const [west, south, east, north] = bounds;
  const first = tileAt({ lat: north, lng: west }, MORTON_ZOOM);
  const last = tileAt({ lat: south, lng: east }, MORTON_ZOOM);
  const span = Math.max(last.x - first.x, last.y - first.y, 2);
  const zoom = MORTON_ZOOM - Math.ceil(Math.log2(span)) + 1 + levelsFiner;
  return tilesCovering(bounds, Math.min(zoom, MORTON_ZOOM));
}

/** The ranges of some tiles, in order, with those that touch joined. */
export function mortonRangesOfTiles(tiles: Tile[]): MortonRange[] {
  const joined: MortonRange[] = [];
  for (const range of tiles.map(mortonRangeOfTile).sort((a, b) => a[0] - b[0])) {
    const previous = joined.at(-1);
    if (previous?.[1] === range[0]) previous[1] = range[1];
    else joined.push(range);
  }
  return joined;
}

/** At most nine ranges that together hold every point of the bounds, and some outside them. */
export function mortonRangesCovering(bounds: Bounds): MortonRange[] {
  return mortonRangesOfTiles(tilesAround(bounds));
}
