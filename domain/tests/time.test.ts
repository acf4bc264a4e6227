import { expect, onTestFinished, test, vi } from 'vitest';
import { dateInZone, startOfDateInZone, toTimestamp } from '../src';
import { dateFormatInZone } from '../src/time';

test('an instant falls on the date of its time zone', () => {
  expect(dateInZone(Date.parse('2027-08-26T21:15:00Z'), 'Europe/Athens')).toBe('2027-08-27');
  expect(dateInZone(Date.parse('2027-08-28T06:45:00Z'), 'America/Los_Angeles')).toBe('2027-08-27');
});

test('a date starts at its first instant, even when clocks skip midnight', () => {
  expect(toTimestamp(startOfDateInZone('2027-08-27', 'Europe/Athens'))).toBe(
    '2027-08-26T21:00:00.000Z',
  );
  expect(toTimestamp(startOfDateInZone('2018-11-04', 'America/Sao_Paulo'))).toBe(
    '2018-11-04T03:00:00.000Z',
  );
});

test("an unknown zone is an error, and never the device's own", () => {
  expect(() => dateInZone(0, 'Europe/Atlantis')).toThrow(/Europe\/Atlantis/);
});

test('a renamed zone is asked for by the name that old phones know too', () => {
  const format = vi.spyOn(Intl, 'DateTimeFormat');
  onTestFinished(() => format.mockRestore());
  dateFormatInZone('en', 'Europe/Kyiv', {});
  expect(format).toHaveBeenCalledWith('en', { timeZone: 'Europe/Kiev' });
});
