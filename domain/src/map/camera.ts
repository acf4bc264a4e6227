import { TILE_ZOOMS, type Camera, type TileKind } from '../contract/map';
import type { Bounds } from '../geo/distance';
import { centreOf } from '../geo/geometry';
import { fromWorld, tilesCovering, toWorld, type Tile } from '../geo/tiles';

/** Both renderers draw a tile this many points wide at its own zoom. */
export const TILE_POINTS = 512;
const FIT_SHARE = 0.92;
const CLOSEST_FIT_ZOOM = 17;

export interface ViewSize {
  width: number;
  height: number;
}

export function cameraFitting(
  [west, south, east, north]: Bounds,
  { width, height }: ViewSize,
): Camera {
  const first = toWorld({ lat: north, lng: west });
  const last = toWorld({ lat: south, lng: east });
  const worldPoints = Math.min(width / (last.x - first.x), height / (last.y - first.y)) * FIT_SHARE;
  return {
    ...fromWorld({ x: (first.x + last.x) / 2, y: (first.y + last.y) / 2 }),
    zoom: Math.max(0, Math.min(CLOSEST_FIT_ZOOM, Math.log2(worldPoints / TILE_POINTS))),
  };
}

/** The map is never turned or tilted, so the camera and the view's size settle what is in view. */
export function boundsInView(camera: Camera, { width, height }: ViewSize): Bounds {
  const { x, y } = toWorld(camera);
  const worldPoints = TILE_POINTS * 2 ** camera.zoom;
  const [halfWidth, halfHeight] = [width / 2 / worldPoints, height / 2 / worldPoints];
  const northWest = fromWorld({ x: Math.max(0, x - halfWidth), y: y - halfHeight });
  const southEast = fromWorld({ x: Math.min(1, x + halfWidth), y: y + halfHeight });
  return [northWest.lng, southEast.lat, southEast.lng, northWest.lat];
}

export function tilesInView(kind: TileKind, camera: Camera, size: ViewSize): Tile[] {
  const { min, max } = TILE_ZOOMS[kind];
  if (camera.zoom < min) return [];
  return tilesCovering(boundsInView(camera, size), Math.min(max, Math.floor(camera.zoom)));
}

const MIN_FENCE_DEGREES = 0.03;

/** Tukey's fences: values further than twice the interquartile range from the middle half are strays. */
function fences(values: number[]): [number, number] {
  const sorted = Float64Array.from(values).sort();
  const rank = Math.ceil((sorted.length - 1) / 4);
  const [low = 0, high = 0] = [sorted[rank], sorted[sorted.length - 1 - rank]].sort(
    (a = 0, b = 0) => a - b,
  );
  const margin = Math.max(2 * (high - low), MIN_FENCE_DEGREES);
  return [low - margin, high + margin];
}

/** The share of the features that may reach past each side, so that a few roads out of town do not shrink the town. */
const OUTSKIRTS_SHARE = 0.015;

/** Where most of the features are. One that was digitized in the wrong place does not widen it. */
export function extentWithoutStrays(features: readonly Bounds[]): Bounds | null {
  if (features.length === 0) return null;
  const centres = features.map(centreOf);
  const [west, east] = fences(centres.map(({ lng }) => lng));
  const [south, north] = fences(centres.map(({ lat }) => lat));
  const fenced = features.filter((bounds) => {
    const { lat, lng } = centreOf(bounds);
    return lng >= west && lng <= east && lat >= south && lat <= north;
  });
  const kept = fenced.length > 0 ? fenced : features;
  const outskirts = Math.floor(kept.length * OUTSKIRTS_SHARE);
  const edge = (side: 0 | 1 | 2 | 3, rank: number): number =>
    Float64Array.from(kept, (bounds) => bounds[side])
      .sort()
      .at(rank) ?? 0;
  return [edge(0, outskirts), edge(1, outskirts), edge(2, -1 - outskirts), edge(3, -1 - outskirts)];
}
