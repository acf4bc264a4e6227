import type { RoadCondition } from '../contract/map';

/** A shorter road counts as this long, or one crack would rate every slip road bad. */
const SHORTEST_RATED_M = 250;

/** The score from which a road is in each condition. */
export const CONDITION_FROM: Record<RoadCondition, number> = {
  good: 0,
  fair: 10,
  poor: 30,
  bad: 75,
};

/** What an open defect of each severity, from 1 to 5, adds to its road's wear. */
export const WEAR_BY_SEVERITY = [1, 2, 3, 4, 5] as const;

/** The score is the wear of each kilometre. */
export function conditionOfWear(wear: number, lengthM: number): RoadCondition {
  const score = (wear * 1000) / Math.max(lengthM, SHORTEST_RATED_M);
  if (score >= CONDITION_FROM.bad) return 'bad';
  if (score >= CONDITION_FROM.poor) return 'poor';
  return score >= CONDITION_FROM.fair ? 'fair' : 'good';
}

export function conditionOf(openBySeverity: readonly number[], lengthM: number): RoadCondition {
  const wear = WEAR_BY_SEVERITY.reduce(
    (sum, each, index) => sum + each * (openBySeverity[index] ?? 0),
    0,
  );
  return conditionOfWear(wear, lengthM);
}
