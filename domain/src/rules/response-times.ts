import type { Intervals } from '../contract/accounts';
import type { Defect } from '../contract/defect';
import { DAY_MS } from '../time';
import { isOpenDefect } from './defect-filter';

type Timed = Pick<Defect, 'status' | 'withdrawn' | 'severity' | 'firstSeenAt'>;

/** When a defect should be repaired by, counted from first seen. Null where its severity has no response time. */
export function responseDeadlineOf(
  { severity, firstSeenAt }: Timed,
  { responseDays }: Intervals,
): number | null {
  const days = responseDays[severity];
  return days === undefined ? null : Date.parse(firstSeenAt) + days * DAY_MS;
}

export function isPastResponse(defect: Timed, intervals: Intervals, now: number): boolean {
  return isOpenDefect(defect) && (responseDeadlineOf(defect, intervals) ?? Infinity) < now;
}
