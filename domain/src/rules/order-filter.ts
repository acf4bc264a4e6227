import type { User } from '../contract/accounts';
import { idSchema } from '../contract/fields';
import type { WorkOrder } from '../contract/work-order';
import type { OrderFilter } from '../contract/work-orders';
import { foldForSearch } from '../text/fold';
import { admits } from './defect-filter';
import { compareOrders } from './order-schedule';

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
): { column: 'defectId' | 'assigneeId' | 'teamId' | 'orgId'; value: string } {
  if (filter.defectId) return { column: 'defectId', value: filter.defectId };
  if (filter.assigneeId) return { column: 'assigneeId', value: filter.assigneeId };
  if (filter.scope === 'organization') return { column: 'orgId', value: viewer.orgId };
  return filter.scope === 'mine'
    ? { column: 'assigneeId', value: viewer.id }
    : { column: 'teamId', value: viewer.teamId };
}

/** The orders that the API lists for a filter, from among those at hand. */
export function selectOrders(
  orders: readonly WorkOrder[],
  filter: OrderFilter,
  viewer: Viewer,
): WorkOrder[] {
  const reference = orderReferenceIn(filter.q);
  const named = reference && orders.find((order) => order[reference.column] === reference.value);
  if (named) return [named];

  const { dueFrom, dueTo } = filter;
  const owner = ownerOfOrders(filter, viewer);
  const fragment = foldForSearch(filter.q ?? '');
  return orders
    .filter(
      ({ dueDate, ...order }) =>
        order[owner.column] === owner.value &&
        (!filter.unassigned || order.assigneeId === null) &&
        admits(filter.status, order.status) &&
        admits(filter.priority, order.priority) &&
        (dueFrom === undefined || (dueDate !== null && dueDate >= dueFrom)) &&
        (dueTo === undefined || (dueDate !== null && dueDate <= dueTo)) &&
        (fragment === '' || foldForSearch(order.title).includes(fragment)),
    )
    .sort(compareOrders);
}
