import type { ScanFigures } from '../contract/scans';

/** Triangles in metres with Y up, as glTF has them. */
export interface TriangleMesh {
  /** x, y and z of each vertex. */
  positions: Float32Array;
  /** Three vertex numbers for each triangle. */
  indices: Uint32Array;
}

interface Point {
  x: number;
  y: number;
  z: number;
}
type RoadHeight = (x: number, z: number) => number;

const RIM_SECTORS = 72;
const FINEST_TEXTURE_M = 0.0005;
/** Three standard deviations, in median deviations. */
const TEXTURE_SPREAD = 4.5;
const STEEPEST_ROAD = Math.cos(Math.PI / 6);

function vertexAt(positions: Float32Array, index: number): Point {
  const start = index * 3;
  return { x: positions[start] ?? 0, y: positions[start + 1] ?? 0, z: positions[start + 2] ?? 0 };
}

function meanOf(points: Point[], value: (point: Point) => number): number {
  return points.reduce((sum, point) => sum + value(point), 0) / points.length;
}

/** The outermost vertex in each direction, seen from above, in order around the scan. */
function rimOf(positions: Float32Array): Point[] {
  const count = positions.length / 3;
  const centre = { x: 0, z: 0 };
  for (let index = 0; index < count; index += 1) {
    const { x, z } = vertexAt(positions, index);
    centre.x += x / count;
    centre.z += z / count;
  }
  const outermost = new Map<number, { point: Point; reach: number }>();
  for (let index = 0; index < count; index += 1) {
    const point = vertexAt(positions, index);
    const east = point.x - centre.x;
    const south = point.z - centre.z;
    const sector = Math.floor((Math.atan2(south, east) / (2 * Math.PI)) * RIM_SECTORS);
    const reach = east * east + south * south;
    if (reach > (outermost.get(sector)?.reach ?? -1)) outermost.set(sector, { point, reach });
  }
  return [...outermost].sort(([a], [b]) => a - b).map(([, { point }]) => point);
}

/** The least-squares plane through the points; level, when they lie on one line. */
function planeThrough(points: Point[]): RoadHeight {
  const x0 = meanOf(points, ({ x }) => x);
  const y0 = meanOf(points, ({ y }) => y);
  const z0 = meanOf(points, ({ z }) => z);
  const xx = meanOf(points, ({ x }) => (x - x0) ** 2);
  const zz = meanOf(points, ({ z }) => (z - z0) ** 2);
  const xz = meanOf(points, ({ x, z }) => (x - x0) * (z - z0));
  const xy = meanOf(points, ({ x, y }) => (x - x0) * (y - y0));
  const zy = meanOf(points, ({ z, y }) => (z - z0) * (y - y0));
  const determinant = xx * zz - xz * xz;
  if (determinant <= 1e-9 * xx * zz) return () => y0;
  const slopeX = (xy * zz - zy * xz) / determinant;
  const slopeZ = (zy * xx - xy * xz) / determinant;
  return (x, z) => y0 + slopeX * (x - x0) + slopeZ * (z - z0);
}

export interface Relief {
  /** How far each vertex lies below the surrounding road, in metres. Negative is above it. */
  depths: Float32Array;
  /** Shallower than this is the asphalt's texture or the scanner's noise, and not part of the hole. */
  texture: number;
}

/** Roads have camber and grade, so depth is taken from the plane that the scan's rim lies in. */
export function reliefOf(positions: Float32Array): Relief {
  const rim = rimOf(positions);
  const gapsFrom = (road: RoadHeight): number[] =>
    rim.map(({ x, y, z }) => Math.abs(road(x, z) - y));
  const textureOf = (road: RoadHeight): number => {
    const medianGap = gapsFrom(road).sort((a, b) => a - b)[Math.floor(rim.length / 2)] ?? 0;
    return Math.max(FINEST_TEXTURE_M, medianGap * TEXTURE_SPREAD);
  };

  // A kerb or a stone tilts a plane through the whole rim, so start from the half that fits it best.
  let road = planeThrough(rim);
  for (let start = 0; start < rim.length; start += 1) {
    const candidate = planeThrough(
      [...rim, ...rim].slice(start, start + Math.ceil(rim.length / 2)),
    );
    if (textureOf(candidate) < textureOf(road)) road = candidate;
  }
  for (let pass = 0; pass < 3; pass += 1) {
    const [gaps, texture] = [gapsFrom(road), textureOf(road)];
    road = planeThrough(rim.filter((_, at) => (gaps[at] ?? 0) <= texture));
  }
  const depthOf = ({ x, y, z }: Point): number => road(x, z) - y;
  return {
    depths: new Float32Array(positions.length / 3).map((_, at) => depthOf(vertexAt(positions, at))),
    texture: textureOf(road),
  };
}

/** The share of a triangle over which a value is positive, from the values at its corners. */
function positiveShare(a: number, b: number, c: number): number {
  const low = Math.min(a, b, c);
  const high = Math.max(a, b, c);
  if (high <= 0) return 0;
  if (low >= 0) return 1;
  const middle = a + b + c - low - high;
  return middle < 0
    ? high ** 2 / ((high - low) * (high - middle))
    : 1 - low ** 2 / ((high - low) * (middle - low));
}

/**
 * The hole's greatest depth, its area seen from above, and the volume that fills it to the road.
 * Null when the mesh is not a patch of road: on its side, as a Z-up export is, or a closed solid.
 */
export function measureHole({ positions, indices }: TriangleMesh): ScanFigures | null {
  const { depths, texture } = reliefOf(positions);
  const facing = { x: 0, y: 0, z: 0 };
  let footprint = 0;
  let depth = 0;
  let area = 0;
  let volume = 0;
  for (let start = 0; start < indices.length; start += 3) {
    const first = indices[start] ?? 0;
    const second = indices[start + 1] ?? 0;
    const third = indices[start + 2] ?? 0;
    const a = vertexAt(positions, first);
    const b = vertexAt(positions, second);
    const c = vertexAt(positions, third);
    // Signed, so that an overhanging edge takes away what the floor beneath it adds.
    const plan = ((b.z - a.z) * (c.x - a.x) - (b.x - a.x) * (c.z - a.z)) / 2;
    facing.x += ((b.y - a.y) * (c.z - a.z) - (b.z - a.z) * (c.y - a.y)) / 2;
    facing.y += plan;
    facing.z += ((b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x)) / 2;
    footprint += Math.abs(plan);

    const depthA = depths[first] ?? 0;
    const depthB = depths[second] ?? 0;
    const depthC = depths[third] ?? 0;
    const share = positiveShare(depthA - texture, depthB - texture, depthC - texture);
    if (share === 0) continue;
    depth = Math.max(depth, depthA, depthB, depthC);
    area += plan * share;
    volume += (plan * Math.max(0, depthA + depthB + depthC)) / 3;
  }
  const up = Math.abs(facing.y);
  if (up <= footprint / 2 || up < STEEPEST_ROAD * Math.hypot(facing.x, facing.y, facing.z))
    return null;
  return {
    depthMm: Math.round(depth * 1000),
    areaCm2: Math.round(Math.abs(area) * 10_000),
    volumeL: Math.round(Math.abs(volume) * 1_000_000) / 1000,
  };
}
