import { MINUTE_MS } from '@road-inspect/domain';
import type { Fix, Run } from './matching/clean-track';

// A track is matched in fixed windows of the clock, each with a margin of the travel around it. The
// result then depends only on which fixes there are, and never on the order in which they came.

export const WINDOW_MS = 10 * MINUTE_MS;
export const MARGIN_MS = 1.5 * MINUTE_MS;
const DEGREE_STEPS = 1e6;

/** The start of each window whose matching reads a fix of this period. */
export function windowsReading(from: number, to: number = from): number[] {
  const starts: number[] = [];
  const first = Math.floor((from - MARGIN_MS) / WINDOW_MS) * WINDOW_MS;
  for (let start = first; start <= to + MARGIN_MS; start += WINDOW_MS) starts.push(start);
  return starts;
}

/** Each run as the steps between its fixes, in millionths of a degree and milliseconds. */
export function encodeRuns(runs: readonly Run[]): string {
  const numbersOf = (fix: Fix | undefined): number[] =>
    fix
      ? [Math.round(fix.lng * DEGREE_STEPS), Math.round(fix.lat * DEGREE_STEPS), fix.recordedAt]
      : [];
  return JSON.stringify(
    runs.map((run) =>
      run.flatMap((fix, index) => {
        const before = numbersOf(run[index - 1]);
        return numbersOf(fix).map((value, axis) => value - (before[axis] ?? 0));
      }),
    ),
  );
}

export function decodeRuns(text: string): Run[] {
  return (JSON.parse(text) as number[][]).map((steps) => {
    const run: Run = [];
    for (let at = 0, x = 0, y = 0, recordedAt = 0; at < steps.length;) {
      x += steps[at++] ?? 0;
      y += steps[at++] ?? 0;
      recordedAt += steps[at++] ?? 0;
      run.push({ lng: x / DEGREE_STEPS, lat: y / DEGREE_STEPS, recordedAt });
    }
    return run;
  });
}
