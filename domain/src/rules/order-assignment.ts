import type { OrderStatus, WorkOrder } from '../contract/work-order';
import { isOpenOrderStatus } from './order-states';
import type { Role } from './permissions';

interface Standing {
  teamId: string;
  isSuspended: boolean;
}

/** An order goes only to an active member of its own team. */
export function canTakeOrders(person: Standing | undefined, teamId: string): boolean {
  return person?.teamId === teamId && !person.isSuspended;
}

/** The assignee is kept, so that an order is theirs again when a suspension ends. */
export function isStrandedWith(
  order: { status: OrderStatus; teamId: string },
  assignee: Standing,
): boolean {
  return isOpenOrderStatus(order.status) && !canTakeOrders(assignee, order.teamId);
}

export function needsAssignee(order: Pick<WorkOrder, 'assigneeId' | 'isStranded'>): boolean {
  return order.assigneeId === null || order.isStranded;
}

/** Whose orders a role's Today reports on. Operations dispatch for every team. */
export function watchedScopeOf(role: Role): 'team' | 'organization' {
  return role === 'operations' ? 'organization' : 'team';
}
