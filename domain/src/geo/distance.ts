import { bearing } from '@turf/bearing';

export interface LatLng {
  lat: number;
  lng: number;
}

/** West, south, east, north, in degrees. */
export type Bounds = [number, number, number, number];

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

export function distanceM(from: LatLng, to: LatLng): number {
  const halfChord =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(halfChord)));
}

/** Degrees clockwise from north, from 0 up to 360. */
export function bearingDegrees(from: LatLng, to: LatLng): number {
  return (bearing([from.lng, from.lat], [to.lng, to.lat]) + 360) % 360;
}

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export function compassPointOf(degrees: number): (typeof COMPASS_POINTS)[number] {
  return COMPASS_POINTS[Math.round(degrees / 45) % 8] ?? 'n';
}

export function isWithinBounds({ lat, lng }: LatLng, [west, south, east, north]: Bounds): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

/** A flat-earth step, accurate over the few kilometres of a town. */
export function offsetByMetres(from: LatLng, eastM: number, northM: number): LatLng {
  return {
    lat: from.lat + northM / METRES_PER_DEGREE,
    lng: from.lng + eastM / (METRES_PER_DEGREE * Math.cos(from.lat * RADIANS)),
  };
}

export function boundsAround(centre: LatLng, radiusM: number): Bounds {
  const southWest = offsetByMetres(centre, -radiusM, -radiusM);
  const northEast = offsetByMetres(centre, radiusM, radiusM);
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}
