import { circle } from '@turf/circle';
import { z } from 'zod';
import { distanceM, type Bounds, type LatLng } from './distance';

/** Longitude, then latitude, as in GeoJSON. */
export type Position = [number, number];

const positionSchema = z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)]);
const lineSchema = z.array(positionSchema).min(2);
const ringsSchema = z.array(z.array(positionSchema).min(4)).min(1);

export const roadGeometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema).min(1) }),
]);
export type RoadGeometry = z.infer<typeof roadGeometrySchema>;

export const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({ type: z.literal('MultiPoint'), coordinates: z.array(positionSchema).min(1) }),
  ...roadGeometrySchema.options,
  z.object({ type: z.literal('Polygon'), coordinates: ringsSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsSchema).min(1) }),
]);
export type Geometry = z.infer<typeof geometrySchema>;

export const boundsSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);

export function toLatLng([lng, lat]: Position): LatLng {
  return { lat, lng };
}

export function toPosition({ lat, lng }: LatLng): Position {
  return [lng, lat];
}

/** Each line, ring or lone point of a geometry. */
export function partsOf(geometry: Geometry): Position[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'MultiPoint':
      return geometry.coordinates.map((position) => [position]);
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat();
  }
}

export function boundsOfPositions(positions: Iterable<Position>): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lng, lat] of positions) {
    west = Math.min(west, lng);
    south = Math.min(south, lat);
    east = Math.max(east, lng);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
}

export function boundsOf(geometry: Geometry): Bounds {
  return boundsOfPositions(partsOf(geometry).flat());
}

export function centreOf([west, south, east, north]: Bounds): LatLng {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

function* stretchesOf(geometry: Geometry): Generator<[LatLng, LatLng]> {
  for (const part of partsOf(geometry)) {
    let previous: LatLng | undefined;
    for (const point of part.map(toLatLng)) {
      if (previous) yield [previous, point];
      previous = point;
    }
  }
}

export function lengthM(geometry: Geometry): number {
  let total = 0;
  for (const [from, to] of stretchesOf(geometry)) total += distanceM(from, to);
  return total;
}

/** Where a feature's pin goes: halfway along a line, or else in the middle of its bounds. */
export function anchorOf(geometry: Geometry): LatLng {
  if (geometry.type === 'LineString' || geometry.type === 'MultiLineString') {
    let remainingM = lengthM(geometry) / 2;
    for (const [from, to] of stretchesOf(geometry)) {
      const stretchM = distanceM(from, to);
      if (stretchM > remainingM) {
        const share = remainingM / stretchM;
        return {
          lat: from.lat + (to.lat - from.lat) * share,
          lng: from.lng + (to.lng - from.lng) * share,
        };
      }
      remainingM -= stretchM;
    }
  }
  return centreOf(boundsOf(geometry));
}

export function discAround(centre: LatLng, radiusM: number): ReturnType<typeof circle> {
  return circle(toPosition(centre), radiusM, { units: 'meters' });
}
