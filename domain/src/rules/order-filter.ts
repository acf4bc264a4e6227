import type { User } from '../contract/accounts';
import { idSchema } from '../contract/fields';
import type { WorkOrder } from '../contract/work-order';
import type { OrderFilter } from '../contract/work-orders';
import { foldForSearch } from '../text/fold';
import { admits } from './defect-filter';
import { needsAssignee } from './order-assignment';
import { compareOrders, daysClosedLate } from './order-schedule';

type Viewer = Pick<User, 'id' | 'teamId' | 'orgId'>;

export type OrderReference = { column: 'number'; value: number } | { column: 'id'; value: string };

/** The one order that a search may be naming, by its number (with or without #) or its id. */
export function orderReferenceIn(search: string = ''): OrderReference | null {
  const text = search.trim();
  const digits = /^#? ?(\d{1,9})$/.exec(text)?.[1];
  if (digits !== undefined) return { column: 'number', value: Number(digits) };
  const id = idSchema.safeParse(text);
  return id.success ? { column: 'id', value: id.data } : null;
}

/** Whose orders a filter lists. */
export function ownerOfOrders(
  filter: OrderFilter,
  viewer: Viewer,
): { column: 'defectId' | 'assetId' | 'jobId' | 'assigneeId' | 'teamId' | 'orgId'; value: string } {
  if (filter.defectId) return { column: 'defectId', value: filter.defectId };
  if (filter.assetId) return { column: 'assetId', value: filter.assetId };
  if (filter.jobId) return { column: 'jobId', value: filter.jobId };
  if (filter.assigneeId) return { column: 'assigneeId', value: filter.assigneeId };
  if (filter.teamId) return { column: 'teamId', value: filter.teamId };
  if (filter.scope === 'organization') return { column: 'orgId', value: viewer.orgId };
  return filter.scope === 'mine'
    ? { column: 'assigneeId', value: viewer.id }
    : { column: 'teamId', value: viewer.teamId };
}

function isNamedBy(reference: OrderReference | null, order: WorkOrder): boolean {
  return reference !== null && order[reference.column] === reference.value;
}

/** The test that the server applies in SQL, for orders that are already loaded. */
export function orderMatcher(filter: OrderFilter, viewer: Viewer): (order: WorkOrder) => boolean {
  const { dueFrom, dueTo } = filter;
  const reference = orderReferenceIn(filter.q);
  const owner = ownerOfOrders(filter, viewer);
  const fragment = foldForSearch(filter.q ?? '');
  return (order) =>
    isNamedBy(reference, order) ||
    (order[owner.column] === owner.value &&
      (!filter.unassigned || needsAssignee(order)) &&
      (!filter.teamId || order.teamId === filter.teamId) &&
      (!filter.notClosedOnTime || order.closedAt === null || daysClosedLate(order) > 0) &&
      admits(filter.status, order.status) &&
      admits(filter.priority, order.priority) &&
      (dueFrom === undefined || (order.dueDate !== null && order.dueDate >= dueFrom)) &&
      (dueTo === undefined || (order.dueDate !== null && order.dueDate <= dueTo)) &&
      (fragment === '' || foldForSearch(order.title).includes(fragment)));
}

/** The orders that the API lists for a filter, from among those already loaded. */
export function selectOrders(
  orders: readonly WorkOrder[],
  filter: OrderFilter,
  viewer: Viewer,
): WorkOrder[] {
  const reference = orderReferenceIn(filter.q);
  const named = orders.find((order) => isNamedBy(reference, order));
  return named ? [named] : orders.filter(orderMatcher(filter, viewer)).sort(compareOrders);
}
