import type { RoadCondition } from '../contract/map';
import { DAY_MS } from '../time';

/** A street is rated in sections of about this length. A shorter one counts as this long. */
export const SECTION_M = 200;
/** How long a survey stands as evidence that a road is good. */
export const SURVEY_VALID_MS = 365 * DAY_MS;
export const SURVEYED_SHARE = 0.8;

/** The score from which a road is in each condition. */
export const CONDITION_FROM = { good: 0, fair: 10, poor: 30, bad: 75 } as const;

/** Each open defect weighs as much as its severity. */
export function wearOf(openBySeverity: readonly number[]): number {
  return openBySeverity.reduce((sum, count, index) => sum + count * (index + 1), 0);
}

/** The score is the wear of each kilometre. */
export function conditionOfWear(wear: number, lengthM: number, isSurveyed: boolean): RoadCondition {
  // To the metre, so that rounding never rates two cuts of one street differently.
  const score = (wear * 1000) / Math.max(Math.round(lengthM), SECTION_M);
  if (score >= CONDITION_FROM.bad) return 'bad';
  if (score >= CONDITION_FROM.poor) return 'poor';
  if (score >= CONDITION_FROM.fair) return 'fair';
  return isSurveyed ? 'good' : 'unknown';
}

export function isSurveyValid(lastSurveyedAt: number | null, now: number): boolean {
  return lastSurveyedAt !== null && lastSurveyedAt >= now - SURVEY_VALID_MS;
}

/** The latest time since which 80% of the roads' length has been surveyed. */
export function lastSurveyOfRoads(
  roads: readonly { lengthM: number; lastSurveyedAt: number | null }[],
): number | null {
  let neededM = SURVEYED_SHARE * roads.reduce((sum, road) => sum + road.lengthM, 0);
  const newestFirst = [...roads].sort((a, b) => (b.lastSurveyedAt ?? 0) - (a.lastSurveyedAt ?? 0));
  for (const { lengthM, lastSurveyedAt } of newestFirst) {
    neededM -= lengthM;
    if (neededM < 0.01) return lastSurveyedAt;
  }
  return null;
}
