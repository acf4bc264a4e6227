import {
  centreOf,
  METRES_PER_DEGREE,
  RADIANS,
  type Bounds,
  type Position,
} from '@road-inspect/domain';
import Flatbush from 'flatbush';

/** Metres east and north. */
export type Point = [number, number];
export type Segment = [Point, Point];

/** A flat map of the area around some bounds, true enough for one street. */
export class Plane {
  private readonly origin: Position;
  private readonly metresEast: number;

  constructor(bounds: Bounds) {
    const { lat, lng } = centreOf(bounds);
    this.origin = [lng, lat];
    this.metresEast = METRES_PER_DEGREE * Math.cos(lat * RADIANS);
  }

  point([lng, lat]: Position): Point {
    return [(lng - this.origin[0]) * this.metresEast, (lat - this.origin[1]) * METRES_PER_DEGREE];
  }

  position([x, y]: Point): Position {
    const rounded = (degrees: number): number => Math.round(degrees * 1e7) / 1e7;
    return [
      rounded(this.origin[0] + x / this.metresEast),
      rounded(this.origin[1] + y / METRES_PER_DEGREE),
    ];
  }

  /** Each line is longitudes and latitudes in turn. */
  segments(lines: readonly number[][]): Segment[] {
    const segments: Segment[] = [];
    for (const line of lines) {
      let from: Point | undefined;
      for (let at = 0; at + 1 < line.length; at += 2) {
        const to = this.point([line[at] ?? 0, line[at + 1] ?? 0]);
        if (from) segments.push([from, to]);
        from = to;
      }
    }
    return segments;
  }
}

export function boundsOfAll(items: readonly { bounds: Bounds }[]): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { bounds } of items) {
    west = Math.min(west, bounds[0]);
    south = Math.min(south, bounds[1]);
    east = Math.max(east, bounds[2]);
    north = Math.max(north, bounds[3]);
  }
  return [west, south, east, north];
}

export function apart(a: Point, b: Point): number {
  return Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2);
}

export function along([from, to]: Segment, share: number): Point {
  return [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share];
}

/** Where a point falls on the segment's endless line: 0 at its start and 1 at its end. */
export function shareAt([from, to]: Segment, [x, y]: Point): number {
  const [east, north] = [to[0] - from[0], to[1] - from[1]];
  return ((x - from[0]) * east + (y - from[1]) * north) / (east ** 2 + north ** 2 || 1);
}

export function nearestOn(segment: Segment, point: Point): Point {
  return along(segment, Math.min(1, Math.max(0, shareAt(segment, point))));
}

/** The point of `a` that comes closest to `b`, and how close. */
export function closestApproach(a: Segment, b: Segment): { at: Point; gapM: number } {
  const side = ([from, to]: Segment, [x, y]: Point): number =>
    (to[0] - from[0]) * (y - from[1]) - (to[1] - from[1]) * (x - from[0]);
  const [start, end] = [side(b, a[0]), side(b, a[1])];
  if (start * end < 0 && side(a, b[0]) * side(a, b[1]) < 0)
    return { at: along(a, start / (start - end)), gapM: 0 };
  return [...a, nearestOn(a, b[0]), nearestOn(a, b[1])]
    .map((at) => ({ at, gapM: apart(at, nearestOn(b, at)) }))
    .reduce((best, next) => (next.gapM < best.gapM ? next : best));
}

export function boxOf([from, to]: Segment, marginM = 0): Bounds {
  return [
    Math.min(from[0], to[0]) - marginM,
    Math.min(from[1], to[1]) - marginM,
    Math.max(from[0], to[0]) + marginM,
    Math.max(from[1], to[1]) + marginM,
  ];
}

/** There must be at least one. */
export function treeOf(segments: readonly Segment[]): Flatbush {
  const tree = new Flatbush(segments.length);
  for (const segment of segments) tree.add(...boxOf(segment));
  tree.finish();
  return tree;
}
