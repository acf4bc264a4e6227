import {
  addDays,
  daysUntilDue,
  DUE_SOON_DAYS,
  idSchema,
  isOpenOrderStatus,
  OPEN_ORDER_STATUSES,
  orderFilterSchema,
  type OrderFilter,
  type WorkOrder,
} from '@road-inspect/domain';
import { z } from 'zod';

export const DUE_CHOICES = ['overdue', 'today', 'week', 'dates'] as const;

/** Stands for an assignee's id, to list the orders that have none. */
export const NOBODY = 'nobody';

/** What the user has chosen above the list of orders. */
export const orderListFilterSchema = orderFilterSchema
  .omit({ unassigned: true, notClosedOnTime: true, defectId: true })
  .extend({
    due: z.enum(DUE_CHOICES).optional(),
    view: z.enum(['list', 'map']).optional(),
    sort: z.enum(['due', 'nearest']).optional(),
    assigneeId: idSchema.or(z.literal(NOBODY)).optional(),
  });
export type OrderListFilter = z.infer<typeof orderListFilterSchema>;

/** The API's filter for the user's choices. */
export function toOrderFilter(
  { due, dueFrom, dueTo, assigneeId, view, sort, ...filter }: OrderListFilter,
  today: string,
): OrderFilter {
  const dueRanges = {
    overdue: { dueTo: addDays(today, -1), notClosedOnTime: true },
    today: { dueFrom: today, dueTo: today },
    week: { dueFrom: today, dueTo: addDays(today, DUE_SOON_DAYS) },
    dates: { dueFrom, dueTo },
  };
  return {
    // A finished order is neither overdue nor due, unless the user asks for it by status.
    ...(due && due !== 'dates' && { status: [...OPEN_ORDER_STATUSES] }),
    // Nor is it anywhere to go.
    ...((view === 'map' || sort === 'nearest') && { status: [...OPEN_ORDER_STATUSES] }),
    ...filter,
    ...(assigneeId === NOBODY ? { unassigned: true } : { assigneeId }),
    ...(due && dueRanges[due]),
  };
}

export type OrderGroup = 'overdue' | 'today' | 'week' | 'later' | 'closed';

/** The heading that an order is listed under. The list's order keeps each group together. */
export function groupOfOrder(order: WorkOrder, today: string): OrderGroup {
  if (!isOpenOrderStatus(order.status)) return 'closed';
  const days = daysUntilDue(order, today) ?? Infinity;
  if (days < 0) return 'overdue';
  if (days === 0) return 'today';
  return days <= DUE_SOON_DAYS ? 'week' : 'later';
}

/** A job is one card, which stands where the first of its orders would. */
export function oneOrderPerJob(orders: readonly WorkOrder[]): WorkOrder[] {
  const seen = new Set<string>();
  return orders.filter(({ job }) => !job || (!seen.has(job.id) && seen.add(job.id)));
}
