import { getChildren, tileToBBOX } from '@mapbox/tilebelt';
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

/** A place on the Web Mercator square, from 0 to 1 eastwards and southwards. */
export interface WorldPoint {
  x: number;
  y: number;
}

export function toWorld({ lat, lng }: LatLng): WorldPoint {
  const sine = Math.sin((clamp(lat, -MERCATOR_MAX_LAT, MERCATOR_MAX_LAT) * Math.PI) / 180);
  return { x: (lng + 180) / 360, y: 0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI) };
}

export function fromWorld({ x, y }: WorldPoint): LatLng {
  return { lat: (Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) * 180) / Math.PI, lng: x * 360 - 180 };
}

/** The Web Mercator tile that holds a point. */
export function tileAt(point: LatLng, z: number): Tile {
  const side = 2 ** z;
  const { x, y } = toWorld(point);
  return {
    z,
    x: clamp(Math.floor(x * side), 0, side - 1),
    y: clamp(Math.floor(y * side), 0, side - 1),
  };
}

export function tileBounds({ z, x, y }: Tile): Bounds {
  return tileToBBOX([x, y, z]) as Bounds;
}

export function quartersOf({ z, x, y }: Tile): Tile[] {
  return getChildren([x, y, z]).map((child) => ({ x: child[0], y: child[1], z: child[2] }));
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
