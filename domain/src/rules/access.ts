import type { Organization } from '../contract/accounts';
import { dateInZone, DAY_MS } from '../time';

const REMINDER_DAYS = 14;

export function hasAccessEnded(accessEndsAt: string | null, now: number): boolean {
  return accessEndsAt !== null && Date.parse(accessEndsAt) <= now;
}

/** Access ends at a midnight, so its last day is the one before that instant. */
export function lastDayOfAccess(accessEndsAt: string, timeZone: string): string {
  return dateInZone(Date.parse(accessEndsAt) - 1, timeZone);
}

/** Null until the reminder is due. `daysLeft` counts the organization's calendar days, and is 0 on the last. */
export function accessReminderOf(
  { accessEndsAt, timeZone }: Pick<Organization, 'accessEndsAt' | 'timeZone'>,
  now: number,
): { lastDay: string; daysLeft: number } | null {
  if (accessEndsAt === null || hasAccessEnded(accessEndsAt, now)) return null;
  const lastDay = lastDayOfAccess(accessEndsAt, timeZone);
  const daysLeft = (Date.parse(lastDay) - Date.parse(dateInZone(now, timeZone))) / DAY_MS;
  return daysLeft <= REMINDER_DAYS ? { lastDay, daysLeft } : null;
}
