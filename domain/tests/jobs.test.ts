import { expect, test } from 'vitest';
import { ordersMovedTo, progressOfJob, type OrderStatus } from '../src';

const ordersThatAre = (...statuses: OrderStatus[]) => statuses.map((status) => ({ status }));

test.each<[OrderStatus[], OrderStatus, number, number]>([
  [['open', 'on_hold'], 'open', 0, 2],
  [['open', 'done'], 'in_progress', 1, 2],
  [['on_hold', 'done'], 'on_hold', 1, 2],
  [['done', 'cancelled'], 'done', 1, 1],
  [['cancelled'], 'cancelled', 0, 0],
])('a job of %j is %s, with %i of %i done', (statuses, status, done, total) => {
  expect(progressOfJob(ordersThatAre(...statuses))).toEqual({ status, done, total });
});

test('a step for a whole job leaves holds and closed orders alone', () => {
  const orders = ordersThatAre('open', 'in_progress', 'on_hold', 'done', 'cancelled');
  const moved = (status: OrderStatus, arePicked = false) =>
    ordersMovedTo(status, orders, { arePicked }).map((order) => order.status);
  expect(moved('in_progress')).toEqual(['open']);
  expect(moved('done')).toEqual(['open', 'in_progress']);
  expect(moved('done', true)).toEqual(['open', 'in_progress', 'on_hold']);
  expect(moved('cancelled')).toEqual(['open', 'in_progress', 'on_hold']);
  expect(moved('open')).toEqual(['done', 'cancelled']);
});
