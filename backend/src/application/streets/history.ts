import {
  dateInZone,
  HOUR_MS,
  MINUTE_MS,
  startOfDateInZone,
  type StreetDetail,
} from '@road-inspect/domain';
import type { Queries } from '../../adapters/database/database';

const MONTHS = 12;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
/** No time zone is further from UTC. */
const WIDEST_OFFSET_MS = 14 * HOUR_MS;

/**
 * The period that a time is counted in, as the number of its first quarter of an hour. Most of a month is
 * one period. Around its ends each quarter of an hour is its own, so the counts suit any time zone.
 */
export function periodOf(at: number): number {
  const date = new Date(at);
  const startOf = (months: number): number =>
    Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + months);
  const [from, until] = [startOf(0) + WIDEST_OFFSET_MS, startOf(1) - WIDEST_OFFSET_MS];
  return Math.floor((at >= from && at < until ? from : at) / QUARTER_HOUR_MS);
}

/** This month and the eleven before it, each with its first period. */
export function pastYear(now: number, timeZone: string): { month: string; from: number }[] {
  const [year = 0, month = 0] = dateInZone(now, timeZone).split('-').map(Number);
  return Array.from({ length: MONTHS }, (_, index) => {
    const first = new Date(Date.UTC(year, month - MONTHS + index)).toISOString().slice(0, 10);
    return { month: first.slice(0, 7), from: periodOf(startOfDateInZone(first, timeZone)) };
  });
}

export async function readMonths(
  db: Queries,
  orgId: string,
  streetId: string,
  year: ReturnType<typeof pastYear>,
): Promise<StreetDetail['months']> {
  const rows = await db
    .selectFrom('streetHistory')
    .select(['period', 'found', 'repaired'])
    .where('orgId', '=', orgId)
    .where('streetId', '=', streetId)
    .where('period', '>=', year[0]?.from ?? 0)
    .execute();
  const months = year.map(({ month }) => ({ month, found: 0, repaired: 0 }));
  for (const { period, found, repaired } of rows) {
    const month = months[year.findLastIndex(({ from }) => from <= period)];
    if (!month) continue;
    month.found += found;
    month.repaired += repaired;
  }
  return months;
}
