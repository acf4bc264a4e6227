import { describe, expect, test } from 'vitest';
import { dateInZone, daysUntilDue, isOverdue, proposeOrder, statusesOpenTo, TERMS } from '../src';

describe('a proposed order', () => {
  const pothole = { type: 'pothole', severity: 5, roadName: 'Οδός Ερμού' } as const;

  test.each([
    [5, 'urgent', '2027-12-31'],
    [4, 'high', '2028-01-06'],
    [3, 'medium', '2028-01-13'],
    [2, 'low', '2028-01-29'],
    [1, 'low', '2028-01-29'],
  ])('for severity %i is %s', (severity, priority, dueDate) => {
    expect(proposeOrder({ ...pothole, severity }, TERMS.en, '2027-12-30')).toMatchObject({
      priority,
      dueDate,
    });
  });

  test('is titled in the language of its author, within the limit, with or without a road', () => {
    const titleOf = (roadName: string | null) =>
      proposeOrder({ ...pothole, roadName }, TERMS.el, '2027-01-01').title;
    expect(titleOf('Οδός Ερμού')).toBe('Επισκευή λακκούβας · Οδός Ερμού');
    expect(titleOf(null)).toBe('Επισκευή λακκούβας');
    expect(titleOf('x'.repeat(300))).toHaveLength(200);
  });
});

test.each([
  ['Europe/Athens', '2027-08-27T00:15:00+03:00'],
  ['America/Los_Angeles', '2027-08-27T23:45:00-07:00'],
])('C6: in %s at %s, an order due on 27 August is due today', (timeZone, instant) => {
  const today = dateInZone(Date.parse(instant), timeZone);
  expect(daysUntilDue({ status: 'open', dueDate: '2027-08-27' }, today)).toBe(0);
  expect(isOverdue({ status: 'open', dueDate: '2027-08-27' }, today)).toBe(false);
  expect(isOverdue({ status: 'on_hold', dueDate: '2027-08-26' }, today)).toBe(true);
  expect(isOverdue({ status: 'done', dueDate: '2027-08-26' }, today)).toBe(false);
});

test('only the moves that are valid now are offered', () => {
  const order = { status: 'done', teamId: 'north' } as const;
  expect(statusesOpenTo({ role: 'inspector', teamId: 'north' }, order)).toEqual(['done']);
  expect(statusesOpenTo({ role: 'inspector', teamId: 'south' }, order)).toEqual([]);
  expect(
    statusesOpenTo({ role: 'engineer', teamId: 'south' }, { ...order, status: 'open' }),
  ).toEqual(['cancelled']);
});
