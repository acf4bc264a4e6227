import type { User } from '../contract/accounts';
import type { Defect, DefectAction, Withdrawable } from '../contract/defect';
import { problem, type Problem } from '../contract/problem';
import {
  OPEN_ORDER_STATUSES,
  ORDER_STATUSES,
  type OrderStatus,
  type WorkOrder,
} from '../contract/work-order';
import { isBlank } from '../text/blank';
import { may } from './permissions';

type Worker = Pick<User, 'role' | 'teamId'>;
type OrderState = Pick<WorkOrder, 'status' | 'teamId'>;
type DefectState = Pick<Defect, 'status' | 'openWorkOrderId'>;

export type OrderMove = 'note' | 'progress' | 'hold' | 'finish' | 'cancel' | 'reopen';

export function isOpenOrderStatus(status: OrderStatus): boolean {
  return OPEN_ORDER_STATUSES.includes(status);
}

/** Null between done and cancelled: the order must be reopened first. */
export function orderMoveOf(from: OrderStatus, to: OrderStatus): OrderMove | null {
  if (from === to) return 'note';
  if (!isOpenOrderStatus(from)) return isOpenOrderStatus(to) ? 'reopen' : null;
  if (to === 'on_hold') return 'hold';
  if (to === 'done') return 'finish';
  return to === 'cancelled' ? 'cancel' : 'progress';
}

/** Managers of any team cancel and reopen; all other work is the order's own team's. */
export function mayMoveOrder(user: Worker, order: OrderState, move: OrderMove): boolean {
  if (move === 'cancel' || move === 'reopen') return may(user.role, 'manage_work_order');
  return may(user.role, 'add_milestone') && user.teamId === order.teamId;
}

/** The statuses that a user may give an order now, its present one included if they may add a note. */
export function statusesOpenTo(user: Worker, order: OrderState): OrderStatus[] {
  return ORDER_STATUSES.filter((status) => {
    const move = orderMoveOf(order.status, status);
    return move !== null && mayMoveOrder(user, order, move);
  });
}

export function moveNeedsNote(move: OrderMove | null): boolean {
  return move === 'hold' || move === 'cancel' || move === 'reopen';
}

export type MilestoneFault = 'note_required' | 'nothing_to_add';

export function milestoneFault(
  move: OrderMove | null,
  note: string,
  photoCount: number,
): MilestoneFault | null {
  if (!isBlank(note)) return null;
  if (moveNeedsNote(move)) return 'note_required';
  return move === 'note' && photoCount === 0 ? 'nothing_to_add' : null;
}

/** A validated defect with no open order: it awaits one, in the backlog. */
export function awaitsWorkOrder(defect: DefectState & Withdrawable): boolean {
  return defect.status === 'validated' && defect.openWorkOrderId === null && !defect.withdrawn;
}

/** Why a defect cannot take an open order, new or reopened. Only a reopened one revives a resolved defect. */
export function refusalToOpenOrder(
  defect: DefectState & Withdrawable,
  opening: 'new' | 'reopened',
): Problem | null {
  if (defect.openWorkOrderId !== null)
    return problem('open_order_exists', undefined, { workOrderId: defect.openWorkOrderId });
  const isFit = awaitsWorkOrder(defect) || (opening === 'reopened' && defect.status === 'resolved');
  return isFit ? null : problem('defect_not_validated');
}

/**
 * What an order that has just opened or closed makes of its defect, and the entry for its history.
 * `isRepaired` says whether any of the defect's orders is done, this one included.
 */
export function defectUnderOrder(
  { id, status, version }: Pick<WorkOrder, 'id' | 'status' | 'version'>,
  isRepaired: boolean,
): { patch: Pick<Defect, 'status' | 'openWorkOrderId'>; action: DefectAction } {
  if (isOpenOrderStatus(status))
    return {
      patch: { status: 'validated', openWorkOrderId: id },
      action: version === 1 ? 'ordered' : 'order_reopened',
    };
  return {
    patch: { status: isRepaired ? 'resolved' : 'validated', openWorkOrderId: null },
    action: status === 'done' ? 'resolved' : 'order_cancelled',
  };
}
