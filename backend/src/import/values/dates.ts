import {
  addDays,
  DAY_MS,
  foldForSearch,
  HOUR_MS,
  LANGUAGES,
  MINUTE_MS,
  SECOND_MS,
  startOfDateInZone,
} from '@road-inspect/domain';
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import type { Column } from '../columns';
import { quoted, refusal } from '../faults';
import type { SourceRow } from '../formats/source-table';
import type { DateOrder } from '../options';

dayjs.extend(utc);
dayjs.extend(timezone);

const TIME =
  /(?:[t\s,]\s*)(\d{1,2}):(\d{2})(?::(\d{2})(?:[.,](\d+))?)?\s*(?:([apπμ])\.?\s?[mμ]\.?)?\s*(z|utc|gmt)?(?:([+-])(\d{2}):?(\d{2})?)?$/;
const PACKED_TIME = /^(\d{8})t?(\d\d)(\d\d)(\d\d)(?!\d)/;
const YEAR_AFTER_TIME = / (\d\d:\d\d:\d\d(?: utc| gmt)?) (\d{4})$/;
const YEAR_FIRST = /^(\d{4})(?:[-/.](\d{1,2})[-/.](\d{1,2})|(\d{2})(\d{2}))$/;
const YEAR_LAST = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d{2})(?!\d)/;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);
const LONGEST_DATE = 60;
export const EARLIEST_DATE = Date.UTC(1950, 0);

const MONTH_NAMES: string[][] = Array.from({ length: 12 }, (_month, index) =>
  LANGUAGES.flatMap((language) =>
    // Greek and Ukrainian inflect a month's name after a day.
    [undefined, 'numeric' as const].map((day) => {
      const parts = new Intl.DateTimeFormat(language, {
        month: 'long',
        day,
        timeZone: 'UTC',
      }).formatToParts(Date.UTC(2000, index));
      return foldForSearch(parts.find(({ type }) => type === 'month')?.value ?? '');
    }),
  ),
);

function isoDate(year: string, month: string | number, day: string): string | undefined {
  const fullYear = year.length === 2 ? `${Number(year) < 70 ? 20 : 19}${year}` : year;
  const date = `${fullYear}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  // 31 April would otherwise roll over into May.
  return new Date(date).getUTCDate() === Number(day) ? date : undefined;
}

function dateWithMonthName(text: string): string | undefined {
  const months = (text.match(/\p{L}{3,}/gu) ?? [])
    .map((word) => MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word))))
    .filter((index) => index >= 0);
  // The last, since a weekday comes first and may look like a month ("mar", Tuesday).
  const month = months.at(-1);
  const [first, second, extra] = text.match(/\d+/g) ?? [];
  if (month === undefined || !first || !second || extra) return undefined;
  return first.length === 4 ? isoDate(first, month + 1, second) : isoDate(second, month + 1, first);
}

function calendarDate(text: string, order: DateOrder): string | undefined {
  const [, year, month, day, packedMonth = '', packedDay = ''] = YEAR_FIRST.exec(text) ?? [];
  if (year) return isoDate(year, month ?? packedMonth, day ?? packedDay);
  const [whole, first = '', second = '', lastYear = ''] = YEAR_LAST.exec(text) ?? [];
  if (whole !== text) return dateWithMonthName(text);
  return order === 'dmy' ? isoDate(lastYear, second, first) : isoDate(lastYear, first, second);
}

/** Whether dates such as 03/04/2026 have the day or the month first. One date over the 12th tells. */
export function findDateOrder(rows: SourceRow[], columns: Column[]): DateOrder {
  const evidence: Partial<Record<DateOrder | 'either', string>> = {};
  for (const row of rows) {
    for (const column of columns) {
      const cell = column.read(row);
      const [, first, second] = (YEAR_LAST.exec(cell) ?? []).map(Number);
      if (!first || !second || first === second || Math.min(first, second) > 12) continue;
      const order = first > 12 ? 'dmy' : second > 12 ? 'mdy' : 'either';
      evidence[order] ??= `${quoted(cell)} in row ${row.row}`;
    }
  }
  const { dmy, mdy, either } = evidence;
  const remedy = 'Give --date-order dmy (day first) or --date-order mdy (month first).';
  if (dmy && mdy)
    throw refusal(`${dmy} has the day first, but ${mdy} has the month first. ${remedy}`);
  if (either && !dmy && !mdy)
    throw refusal(`${either} could have the day or the month first. ${remedy}`);
  return mdy ? 'mdy' : 'dmy';
}

/** Reads dates in their usual spellings. A time with no offset is local to `timeZone`. */
export class DateReader {
  // A file has few distinct days, and parsing a day or placing it in a zone is slow.
  private readonly dates = new Map<string, string | undefined>();
  private readonly dayStarts = new Map<string, { start: number; clocksChange: boolean }>();

  constructor(
    private readonly order: DateOrder,
    private readonly timeZone: string,
  ) {}

  /** Epoch milliseconds. */
  read(cell: string): number | undefined {
    if (cell.length > LONGEST_DATE) return undefined;
    if (/^\d{12,13}$/.test(cell)) return Number(cell);
    if (/^\d{9,10}$/.test(cell)) return Number(cell) * SECOND_MS;
    if (/^\d{5}([.,]\d+)?$/.test(cell))
      return this.readSpreadsheetSerial(Number(cell.replace(',', '.')));

    const text = cell
      .toLowerCase()
      .replace(PACKED_TIME, '$1 $2:$3:$4')
      .replace(YEAR_AFTER_TIME, ' $2 $1');
    const time = TIME.exec(text);
    const date = this.dateOf(time ? text.slice(0, time.index) : text);
    if (!date || !time) return date ? this.local(date, 0) : undefined;

    const [
      ,
      hours,
      minutes,
      seconds = 0,
      fraction = 0,
      half,
      zone,
      sign,
      offsetHours = 0,
      offsetMinutes = 0,
    ] = time;
    if (Number(hours) > 23 || Number(minutes) > 59 || Number(seconds) > 60) return undefined;
    const hour = half ? (Number(hours) % 12) + ('pμ'.includes(half) ? 12 : 0) : Number(hours);
    const sinceMidnight =
      hour * HOUR_MS +
      Number(minutes) * MINUTE_MS +
      Math.round(Number(`${seconds}.${fraction}`) * SECOND_MS);
    if (!zone && !sign) return this.local(date, sinceMidnight);
    const offset = Number(offsetHours) * HOUR_MS + Number(offsetMinutes) * MINUTE_MS;
    return Date.parse(date) + sinceMidnight - (sign === '-' ? -offset : offset);
  }

  private readSpreadsheetSerial(days: number): number {
    const date = new Date(SPREADSHEET_EPOCH_MS + Math.floor(days) * DAY_MS)
      .toISOString()
      .slice(0, 10);
    return this.local(date, Math.round(((days % 1) * DAY_MS) / SECOND_MS) * SECOND_MS);
  }

  private dateOf(text: string): string | undefined {
    if (!this.dates.has(text))
      this.dates.set(text, calendarDate(foldForSearch(text).replace(/,$/, ''), this.order));
    return this.dates.get(text);
  }

  private local(date: string, sinceMidnight: number): number {
    let day = this.dayStarts.get(date);
    if (!day) {
      const start = startOfDateInZone(date, this.timeZone);
      day = {
        start,
        clocksChange: startOfDateInZone(addDays(date, 1), this.timeZone) - start !== DAY_MS,
      };
      this.dayStarts.set(date, day);
    }
    if (!day.clocksChange || sinceMidnight === 0) return day.start + sinceMidnight;
    const wallClock = new Date(Date.parse(date) + sinceMidnight).toISOString().slice(0, -1);
    return dayjs.tz(wallClock, this.timeZone).valueOf();
  }
}
