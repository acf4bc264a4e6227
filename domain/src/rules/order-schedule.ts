import type { Defect } from '../contract/defect';
import type { InspectionResult } from '../contract/inspections';
import { PRIORITIES, type Priority, type WorkOrder } from '../contract/work-order';
import type { OrderFields } from '../contract/work-orders';
import { LIMITS } from '../limits';
import type { Terms } from '../terms';
import { addDays, DAY_MS } from '../time';
import { isOpenOrderStatus } from './order-states';

// `today` is always the date in the organization's time zone.

/** Today counts an order as due this many days ahead. */
export const DUE_SOON_DAYS = 7;

/** Negative once overdue. Null for a closed order and for one with no date. */
export function daysUntilDue(
  { status, dueDate }: Pick<WorkOrder, 'status' | 'dueDate'>,
  today: string,
): number | null {
  if (dueDate === null || !isOpenOrderStatus(status)) return null;
  return (Date.parse(dueDate) - Date.parse(today)) / DAY_MS;
}

export function isOverdue(order: Pick<WorkOrder, 'status' | 'dueDate'>, today: string): boolean {
  return (daysUntilDue(order, today) ?? 0) < 0;
}

/** By how many days a closed order missed its due date. 0 for any other. */
export function daysClosedLate({
  dueDate,
  closedOn,
}: Pick<WorkOrder, 'dueDate' | 'closedOn'>): number {
  if (!dueDate || !closedOn) return 0;
  return Math.max(0, (Date.parse(closedOn) - Date.parse(dueDate)) / DAY_MS);
}

// An order's rank is its place in every list: open ones by due date and then priority, undated ones
// after those, and last the closed ones, latest first. One stored number makes that an index range.
const UNDATED_RANK = 1e8;
export const FIRST_CLOSED_RANK = 1e9;
const LAST_RANK = 1e15;

/** Open orders due before this date rank below the result; all others at or above it. */
export function firstRankDueOn(date: string): number {
  return (Date.parse(date) / DAY_MS) * PRIORITIES.length;
}

export function rankOfOrder({
  dueDate,
  priority,
  closedAt,
}: Pick<WorkOrder, 'dueDate' | 'priority'> & { closedAt: string | number | null }): number {
  if (closedAt !== null) return LAST_RANK - new Date(closedAt).getTime();
  const calmness = PRIORITIES.length - 1 - PRIORITIES.indexOf(priority);
  return (dueDate === null ? UNDATED_RANK : firstRankDueOn(dueDate)) + calmness;
}

export function compareOrders(first: WorkOrder, second: WorkOrder): number {
  return rankOfOrder(first) - rankOfOrder(second) || first.number - second.number;
}

export const DAYS_TO_REPAIR: Record<Priority, number> = { urgent: 1, high: 7, medium: 14, low: 30 };

export function priorityForSeverity(severity: number): Priority {
  if (severity >= 5) return 'urgent';
  if (severity === 4) return 'high';
  return severity === 3 ? 'medium' : 'low';
}

/** An order with nothing but a title and a priority yet, due as that priority asks. */
export function proposeAtPriority(
  title: string,
  priority: Priority,
  today: string,
): OrderFields & { dueDate: string } {
  return {
    title: title.slice(0, LIMITS.titleLength),
    description: '',
    priority,
    dueDate: addDays(today, DAYS_TO_REPAIR[priority]),
    assigneeId: null,
  };
}

export const PRIORITY_BY_RESULT: Record<InspectionResult, Priority> = {
  fail: 'urgent',
  needs_repair: 'medium',
  pass: 'low',
};

export function proposeOrder(
  defect: Pick<Defect, 'type' | 'severity' | 'roadName'>,
  terms: Terms,
  today: string,
): OrderFields & { dueDate: string } {
  const job = terms.repairJob[defect.type];
  const title = defect.roadName ? `${job} · ${defect.roadName}` : job;
  return proposeAtPriority(title, priorityForSeverity(defect.severity), today);
}
