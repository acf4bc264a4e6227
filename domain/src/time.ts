export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toTimestamp(epochMs: number): string;
export function toTimestamp(epochMs: number | null): string | null;
export function toTimestamp(epochMs: number | null): string | null {
  return epochMs === null ? null : new Date(epochMs).toISOString();
}

// Building a formatter costs far more than using one.
const dayFormatters = new Map<string, Intl.DateTimeFormat>();

/** Older phones know these zones only by their former names, which every system still accepts. */
const FORMER_ZONE_NAMES: Record<string, string> = {
  'Europe/Kyiv': 'Europe/Kiev',
  'America/Nuuk': 'America/Godthab',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

/** Throws a RangeError for a zone that this system does not know. */
export function dateFormatInZone(
  locale: string,
  timeZone: string,
  parts: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(locale, {
    ...parts,
    timeZone: FORMER_ZONE_NAMES[timeZone] ?? timeZone,
  });
}

/** The calendar date (YYYY-MM-DD) that an instant falls on in a time zone. */
export function dateInZone(epochMs: number, timeZone: string): string {
  const formatter =
    dayFormatters.get(timeZone) ??
    dateFormatInZone('en-US', timeZone, { year: 'numeric', month: '2-digit', day: '2-digit' });
  dayFormatters.set(timeZone, formatter);
  const [month = '', day = '', year = ''] = formatter.format(epochMs).split('/');
  return `${year.padStart(4, '0')}-${month}-${day}`;
}

export function addDays(date: string, days: number): string {
  return toTimestamp(Date.parse(date) + days * DAY_MS).slice(0, 10);
}

/**
 * The first instant of a calendar date in a time zone. Found by bisection, since midnight does not
 * exist on some days that clocks change.
 */
export function startOfDateInZone(date: string, timeZone: string): number {
  let before = (Date.parse(date) - DAY_MS) / MINUTE_MS;
  let within = (Date.parse(date) + DAY_MS) / MINUTE_MS;
  while (within - before > 1) {
    const middle = Math.floor((before + within) / 2);
    if (dateInZone(middle * MINUTE_MS, timeZone) < date) before = middle;
    else within = middle;
  }
  return within * MINUTE_MS;
}
