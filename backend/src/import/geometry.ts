import type { Geometry, Position } from '@road-inspect/domain';
import { RowFault } from './faults';
import { isObject } from './formats/geojson';

export const NO_POSITION = new RowFault('has no position');
const BAD_GEOMETRY = new RowFault('has a geometry that is not valid');

function listOf<Item>(value: unknown, read: (item: unknown) => Item, least = 1): Item[] {
  if (!Array.isArray(value) || value.length < least) throw BAD_GEOMETRY;
  return value.map(read);
}

function readNumber(value: unknown): number {
  const number = typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
  if (typeof number !== 'number' || !Number.isFinite(number)) throw BAD_GEOMETRY;
  return number;
}

function readPoint(value: unknown): Position {
  if (!Array.isArray(value)) throw BAD_GEOMETRY;
  return [readNumber(value[0]), readNumber(value[1])];
}

const readLine = (value: unknown): Position[] => listOf(value, readPoint, 2);
const readRings = (value: unknown): Position[][] =>
  listOf(value, (ring) => listOf(ring, readPoint, 4));

// A geometry of one part is stored the same way whether the file calls it single or multi-part.

function ofPoints(points: Position[]): Geometry {
  const [only] = points;
  return only && points.length === 1
    ? { type: 'Point', coordinates: only }
    : { type: 'MultiPoint', coordinates: points };
}

function ofLines(lines: Position[][]): Geometry {
  const [only] = lines;
  return only && lines.length === 1
    ? { type: 'LineString', coordinates: only }
    : { type: 'MultiLineString', coordinates: lines };
}

function ofPolygons(polygons: Position[][][]): Geometry {
  const [only] = polygons;
  return only && polygons.length === 1
    ? { type: 'Polygon', coordinates: only }
    : { type: 'MultiPolygon', coordinates: polygons };
}

function merged(members: Geometry[]): Geometry {
  const points: Position[][] = [];
  const lines: Position[][][] = [];
  const polygons: Position[][][][] = [];
  for (const { type, coordinates } of members) {
    if (type === 'Point') points.push([coordinates]);
    else if (type === 'MultiPoint') points.push(coordinates);
    else if (type === 'LineString') lines.push([coordinates]);
    else if (type === 'MultiLineString') lines.push(coordinates);
    else polygons.push(type === 'Polygon' ? [coordinates] : coordinates);
  }
  if (points.length === members.length) return ofPoints(points.flat());
  if (lines.length === members.length) return ofLines(lines.flat());
  if (polygons.length === members.length) return ofPolygons(polygons.flat());
  throw new RowFault('mixes points, lines or areas in one geometry');
}

/** A fresh, checked copy of a GeoJSON geometry, without heights and still in the file's coordinates. */
export function geometryOf(value: unknown): Geometry {
  if (!value) throw NO_POSITION;
  if (!isObject(value)) throw BAD_GEOMETRY;
  const parts = value.coordinates ?? value.geometries;
  if (!parts || (Array.isArray(parts) && parts.length === 0)) throw NO_POSITION;
  switch (String(value.type).toLowerCase()) {
    case 'point':
      return ofPoints([readPoint(parts)]);
    case 'multipoint':
      return ofPoints(listOf(parts, readPoint));
    case 'linestring':
      return ofLines([readLine(parts)]);
    case 'multilinestring':
      return ofLines(listOf(parts, readLine));
    case 'polygon':
      return ofPolygons([readRings(parts)]);
    case 'multipolygon':
      return ofPolygons(listOf(parts, readRings));
    case 'geometrycollection':
      return merged(listOf(parts, geometryOf));
    default:
      throw BAD_GEOMETRY;
  }
}
