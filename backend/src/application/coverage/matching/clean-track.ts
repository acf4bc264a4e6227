import { distanceM, LONGEST_FIX_GAP_MS, SECOND_MS, type LatLng } from '@road-inspect/domain';

export const FASTEST_M_PER_S = 55;
const GPS_ERROR_M = 30;
/** Fixes closer together than this show the receiver's error more than the way. */
const SHORTEST_STEP_M = 10;
/** To stay within the GPS error for this long is to stand still. Even a walker gets further. */
const SHORTEST_STOP_MS = 60 * SECOND_MS;
const SHORTEST_RUN_M = 40;

export interface Fix extends LatLng {
  recordedAt: number;
}

/** Unbroken travel: fixes in order of time, with no gap or jump between them. */
export type Run = Fix[];

function speedBetween(from: Fix | undefined, to: Fix | undefined): number {
  if (!from || !to) return 0;
  return (distanceM(from, to) * SECOND_MS) / (to.recordedAt - from.recordedAt);
}

/** A lone fix far to one side, reached and left much faster than the travel around it. */
function isSpike(fix: Fix, index: number, fixes: Fix[]): boolean {
  const [before, after] = [fixes[index - 1], fixes[index + 1]];
  if (!before || !after) return false;
  const awayM = Math.min(distanceM(before, fix), distanceM(fix, after));
  if (awayM < GPS_ERROR_M || awayM < distanceM(before, after)) return false;
  const usual = Math.max(
    speedBetween(fixes[index - 2], before),
    speedBetween(after, fixes[index + 2]),
  );
  return Math.min(speedBetween(before, fix), speedBetween(fix, after)) > 2 * usual;
}

function isBreak(from: Fix, to: Fix): boolean {
  const ms = to.recordedAt - from.recordedAt;
  return (
    ms > LONGEST_FIX_GAP_MS ||
    distanceM(from, to) > GPS_ERROR_M + (FASTEST_M_PER_S * ms) / SECOND_MS
  );
}

/** Puts each stop's fixes at their mean, where thinning leaves one of them. */
function settleStops(run: Run): void {
  for (let start = 0; start < run.length; start++) {
    const { lat, lng, recordedAt } = run[start] as Fix;
    const mean = { lat, lng };
    let end = start + 1;
    for (let fix = run[end]; fix && distanceM(mean, fix) < GPS_ERROR_M; fix = run[++end]) {
      mean.lat += (fix.lat - mean.lat) / (end - start + 1);
      mean.lng += (fix.lng - mean.lng) / (end - start + 1);
    }
    if ((run[end - 1] as Fix).recordedAt - recordedAt < SHORTEST_STOP_MS) continue;
    for (; start < end; start++)
      run[start] = { ...mean, recordedAt: (run[start] as Fix).recordedAt };
    start--;
  }
}

function thinned(run: Run): Run {
  const kept: Run = [];
  for (const [index, fix] of run.entries()) {
    const last = kept.at(-1);
    const isEnd = index === run.length - 1;
    if (!last || distanceM(last, fix) >= (isEnd ? 1 : SHORTEST_STEP_M)) kept.push(fix);
  }
  return kept;
}

/**
 * The travel in a track, whatever the order of its fixes: no repeats, spikes, stops, jumps or gaps.
 * Its size follows the distance covered, however often the receiver reported.
 */
export function cleanTrack(fixes: readonly Fix[]): Run[] {
  const inOrder = [...fixes]
    .sort((one, other) => one.recordedAt - other.recordedAt)
    .filter((fix, index, all) => fix.recordedAt !== all[index - 1]?.recordedAt)
    .filter((fix, index, all) => !isSpike(fix, index, all));
  const runs: Run[] = [];
  for (const [index, fix] of inOrder.entries()) {
    const previous = inOrder[index - 1];
    if (!previous || isBreak(previous, fix)) runs.push([]);
    runs.at(-1)?.push(fix);
  }
  runs.forEach(settleStops);
  return runs.map(thinned).filter(goesSomewhere);
}

export function goesSomewhere(run: Run): boolean {
  return run.some((fix) => distanceM(run[0] ?? fix, fix) >= SHORTEST_RUN_M);
}
