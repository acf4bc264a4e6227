import { addDays, type Report } from '@road-inspect/domain';

export const QUICK_PERIODS = ['week', 'month', 'lastMonth', 'year'] as const;
export type QuickPeriod = (typeof QUICK_PERIODS)[number];
export type Period = Pick<Report, 'periodFrom' | 'periodTo'>;

const firstOfMonth = (date: string): string => `${date.slice(0, 7)}-01`;

/** `today` is the date in the organization's time zone. */
export function periodOf(choice: QuickPeriod, today: string): Period {
  if (choice === 'lastMonth') {
    const periodTo = addDays(firstOfMonth(today), -1);
    return { periodFrom: firstOfMonth(periodTo), periodTo };
  }
  const days = { week: 7, month: 30, year: 365 }[choice];
  return { periodFrom: addDays(today, 1 - days), periodTo: today };
}
