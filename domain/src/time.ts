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

function dayFormatterFor(timeZone: string): Intl.DateTimeFormat {
  const parts = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  try {
    return new Intl.DateTimeFormat('en-US', { ...parts, timeZone });
  } catch {
    // An older phone does not know a renamed zone, such as Europe/Kyiv, but is most likely in it.
    return new Intl.DateTimeFormat('en-US', parts);
  }
}

/** The calendar date (YYYY-MM-DD) that an instant falls on in a time zone. */
export function dateInZone(epochMs: number, timeZone: string): string {
  const formatter = dayFormatters.get(timeZone) ?? dayFormatterFor(timeZone);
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
