import { toPosition, type Bounds, type LatLng } from '@road-inspect/domain';
import type { IndexedRoad } from '../network/road-index';
import type { RoadLocator } from '../network/road-locator';
import { apart, boxOf, closestApproach, nearestOn, Plane, type Point, type Segment } from './plane';

/** Files often stop a side street just short of the road that it joins. */
const JUNCTION_GAP_M = 15;
/** A road that meets another at less than about 25° runs beside it, or carries it on. */
const MIN_CROSSING_SINE = 0.42;
/** No one would call a street further off than this "near". */
const NEAR_M = 500;
/** To tell namesakes apart, a street far off is better than none. */
export const NAMESAKE_REACHES_M = [NEAR_M, 2000, 8000];

export type CrossStreetFinder = (
  point: LatLng,
  reachM?: number,
  accepts?: (name: string) => boolean,
) => string | null;

interface Junction {
  at: Point;
  name: string;
}

function areCrossing([a, b]: Segment, [c, d]: Segment): boolean {
  const cross = (b[0] - a[0]) * (d[1] - c[1]) - (b[1] - a[1]) * (d[0] - c[0]);
  return Math.abs(cross) > MIN_CROSSING_SINE * apart(a, b) * apart(c, d);
}

/** Returns a function that names the cross street nearest to a point, or failing one, any street near it. */
export function crossStreetFinder(
  street: { groupKey: string; bounds: Bounds; roads: readonly IndexedRoad[] },
  locator: RoadLocator,
  nameOf: (road: IndexedRoad) => { name: string; groupKey: string } | undefined,
): CrossStreetFinder {
  const plane = new Plane(street.bounds);
  function othersAround(segment: Segment, marginM: number): { name: string; segment: Segment }[] {
    const [west, south, east, north] = boxOf(segment, marginM);
    const area: Bounds = [...plane.position([west, south]), ...plane.position([east, north])];
    return locator.segmentsWithin(area).flatMap(({ road, line }) => {
      const other = nameOf(road);
      if (!other?.name || other.groupKey === street.groupKey) return [];
      return plane.segments([line]).map((each) => ({ name: other.name, segment: each }));
    });
  }
  const junctions: Junction[] = [];
  for (const own of plane.segments(street.roads.flatMap(({ lines }) => lines))) {
    for (const { name, segment } of othersAround(own, JUNCTION_GAP_M)) {
      if (!areCrossing(own, segment)) continue;
      const { at, gapM } = closestApproach(own, segment);
      if (gapM <= JUNCTION_GAP_M) junctions.push({ at, name });
    }
  }
  return (point, reachM = NEAR_M, accepts = () => true) => {
    const here = plane.point(toPosition(point));
    function nearest(candidates: Junction[]): string | undefined {
      let found: string | undefined;
      let leastM = reachM;
      for (const { at, name } of candidates)
        if (apart(at, here) < leastM && accepts(name)) [found, leastM] = [name, apart(at, here)];
      return found;
    }
    const around = (): Junction[] =>
      othersAround([here, here], reachM / 2).map(({ name, segment }) => ({
        name,
        at: nearestOn(segment, here),
      }));
    return nearest(junctions) ?? nearest(around()) ?? null;
  };
}
