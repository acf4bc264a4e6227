import type { RoadCondition } from '../contract/map';

/** A shorter road counts as this long, or one crack would condemn every slip road. */
const SHORTEST_RATED_M = 250;

/** The score from which a road is in each condition. */
export const CONDITION_FROM: Record<RoadCondition, number> = {
  good: 0,
  fair: 10,
  poor: 30,
  bad: 75,
};

/** Open defects for each kilometre, each weighing as much as its severity. */
function conditionScore(openBySeverity: readonly number[], lengthM: number): number {
  const weight = openBySeverity.reduce((sum, count, index) => sum + count * (index + 1), 0);
  return (weight * 1000) / Math.max(lengthM, SHORTEST_RATED_M);
}

export function conditionOf(openBySeverity: readonly number[], lengthM: number): RoadCondition {
  const score = conditionScore(openBySeverity, lengthM);
  if (score >= CONDITION_FROM.bad) return 'bad';
  if (score >= CONDITION_FROM.poor) return 'poor';
  return score >= CONDITION_FROM.fair ? 'fair' : 'good';
}
