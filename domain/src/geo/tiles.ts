import type { Bounds, LatLng } from './distance';

export interface Tile {
  z: number;
  x: number;
  y: number;
}

const MERCATOR_MAX_LAT = 85.051129;

function clamp(value: number, low: number, high: number): number {
  return Math.min(high, Math.max(low, value));
}

/** The Web Mercator tile that holds a point. */
export function tileAt({ lat, lng }: LatLng, z: number): Tile {
  const side = 2 ** z;
  const sine = Math.sin((clamp(lat, -MERCATOR_MAX_LAT, MERCATOR_MAX_LAT) * Math.PI) / 180);
  const x = (lng + 180) / 360;
  const y = 0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI);
  return {
    z,
    x: clamp(Math.floor(x * side), 0, side - 1),
    y: clamp(Math.floor(y * side), 0, side - 1),
  };
}

export function tileBounds({ z, x, y }: Tile): Bounds {
  const side = 2 ** z;
  const lngOf = (column: number): number => (column / side) * 360 - 180;
  const latOf = (row: number): number =>
    (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / side))) * 180) / Math.PI;
  return [lngOf(x), latOf(y + 1), lngOf(x + 1), latOf(y)];
}

export function tilesCovering([west, south, east, north]: Bounds, z: number): Tile[] {
  const first = tileAt({ lat: north, lng: west }, z);
  const last = tileAt({ lat: south, lng: east }, z);
  const tiles: Tile[] = [];
  for (let y = first.y; y <= last.y; y++) {
    for (let x = first.x; x <= last.x; x++) tiles.push({ z, x, y });
  }
  return tiles;
}
