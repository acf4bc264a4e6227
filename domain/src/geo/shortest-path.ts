import { distanceM, type LatLng } from './distance';

/** Up to here every order of the places is weighed. Each one more doubles the work. */
const MOST_SOLVED_EXACTLY = 11;

/** Between two points, of which 0 is the start. */
type Leg = (from: number, to: number) => number;

/** Held-Karp: for each set of places still to visit, the best way on from each point. */
function exactOrder(count: number, leg: Leg): number[] {
  const known = new Map<number, { metres: number; order: number[] }>();
  function bestFrom(from: number, left: number): { metres: number; order: number[] } {
    if (left === 0) return { metres: 0, order: [] };
    const key = left * (count + 1) + from;
    const held = known.get(key);
    if (held) return held;
    let best = { metres: Infinity, order: [] as number[] };
    for (let to = 1; to <= count; to++) {
      const bit = 1 << (to - 1);
      if (!(left & bit)) continue;
      const rest = bestFrom(to, left ^ bit);
      const metres = leg(from, to) + rest.metres;
      if (metres < best.metres) best = { metres, order: [to, ...rest.order] };
    }
    known.set(key, best);
    return best;
  }
  return bestFrom(0, 2 ** count - 1).order;
}

/** Farthest insertion: outlines the way with the remotest places, and fits each other one in where it adds least. */
function outlinedOrder(count: number, leg: Leg): number[] {
  const path = [0];
  let left = Array.from({ length: count }, (_, index) => ({
    point: index + 1,
    awayM: leg(0, index + 1),
  }));
  while (left.length > 0) {
    const { point } = left.reduce((farthest, other) =>
      other.awayM > farthest.awayM ? other : farthest,
    );
    const detours = path.map((before, index) => {
      const after = path[index + 1];
      return (
        leg(before, point) + (after === undefined ? 0 : leg(point, after) - leg(before, after))
      );
    });
    path.splice(detours.indexOf(Math.min(...detours)) + 1, 0, point);
    left = left
      .filter((other) => other.point !== point)
      .map((other) => ({ ...other, awayM: Math.min(other.awayM, leg(point, other.point)) }));
  }
  return path;
}

/** 2-opt: reverses stretches of a path for as long as that shortens it. The start stays first. */
function untangled(path: number[], leg: Leg): number[] {
  const between = (first: number, second: number): number =>
    second < path.length ? leg(path[first] ?? 0, path[second] ?? 0) : 0;
  for (let isShorter = true; isShorter;) {
    isShorter = false;
    for (let first = 1; first < path.length - 1; first++) {
      for (let last = first + 1; last < path.length; last++) {
        const saved =
          between(first - 1, first) +
          between(last, last + 1) -
          between(first - 1, last) -
          between(first, last + 1);
        // Less than a metre may be rounding, which would never end.
        if (saved < 1) continue;
        path.splice(first, last - first + 1, ...path.slice(first, last + 1).reverse());
        isShorter = true;
      }
    }
  }
  return path;
}

/** The places in the order that visits them all from `start` by the shortest straight lines, or near it when they are many. */
export function shortestPath<Place extends LatLng>(
  start: LatLng,
  places: readonly Place[],
): Place[] {
  const points = [start, ...places];
  const metres = points.map((from) => points.map((to) => distanceM(from, to)));
  const leg: Leg = (from, to) => metres[from]?.[to] ?? 0;
  const order =
    places.length <= MOST_SOLVED_EXACTLY
      ? exactOrder(places.length, leg)
      : untangled(outlinedOrder(places.length, leg), leg).slice(1);
  return order.flatMap((point) => places[point - 1] ?? []);
}
