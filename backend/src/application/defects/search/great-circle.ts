import {
  distanceM,
  METRES_PER_DEGREE,
  RADIANS,
  tileBounds,
  type Bounds,
  type LatLng,
  type Tile,
} from '@road-inspect/domain';
import { sql, type RawBuilder } from 'kysely';

const HALF_WAY_ROUND_M = 180 * METRES_PER_DEGREE;
/** Covers the rounding that differs between JavaScript and the database. */
export const SLACK_M = 1;

function real(value: number): RawBuilder<number> {
  return sql`cast(${value} as double precision)`;
}

/** The haversine of a row's angle from the origin: it orders as distance does, and costs less. */
export function haversineFrom({ lat, lng }: LatLng): RawBuilder<number> {
  const half = real(RADIANS / 2);
  return sql`(power(sin((lat - ${real(lat)}) * ${half}), 2)
    + ${real(Math.cos(lat * RADIANS))} * cos(lat * ${real(RADIANS)}) * power(sin((lng - ${real(lng)}) * ${half}), 2))`;
}

export function haversineOf(metres: number): number {
  return Math.sin((Math.min(metres, HALF_WAY_ROUND_M) / METRES_PER_DEGREE / 2) * RADIANS) ** 2;
}

export function metresOf(haversine: number): number {
  return (2 * Math.asin(Math.sqrt(Math.min(1, haversine))) * METRES_PER_DEGREE) / RADIANS;
}

/** Holds the whole circle at any size. Past a pole or the 180th meridian, it takes every longitude. */
export function boundsOfCircle({ lat, lng }: LatLng, radiusM: number): Bounds {
  const reach = radiusM / METRES_PER_DEGREE;
  const holdsPole = Math.abs(lat) + reach >= 90;
  const width = holdsPole
    ? 360
    : Math.asin(Math.sin(reach * RADIANS) / Math.cos(lat * RADIANS)) / RADIANS;
  return Math.abs(lng) + width > 180
    ? [-180, lat - reach, 180, lat + reach]
    : [lng - width, lat - reach, lng + width, lat + reach];
}

export function nearestWithinM(origin: LatLng, [west, south, east, north]: Bounds): number {
  const toMeridian = (lng: number): number => {
    const lat = origin.lat * RADIANS;
    const turn = Math.cos((lng - origin.lng) * RADIANS);
    const foot = Math.atan2(Math.sin(lat), Math.cos(lat) * turn) / RADIANS;
    const candidates = foot > south && foot < north ? [foot] : [south, north];
    return Math.min(...candidates.map((candidate) => distanceM(origin, { lat: candidate, lng })));
  };
  const isWithinLongitudes = origin.lng >= west && origin.lng <= east;
  return isWithinLongitudes ? toMeridian(origin.lng) : Math.min(toMeridian(west), toMeridian(east));
}

export function farthestWithinM({ lat, lng }: LatLng, bounds: Bounds): number {
  const antipode = { lat: -lat, lng: lng > 0 ? lng - 180 : lng + 180 };
  return HALF_WAY_ROUND_M - nearestWithinM(antipode, bounds);
}

/** The tiles along the top and bottom of the map also hold whatever lies nearer the poles. */
export function reachOf(tile: Tile): Bounds {
  const [west, south, east, north] = tileBounds(tile);
  return [west, tile.y === 2 ** tile.z - 1 ? -90 : south, east, tile.y === 0 ? 90 : north];
}
