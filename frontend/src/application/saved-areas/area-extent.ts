import {
  boundsAround,
  centreOf,
  distanceM,
  TILE_ZOOMS,
  tilesCovering,
  type Bounds,
} from '@road-inspect/domain';

export const MAX_AREAS = 5;
export const MAX_AREA_FINDINGS = 3000;
export const LONGEST_AREA_SIDE_M = 25_000;
/** Saving from street zoom still gives a walk's worth of map. */
const MIN_REACH_M = 500;

// Rough sizes, only for the figure shown before a download.
const BYTES_A_FINDING = 14_000;
const BYTES_A_STREET_TILE = 25_000;

export function areaAround(view: Bounds): Bounds {
  const [west, south, east, north] = boundsAround(centreOf(view), MIN_REACH_M);
  return [
    Math.min(west, view[0]),
    Math.min(south, view[1]),
    Math.max(east, view[2]),
    Math.max(north, view[3]),
  ];
}

export function sidesOf([west, south, east, north]: Bounds): { widthM: number; heightM: number } {
  const lat = (south + north) / 2;
  return {
    widthM: distanceM({ lat, lng: west }, { lat, lng: east }),
    heightM: distanceM({ lat: south, lng: west }, { lat: north, lng: west }),
  };
}

export function isTooWide(bounds: Bounds): boolean {
  const { widthM, heightM } = sidesOf(bounds);
  return Math.max(widthM, heightM) > LONGEST_AREA_SIDE_M || bounds[2] - bounds[0] > 180;
}

export function estimateBytes(bounds: Bounds, findingCount: number): number {
  return (
    findingCount * BYTES_A_FINDING +
    tilesCovering(bounds, TILE_ZOOMS.assets.max).length * BYTES_A_STREET_TILE
  );
}
