import type { Defect, WithdrawReason } from '../contract/defect';
import { distanceM } from '../geo/distance';
import { isOpenDefect } from './defect-filter';

export const SAME_SPOT_RADIUS_M = 8;

type Seen = Pick<Defect, 'type' | 'severity' | 'lat' | 'lng'> & { seenAt: number };
type Closable = Pick<Defect, 'status'> & {
  withdrawn: WithdrawReason | null;
  firstSeenAt: number;
  lastSeenAt: number;
  resolvedAt: number | null;
  withdrawnAt: number | null;
};
type Known = Closable & Pick<Defect, 'id' | 'type' | 'aiType' | 'severity' | 'lat' | 'lng'>;

export type Merge<Candidate> =
  { sightingOf: Candidate } | { sightingOf: null; failedRepairOf: string | null };

/**
 * When a defect was repaired, found gone or found never to have been there, and infinity if it was not.
 * What is seen on its spot after that is another defect. An imported repair may have no date.
 */
export function endOf(defect: Closable): number {
  const { status, withdrawn, firstSeenAt, lastSeenAt, resolvedAt, withdrawnAt } = defect;
  if (status === 'resolved') return Math.max(firstSeenAt, resolvedAt ?? lastSeenAt);
  const hasEnded = withdrawn === 'gone' || withdrawn === 'mistake';
  return hasEnded ? Math.max(firstSeenAt, withdrawnAt ?? lastSeenAt) : Infinity;
}

/** Whether a sighting is of a known defect, or a new finding. It goes by when each thing happened. */
export function mergeDetection<Candidate extends Known>(
  seen: Seen,
  candidates: readonly Candidate[],
): Merge<Candidate> {
  const nearestFirst = candidates
    .filter(({ type, aiType }) => type === seen.type || aiType === seen.type)
    .filter((defect) => distanceM(seen, defect) <= SAME_SPOT_RADIUS_M)
    .sort((a, b) => distanceM(seen, a) - distanceM(seen, b));
  const ended = nearestFirst
    .filter((defect) => endOf(defect) < Infinity)
    .sort((a, b) => endOf(a) - endOf(b));
  // Footage from before a repair that is uploaded after it.
  const thenOpen = ended.find((defect) => seen.seenAt <= endOf(defect));
  const knownThen = nearestFirst.filter(
    ({ firstSeenAt }) => !thenOpen || firstSeenAt <= endOf(thenOpen),
  );
  const sightingOf =
    knownThen.find((defect) => isOpenDefect(defect) || defect === thenOpen) ??
    knownThen.find(({ status, severity }) => status === 'rejected' && seen.severity <= severity);
  if (sightingOf) return { sightingOf };
  const repair = ended.filter(({ status }) => status === 'resolved').at(-1);
  return { sightingOf: null, failedRepairOf: repair?.id ?? null };
}
