import {
  bearingDegrees,
  distanceM,
  LONGEST_FIX_GAP_MS,
  RADIANS,
  SECOND_MS,
  type LatLng,
  type PatrolFix,
  type Position,
} from '@road-inspect/domain';

const WORST_ACCURACY_M = 30;
const SHORTEST_STEP_M = 10;
/** A fix this often tells a wait at the lights from a gap in the track. */
const STANDING_FIX_MS = 30 * SECOND_MS;
const HEADING_OVER_M = 20;
const HEADING_FIXES = 20;

/** How far ahead a defect is announced, and how far behind it can still be answered for. */
export const AHEAD_M = 200;
const BEHIND_M = 40;
/** The strip that counts as this road widens with distance, since roads bend. */
const ROADSIDE_M = 15;
const WIDENING = 0.15;

export const placeOfFix = ([lng, lat]: PatrolFix): LatLng => ({ lat, lng });

/** The distance travelled between two fixes: none while standing, or across a gap. */
export function stepM(from: PatrolFix | undefined, to: PatrolFix): number {
  if (!from || to[2] - from[2] > LONGEST_FIX_GAP_MS) return 0;
  const metres = distanceM(placeOfFix(from), placeOfFix(to));
  return metres < SHORTEST_STEP_M ? 0 : metres;
}

export function isPreciseEnough({ accuracyM }: { accuracyM: number | null }): boolean {
  return (accuracyM ?? 0) <= WORST_ACCURACY_M;
}

export function isWorthKeeping(last: PatrolFix | undefined, fix: PatrolFix): boolean {
  return !last || fix[2] - last[2] >= STANDING_FIX_MS || (fix[2] > last[2] && stepM(last, fix) > 0);
}

export function lengthOfPatrol(fixes: readonly PatrolFix[]): number {
  return fixes.reduce((sum, fix, index) => sum + stepM(fixes[index - 1], fix), 0);
}

/** The track as lines, broken where nothing was recorded. */
export function linesOfPatrol(fixes: readonly PatrolFix[]): Position[][] {
  const lines: Position[][] = [];
  for (const [index, [lng, lat, time]] of fixes.entries()) {
    if (time - (fixes[index - 1]?.[2] ?? -Infinity) > LONGEST_FIX_GAP_MS) lines.push([]);
    lines.at(-1)?.push([lng, lat]);
  }
  return lines.filter((line) => line.length > 1);
}

/** The defect that comes next along the way of travel. Before there is one, the nearest close by. */
export function nextAhead<Place extends LatLng>(
  fixes: readonly PatrolFix[],
  places: readonly Place[],
): { place: Place; awayM: number; isPassed: boolean } | null {
  const [here, ...earlier] = fixes.slice(-HEADING_FIXES).map(placeOfFix).reverse();
  if (!here) return null;
  const behind = earlier.find((place) => distanceM(place, here) >= HEADING_OVER_M);
  const measured = places.flatMap((place) => {
    const awayM = distanceM(here, place);
    if (!behind) return awayM <= BEHIND_M ? { place, awayM, alongM: awayM } : [];
    const angle = (bearingDegrees(here, place) - bearingDegrees(behind, here)) * RADIANS;
    const alongM = awayM * Math.cos(angle);
    const isOnTheWay =
      Math.abs(awayM * Math.sin(angle)) <= ROADSIDE_M + WIDENING * Math.max(0, alongM);
    return isOnTheWay && alongM >= -BEHIND_M && alongM <= AHEAD_M ? { place, awayM, alongM } : [];
  });
  const [next] = measured.sort((one, other) => one.alongM - other.alongM);
  return next ? { place: next.place, awayM: next.awayM, isPassed: next.alongM < 0 } : null;
}
