import {
  addDays,
  daysUntilDue,
  DUE_SOON_DAYS,
  isOpenOrderStatus,
  OPEN_ORDER_STATUSES,
  ORDER_SCOPES,
  ORDER_STATUSES,
  PRIORITIES,
  idSchema,
  type OrderFilter,
  type OrderScope,
  type OrderStatus,
  type Priority,
  type WorkOrder,
} from '@road-inspect/domain';
import { z } from 'zod';

export const DUE_CHOICES = ['overdue', 'today', 'week', 'dates'] as const;
export type DueChoice = (typeof DUE_CHOICES)[number];

/** Stands for an assignee's id, to list the orders that have none. */
export const NOBODY = 'nobody';

/** What the user has chosen above the list of orders. */
export interface ListChoices {
  scope: OrderScope;
  status: OrderStatus[];
  priority: Priority[];
  due: DueChoice | null;
  dueFrom: string | null;
  dueTo: string | null;
  assigneeId: string | null;
}

export const NO_ORDER_FILTERS: Omit<ListChoices, 'scope'> = {
  status: [],
  priority: [],
  due: null,
  dueFrom: null,
  dueTo: null,
  assigneeId: null,
};

export function countOrderFilters({ status, priority, due, assigneeId }: ListChoices): number {
  return [status.length > 0, priority.length > 0, due !== null, assigneeId !== null].filter(Boolean)
    .length;
}

export type OrderListParams = Partial<
  Record<'scope' | 'status' | 'priority' | 'due' | 'assigneeId', string>
>;

/** A link's parameters. What it does not recognize, it leaves out. */
export function choicesOfLink(params: OrderListParams, usualScope: OrderScope): ListChoices {
  const among = <Value extends string>(known: readonly Value[], text: string = ''): Value[] =>
    known.filter((value) => text.split(',').includes(value));
  return {
    ...NO_ORDER_FILTERS,
    scope: among(ORDER_SCOPES, params.scope)[0] ?? usualScope,
    status: among(ORDER_STATUSES, params.status),
    priority: among(PRIORITIES, params.priority),
    due: among(DUE_CHOICES, params.due)[0] ?? null,
    assigneeId: idSchema.or(z.literal(NOBODY)).safeParse(params.assigneeId).data ?? null,
  };
}

function dueRangeOf(
  { due, dueFrom, dueTo }: ListChoices,
  today: string,
): Pick<OrderFilter, 'dueFrom' | 'dueTo'> {
  if (due === 'overdue') return { dueTo: addDays(today, -1) };
  if (due === 'today') return { dueFrom: today, dueTo: today };
  if (due === 'week') return { dueFrom: today, dueTo: addDays(today, DUE_SOON_DAYS) };
  return due === 'dates' ? { dueFrom: dueFrom ?? undefined, dueTo: dueTo ?? undefined } : {};
}

export function filterOfChoices(choices: ListChoices, search: string, today: string): OrderFilter {
  const { scope, priority, due, assigneeId } = choices;
  // A finished order is neither overdue nor due, unless the user asks for it by status.
  const status =
    choices.status.length === 0 && due !== null && due !== 'dates'
      ? [...OPEN_ORDER_STATUSES]
      : choices.status;
  return {
    scope,
    q: search.trim() || undefined,
    status: status.length > 0 ? status : undefined,
    priority: priority.length > 0 ? priority : undefined,
    ...(assigneeId === NOBODY ? { unassigned: true } : { assigneeId: assigneeId ?? undefined }),
    ...dueRangeOf(choices, today),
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
