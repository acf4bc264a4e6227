import { DAY_MS } from '../time';

const REMINDER_DAYS = 14;

export function hasAccessEnded(accessEndsAt: string | null, now: number): boolean {
  return accessEndsAt !== null && Date.parse(accessEndsAt) <= now;
}

/** Days of access left, rounded up, once the reminder is due; otherwise null. */
export function accessReminderDays(accessEndsAt: string | null, now: number): number | null {
  if (accessEndsAt === null || hasAccessEnded(accessEndsAt, now)) return null;
  const days = Math.ceil((Date.parse(accessEndsAt) - now) / DAY_MS);
  return days <= REMINDER_DAYS ? days : null;
}
