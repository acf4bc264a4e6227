import { RADIANS, SECTION_M, type Bounds, type LatLng, type Position } from '@road-inspect/domain';
import {
  along,
  apart,
  boxOf,
  nearestOn,
  Plane,
  shareAt,
  treeOf,
  type Point,
  type Segment,
} from './plane';

// A street is rated in sections. Each has a middle, 200 m on from the last, and holds all of the street
// that is nearer to that middle than to any other. Only the street's shape decides, never its cut into
// lines, so both sides of a dual carriageway share a section, and loops and branches need no rule.

/** Differences smaller than this come from rounding. */
const TOLERANCE_M = 0.25;

/** The lowest-scoring point. A tie goes to the west, then the south. */
function best(points: Point[], score: (point: Point) => number): Point {
  const lowest = points.reduce((least, point) => Math.min(least, score(point)), Infinity);
  const rank = ([x, y]: Point): number => x + y / 8;
  return points
    .filter((point) => score(point) <= lowest + TOLERANCE_M)
    .reduce((first, point) => (rank(point) < rank(first) ? point : first));
}

function partsOutside(segment: Segment, centre: Point, radiusM: number): Segment[] {
  const lengthM = apart(...segment);
  const share = shareAt(segment, centre);
  const offM = apart(along(segment, share), centre);
  if (offM >= radiusM) return [segment];
  const half = Math.sqrt(radiusM ** 2 - offM ** 2) / (lengthM || TOLERANCE_M);
  const parts: Segment[] = [];
  if (share - half > 0) parts.push([segment[0], along(segment, Math.min(1, share - half))]);
  if (share + half < 1) parts.push([along(segment, Math.max(0, share + half)), segment[1]]);
  return parts.filter((part) => apart(...part) > TOLERANCE_M);
}

/** Steps from one end of the street, each time to the nearest point that no step has come close to. */
export function sectionMiddles(lines: readonly number[][], bounds: Bounds): Position[] {
  const plane = new Plane(bounds);
  const segments = plane.segments(lines);
  const corners = segments.flat();
  const outermost = best(corners, (point) => -apart(point, [0, 0]));
  const opposite = best(corners, (point) => -apart(point, outermost));
  if (apart(outermost, opposite) < 1.5 * SECTION_M) {
    const nearest = segments.map((segment) => nearestOn(segment, [0, 0]));
    return [plane.position(best(nearest, (point) => apart(point, [0, 0])))];
  }

  const tree = treeOf(segments);
  const left = segments.map((segment) => [segment]);
  const nearestLeft = (indexes: number[], to: Point): Point =>
    best(
      indexes.flatMap((index) => left[index] ?? []).map((part) => nearestOn(part, to)),
      (point) => apart(point, to),
    );
  const middles: Position[] = [];
  let here = best([outermost, opposite], () => 0);
  for (let stepM = SECTION_M / 2; ; stepM = SECTION_M) {
    for (const index of tree.search(...boxOf([here, here], stepM)))
      left[index] = (left[index] ?? []).flatMap((part) => partsOutside(part, here, stepM));
    const next = tree.neighbors(...here, 1, Infinity, (index) => Boolean(left[index]?.length));
    if (next.length === 0) return middles;
    // The tree knows only boxes, so a segment with a further box may still be nearer.
    const reachM = apart(here, nearestLeft(next, here)) + TOLERANCE_M;
    here = nearestLeft(tree.search(...boxOf([here, here], reachM)), here);
    middles.push(plane.position(here));
  }
}

export function sectionAt(middles: readonly Position[], { lat, lng }: LatLng): number {
  const eastScale = Math.cos(lat * RADIANS);
  let nearest = 0;
  let least = Infinity;
  middles.forEach((middle, section) => {
    const squared = ((middle[0] - lng) * eastScale) ** 2 + (middle[1] - lat) ** 2;
    if (squared < least) [nearest, least] = [section, squared];
  });
  return nearest;
}

/** A run of one road that lies in one section. */
export interface SectionPiece {
  section: number;
  lengthM: number;
  /** Longitudes and latitudes in turn. */
  line: number[];
  /** It starts where the piece before it ends. */
  continues: boolean;
}

/** Returns a function that cuts a road's lines where they pass from one section to the next. */
export function sectionCutter(
  middles: readonly Position[],
  bounds: Bounds,
): (lines: readonly number[][]) => SectionPiece[] {
  const plane = new Plane(bounds);
  const points = middles.map((middle) => plane.point(middle));
  const tree = treeOf(points.map((point) => [point, point]));
  const sectionOf = (point: Point): number => tree.neighbors(...point, 1)[0] ?? 0;

  /** A section is convex, so a segment with both ends in it lies wholly in it. */
  function split(segment: Segment, first: number, last: number): [Segment, number][] {
    const [a, b] = [points[first], points[last]];
    if (first === last || !a || !b || apart(...segment) < TOLERANCE_M) return [[segment, first]];
    const lead = (point: Point): number => apart(point, b) ** 2 - apart(point, a) ** 2;
    const border = along(segment, lead(segment[0]) / (lead(segment[0]) - lead(segment[1])) || 0);
    const between = sectionOf(border);
    const isThird = apart(border, points[between] ?? a) < apart(border, a) - TOLERANCE_M;
    return [
      ...split([segment[0], border], first, isThird ? between : first),
      ...split([border, segment[1]], isThird ? between : last, last),
    ];
  }

  return (lines) =>
    lines.flatMap((line) => {
      const pieces: SectionPiece[] = [];
      for (const whole of plane.segments([line])) {
        for (const [[from, to], section] of split(
          whole,
          sectionOf(whole[0]),
          sectionOf(whole[1]),
        )) {
          let piece = pieces.at(-1);
          if (piece?.section !== section)
            pieces.push(
              (piece = {
                section,
                lengthM: 0,
                line: plane.position(from),
                continues: pieces.length > 0,
              }),
            );
          piece.line.push(...plane.position(to));
          piece.lengthM += apart(from, to);
        }
      }
      return pieces;
    });
}
