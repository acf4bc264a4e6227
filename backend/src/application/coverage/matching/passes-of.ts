import type { Span } from './match-run';
import type { MatchableRoad } from './route-graph';

/** Less than this of a road is what the GPS error makes of crossing it. */
const SHORTEST_PASS_M = 12;

/** From and to, in metres along a road. */
export type Extent = [number, number];

/** In order, with those that touch or overlap joined. */
export function mergeExtents(extents: readonly Extent[]): Extent[] {
  const merged: Extent[] = [];
  for (const [from, to] of [...extents].sort((one, other) => one[0] - other[0])) {
    const last = merged.at(-1);
    if (last && from <= last[1]) last[1] = Math.max(last[1], to);
    else merged.push([from, to]);
  }
  return merged;
}

export function lengthOfExtents(extents: readonly Extent[]): number {
  return extents.reduce((sum, [from, to]) => sum + to - from, 0);
}

export interface RoadPass {
  roadId: string;
  passedAt: number;
  extents: Extent[];
}

const toDecimetres = (metres: number): number => Math.round(metres * 10) / 10;

/** One pass for each road that was travelled along in a period, dated when it was last travelled. */
export function passesOf(spans: readonly Span[], from = -Infinity, to = Infinity): RoadPass[] {
  const byRoad = new Map<MatchableRoad, RoadPass>();
  for (const { road, fromM, toM, after, before } of spans) {
    if (before <= from || after >= to) continue;
    const pass = byRoad.get(road) ?? { roadId: road.id, passedAt: after, extents: [] };
    pass.passedAt = Math.max(pass.passedAt, before);
    pass.extents.push([toDecimetres(fromM), toDecimetres(toM)]);
    byRoad.set(road, pass);
  }
  return [...byRoad].flatMap(([{ lengthM }, pass]) => {
    const extents = mergeExtents(pass.extents);
    return lengthOfExtents(extents) >= Math.min(SHORTEST_PASS_M, lengthM / 2)
      ? { ...pass, extents }
      : [];
  });
}
