import { mortonOf } from '@road-inspect/domain';
import type { Entry } from './entries';

/** The index pages of this many dates fit in either engine's cache. */
const ROWS_PER_PERIOD = 350_000;

/**
 * Neighbours share index pages and rollup squares, so rows go in order of place. That scatters them
 * over the indexes by date, so a large file is first cut into periods, each with its own stretch of those.
 */
export function inWriteOrder<Content>(
  entries: readonly Entry<Content>[],
  dateOf: (content: Content) => number,
  rowsPerPeriod = ROWS_PER_PERIOD,
): Entry<Content>[] {
  const dates = Float64Array.from(entries, ({ content }) => dateOf(content));
  const sorted = dates.toSorted();
  const count = Math.ceil(entries.length / rowsPerPeriod);
  const periodStarts = Array.from(
    { length: count },
    (_start, period) => sorted[Math.floor((period * entries.length) / count)] ?? 0,
  );
  const periods = dates.map((date) => periodStarts.findLastIndex((start) => start <= date));
  const places = Float64Array.from(entries, ({ at }) => mortonOf(at));
  const compare = (keys: Float64Array, a: number, b: number): number =>
    (keys[a] ?? 0) - (keys[b] ?? 0);
  return [...entries.keys()]
    .sort((a, b) => compare(periods, a, b) || compare(places, a, b))
    .flatMap((index) => entries[index] ?? []);
}
