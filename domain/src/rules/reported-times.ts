import { MINUTE_MS } from '../time';

/** A clock that was never set, or has lost its battery, reports 1970 or the year 1. */
const EARLIEST_REAL_TIME = Date.UTC(2000, 0);

/** When a person's work was done. A wrong clock must not lose it, nor put it at either end of every list. */
export function captureTimeOf(capturedAt: string | undefined, now: number): number {
  const claimed = capturedAt ? Date.parse(capturedAt) : now;
  return claimed < EARLIEST_REAL_TIME ? now : Math.min(now, claimed);
}

/** How far each time that a machine reports may lie ahead of the server's clock. */
const TOLERANCES_MS = { recordedAt: MINUTE_MS, seenAt: 10 * MINUTE_MS, scannedAt: 10 * MINUTE_MS };

/** Why a machine's time is not accepted. One in the future would hide every report until then. */
export function clockFault(
  field: keyof typeof TOLERANCES_MS,
  time: number,
  now: number,
): string | null {
  if (time < EARLIEST_REAL_TIME) return `${field}: lies before 2000; check the sender's clock`;
  return time > now + TOLERANCES_MS[field]
    ? `${field}: lies in the future; check the sender's clock`
    : null;
}
