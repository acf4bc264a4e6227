import { mortonOf } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { inWriteOrder } from '../../src/import/write-order';

const entriesDated = (dates: number[]) =>
  dates.map((date, row) => ({
    row,
    key: String(row),
    hasId: true,
    at: { lat: 40 + ((row * 7) % 11) / 100, lng: 22 + ((row * 5) % 13) / 100 },
    content: date,
  }));
const byPlace = (entries: ReturnType<typeof entriesDated>) =>
  entries.toSorted((a, b) => mortonOf(a.at) - mortonOf(b.at));
const dateOf = (date: number) => date;

test('a large file is written a period at a time, each in order of place', () => {
  const entries = entriesDated([9, 1, Infinity, 4, 7, 2, 8, 3, 6, 5, 11, 10]);
  const between = (from: number, to: number) =>
    byPlace(entries.filter(({ content }) => content >= from && content <= to));

  expect(inWriteOrder(entries, dateOf, 4)).toEqual([
    ...between(1, 4),
    ...between(5, 8),
    ...between(9, Infinity),
  ]);
});

test.each([0, Infinity])('rows that all have the date %d make one period', (date) => {
  const entries = entriesDated(Array<number>(12).fill(date));
  expect(inWriteOrder(entries, dateOf, 4)).toEqual(byPlace(entries));
});
