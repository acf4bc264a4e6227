import { expect, test } from 'vitest';
import { periodOf } from '@/src/application/reports/report-periods';

test.each([
  ['week', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['month', '2027-03-01', '2027-01-31', '2027-03-01'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-01', '2026-12-01', '2026-12-31'],
  ['year', '2026-12-31', '2026-01-01', '2026-12-31'],
] as const)('%s, chosen on %s, runs from %s to %s', (choice, today, periodFrom, periodTo) => {
  expect(periodOf(choice, today)).toEqual({ periodFrom, periodTo });
});
