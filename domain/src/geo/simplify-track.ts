import { METRES_PER_DEGREE, type LatLng } from './distance';

export interface TimedPlace extends LatLng {
  recordedAt: number;
}

/** Bounds the cost on a track that circles one block all day, where splitting is otherwise quadratic. */
const LONGEST_SPAN = 512;

/** The point between two others that lies farthest from where steady travel would put it. */
function farthestFromSteadyTravel(
  track: readonly TimedPlace[],
  first: number,
  last: number,
): { index: number; errorM: number } {
  const [from, to] = [track[first], track[last]];
  let index = -1;
  let worst = 0;
  if (!from || !to) return { index, errorM: 0 };
  const eastScale = Math.cos((from.lat * Math.PI) / 180);
  for (let at = first + 1; at < last; at++) {
    const point = track[at] ?? from;
    const share = (point.recordedAt - from.recordedAt) / (to.recordedAt - from.recordedAt);
    const north = point.lat - from.lat - share * (to.lat - from.lat);
    const east = (point.lng - from.lng - share * (to.lng - from.lng)) * eastScale;
    const error = north * north + east * east;
    if (error > worst) [index, worst] = [at, error];
  }
  return { index, errorM: Math.sqrt(worst) * METRES_PER_DEGREE };
}

/**
 * Douglas-Peucker with time as well as place, so that a position read off the simplified track at any
 * moment is still right. Anchors are kept first, and must include both ends. The tolerance grows when
 * it would leave more than `mostPoints`.
 */
export function simplifyTrack<Point extends TimedPlace>(
  track: readonly Point[],
  isAnchor: (point: Point) => boolean,
  toleranceM: number,
  mostPoints: number,
): Point[] {
  const weights = new Float64Array(track.length);
  const weigh = (first: number, last: number, ceilingM: number): void => {
    const { index, errorM } = farthestFromSteadyTravel(track, first, last);
    if (errorM <= toleranceM) return;
    const weight = Math.min(errorM, ceilingM);
    weights[index] = weight;
    weigh(first, index, weight);
    weigh(index, last, weight);
  };
  let first = 0;
  track.forEach((point, index) => {
    if (!isAnchor(point) && index - first < LONGEST_SPAN) return;
    weights[index] = Number.MAX_VALUE;
    weigh(first, index, Number.MAX_VALUE);
    first = index;
  });

  const weighed: { point: Point; weight: number }[] = [];
  track.forEach((point, index) => {
    const weight = weights[index];
    if (weight) weighed.push({ point, weight });
  });
  return weighed
    .sort((one, other) => other.weight - one.weight)
    .slice(0, mostPoints)
    .map(({ point }) => point)
    .sort((one, other) => one.recordedAt - other.recordedAt);
}
