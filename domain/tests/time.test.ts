import { expect, test } from 'vitest';
import { dateInZone, startOfDateInZone, toTimestamp } from '../src';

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

test("a zone that the device does not know gives the device's own date", () => {
  const noon = new Date(2027, 7, 27, 12).getTime();
  expect(dateInZone(noon, 'Europe/Renamed')).toBe('2027-08-27');
});
