import { SECOND_MS } from '@road-inspect/domain';
import type { Projection } from './segment-grid';

/** In square metres: of the error that drifts, and of what differs with each fix, lane and drawn line. */
const DRIFT_VARIANCE = 5 ** 2;
const JITTER_VARIANCE = 1.2 ** 2;
const DRIFT_MS = 25 * SECOND_MS;
/** Errors beyond this many standard deviations are commoner than a bell curve allows. */
const OUTLIER_FROM = 2.5;

/** A steady offset larger than this is less likely an error than a way alongside the road. */
const ALONGSIDE_FROM_M = 12;

/** What the fixes so far say of the receiver's error, if they followed a given way. */
export interface Drift {
  eastM: number;
  northM: number;
  eastVariance: number;
  northVariance: number;
  covariance: number;
  /** How unlikely the last fix was, as a negative log-likelihood. */
  cost: number;
}

export const UNKNOWN_DRIFT: Drift = {
  eastM: 0,
  northM: 0,
  eastVariance: DRIFT_VARIANCE,
  northVariance: DRIFT_VARIANCE,
  covariance: 0,
  cost: 0,
};

export function shareOfDriftKept(ms: number): number {
  return Math.exp(-ms / DRIFT_MS);
}

function costOf(square: number): number {
  return square < OUTLIER_FROM ** 2
    ? square / 2
    : OUTLIER_FROM * (Math.sqrt(square) - OUTLIER_FROM / 2);
}

/**
 * One step of a Kalman filter. A receiver's error changes slowly, so a track that keeps its offset
 * where two carriageways part tells which it took, even if it then lies nearer to the other.
 */
export function driftAfter(drift: Drift, kept: number, point: Projection<unknown>): Drift {
  const { normalEast, normalNorth, acrossM, distanceM } = point;
  const fresh = DRIFT_VARIANCE * (1 - kept ** 2);
  const eastVariance = kept ** 2 * drift.eastVariance + fresh;
  const northVariance = kept ** 2 * drift.northVariance + fresh;
  const covariance = kept ** 2 * drift.covariance;
  const east = eastVariance * normalEast + covariance * normalNorth;
  const north = covariance * normalEast + northVariance * normalNorth;
  const variance = east * normalEast + north * normalNorth + JITTER_VARIANCE;
  const surpriseM = acrossM - kept * (drift.eastM * normalEast + drift.northM * normalNorth);
  const beyondEnd = (distanceM ** 2 - acrossM ** 2) / (DRIFT_VARIANCE / 2);
  return {
    eastM: kept * drift.eastM + (east * surpriseM) / variance,
    northM: kept * drift.northM + (north * surpriseM) / variance,
    eastVariance: eastVariance - east ** 2 / variance,
    northVariance: northVariance - north ** 2 / variance,
    covariance: covariance - (east * north) / variance,
    cost:
      costOf(surpriseM ** 2 / variance + beyondEnd) +
      Math.max(0, distanceM - ALONGSIDE_FROM_M) ** 2 / ALONGSIDE_FROM_M +
      Math.log(variance / (fresh + JITTER_VARIANCE)) / 2,
  };
}
