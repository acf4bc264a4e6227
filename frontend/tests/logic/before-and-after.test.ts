import { HOUR_MS, toTimestamp, type OrderStatus, type Photo } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { beforeAndAfter, type PhotoStep } from '@/src/application/work-orders/before-and-after';

type Told = [hour: number, status: OrderStatus, photo?: string, late?: Partial<PhotoStep>];

const lateStart = { overtakenBy: 'closing', intendedStatus: 'in_progress' } as const;

// prettier-ignore
test.each<[string, Told[], string[]]>([
  ['a second repair, and not the first', [[1, 'done', 'first'], [2, 'open', 'sunk'], [3, 'done', 'second'], [30, 'done', 'next day']], ['second', 'next day']],
  ['no late "Start work"', [[5, 'done'], [1, 'done', 'start', lateStart], [6, 'done', 'second start', lateStart]], []],
  ['no late note from before the repair', [[5, 'done', 'patch'], [1, 'done', 'hole', { overtakenBy: 'closing' }]], ['patch']],
  ['a photo noted just before a Done that has none', [[1, 'in_progress', 'start'], [2, 'in_progress', 'cut'], [3, 'in_progress', 'patch'], [3, 'done']], ['patch', 'cut']],
  ['no photo noted days before, or at the start', [[1, 'in_progress', 'start'], [2, 'in_progress', 'cut'], [50, 'done']], []],
  ['a Done that a hold kept back', [[1, 'on_hold'], [2, 'on_hold', 'patch', { overtakenBy: 'hold', intendedStatus: 'done' }], [3, 'done']], ['patch']],
  ['no late Done of the failed repair', [[1, 'done'], [3, 'open'], [2, 'open', 'first', { overtakenBy: 'reopening', intendedStatus: 'done' }], [4, 'done', 'second']], ['second']],
])('"after" shows %s', (_name, told, after) => {
  const timeline = told.map(([hour, status, key, late], index) => ({
    previousStatus: told[index - 1]?.[1] ?? 'open',
    status,
    createdAt: toTimestamp(hour * HOUR_MS),
    photos: key ? [{ key } as Photo] : [],
    ...late,
  }));
  expect(beforeAndAfter({ defect: null }, timeline).after.map(({ key }) => key)).toEqual(after);
});
