import { OPEN_DEFECT_STATUSES, type Defect } from '../contract/defect';
import { distanceM } from '../geo/distance';

export const SAME_SPOT_RADIUS_M = 8;

type Seen = Pick<Defect, 'type' | 'severity' | 'lat' | 'lng'> & { seenAt: number };
type Known = Pick<Defect, 'id' | 'type' | 'aiType' | 'severity' | 'status' | 'lat' | 'lng'> & {
  lastSeenAt: number;
  resolvedAt: number | null;
};

export type Merge<Candidate> =
  { sightingOf: Candidate } | { sightingOf: null; failedRepairOf: string | null };

/** An imported defect may be resolved with no date of repair. */
function repairTime({ resolvedAt, lastSeenAt }: Known): number {
  return resolvedAt ?? lastSeenAt;
}

/** Whether a detection is a known defect seen again, or a new finding. */
export function mergeDetection<Candidate extends Known>(
  seen: Seen,
  candidates: readonly Candidate[],
): Merge<Candidate> {
  const nearestFirst = candidates
    .filter(({ type, aiType }) => type === seen.type || aiType === seen.type)
    .filter((defect) => distanceM(seen, defect) <= SAME_SPOT_RADIUS_M)
    .sort((a, b) => distanceM(seen, a) - distanceM(seen, b));
  const repairs = nearestFirst
    .filter(({ status }) => status === 'resolved')
    .sort((a, b) => repairTime(a) - repairTime(b));

  const sightingOf =
    nearestFirst.find(({ status }) => OPEN_DEFECT_STATUSES.includes(status)) ??
    nearestFirst.find(
      ({ status, severity }) => status === 'rejected' && seen.severity <= severity,
    ) ??
    // Footage from before a repair that is uploaded after it.
    repairs.find((defect) => seen.seenAt <= repairTime(defect));
  return sightingOf
    ? { sightingOf }
    : { sightingOf: null, failedRepairOf: repairs.at(-1)?.id ?? null };
}
