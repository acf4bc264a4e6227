import type { JobStep } from '../contract/jobs';
import { ORDER_STATUSES, type Milestone, type OrderStatus } from '../contract/work-order';
import { isOpenOrderStatus } from './order-states';

export function countOrdersByStatus(
  orders: readonly { status: OrderStatus }[],
): Record<OrderStatus, number> {
  const counts = ORDER_STATUSES.map((status) => [
    status,
    orders.filter((order) => order.status === status).length,
  ]);
  return Object.fromEntries(counts) as Record<OrderStatus, number>;
}

export interface JobProgress {
  status: OrderStatus;
  done: number;
  /** Cancelled orders are no part of the work. */
  total: number;
}

export function progressOfJob(orders: readonly { status: OrderStatus }[]): JobProgress {
  const { open, in_progress: started, on_hold: held, done } = countOrdersByStatus(orders);
  const total = open + started + held + done;
  const status = (): OrderStatus => {
    if (total === done) return done > 0 ? 'done' : 'cancelled';
    if (open + started === 0) return 'on_hold';
    return started + done > 0 ? 'in_progress' : 'open';
  };
  return { status: status(), done, total };
}

/**
 * The orders that a step to `status` moves. A hold has its reason, so only someone who picks that
 * order by hand starts or finishes it.
 */
export function ordersMovedTo<Order extends { status: OrderStatus }>(
  status: OrderStatus,
  orders: readonly Order[],
  { arePicked }: { arePicked: boolean },
): Order[] {
  if (status === 'open') return orders.filter((order) => !isOpenOrderStatus(order.status));
  const liftsHolds = arePicked || status === 'cancelled';
  return orders.filter(
    (order) =>
      isOpenOrderStatus(order.status) &&
      order.status !== status &&
      (liftsHolds || order.status !== 'on_hold'),
  );
}

/** Joins the milestones that one action gave to several orders. They come oldest first. */
export function stepsOfJob(milestones: readonly (Milestone & { number: number })[]): JobStep[] {
  const steps = new Map<string, JobStep>();
  for (const { number, ...milestone } of milestones) {
    const { authorId, createdAt, note, status, previousStatus, overtakenBy, edits } = milestone;
    const change =
      edits.length > 0
        ? edits.map(({ field, to }) => [field, to])
        : status !== previousStatus && status;
    const key = JSON.stringify([authorId, createdAt, note, overtakenBy, change]);
    const step = steps.get(key) ?? { ...milestone, orderNumbers: [] };
    step.orderNumbers.push(number);
    // What a field was before is told only where all the orders agree.
    step.edits = step.edits.map((edit, index) =>
      edit.from === edits[index]?.from ? edit : { ...edit, from: null },
    );
    steps.set(key, step);
  }
  return [...steps.values()];
}
