import type { User } from '../contract/accounts';
import { problem } from '../contract/problem';
import type { Milestone, OrderStatus, OvertakingChange, WorkOrder } from '../contract/work-order';
import {
  isOpenOrderStatus,
  mayMoveOrder,
  milestoneFault,
  orderMoveOf,
  type MilestoneFault,
  type OrderMove,
} from './order-states';
import { captureTimeOf } from './reported-times';

const FAULT_MESSAGES: Record<MilestoneFault, string> = {
  note_required: 'note: holding, cancelling and reopening need a note',
  nothing_to_add: 'A milestone needs a new status, a note or a photo',
};

type Step = Pick<
  Milestone,
  'previousStatus' | 'status' | 'orderVersion' | 'authorId' | 'previousTeamId'
>;

interface MilestoneIntent {
  status?: OrderStatus | undefined;
  basedOnStatus?: OrderStatus | undefined;
  basedOnVersion?: number | undefined;
  note: string;
  photoKeys: readonly string[];
  capturedAt?: string | undefined;
}

export interface MilestoneEffect extends Pick<
  Milestone,
  'status' | 'overtakenBy' | 'intendedStatus'
> {
  /** The milestone's time, and the order's closing time after it, in epoch milliseconds. */
  createdAt: number;
  closedAt: number | null;
}

/** `missed` are the steps that the author had not seen. */
function overtakingStatusChange(
  author: { id: string; seen: OrderStatus; move: OrderMove },
  status: OrderStatus,
  missed: readonly Step[],
): OvertakingChange | null {
  const missedMoves = (move: OrderMove): Step[] =>
    missed.filter((step) => orderMoveOf(step.previousStatus, step.status) === move);
  if (!isOpenOrderStatus(status) && author.seen !== status) return 'closing';
  // Whoever reopened it asked for more work than the author knew of, though the status may look the same.
  if (isOpenOrderStatus(author.seen) && missedMoves('reopen').length > 0) return 'reopening';
  if (status !== 'on_hold' || author.move === 'cancel' || author.move === 'reopen') return null;
  // A hold that the author queued before this milestone has a later version too, but is no news to them.
  const holderId = missedMoves('hold').at(-1)?.authorId ?? author.id;
  return author.seen !== 'on_hold' || holderId !== author.id ? 'hold' : null;
}

/**
 * What a milestone does to its order, or throws why it is refused. It is judged by what its author
 * saw, since it may have waited in a phone's outbox while the order moved on.
 */
export function effectOfMilestone(
  user: Pick<User, 'id' | 'role' | 'teamId'>,
  order: Pick<WorkOrder, 'status' | 'teamId'> & { createdAt: number; closedAt: number | null },
  timeline: readonly Step[],
  intent: MilestoneIntent,
  now: number,
): MilestoneEffect {
  const seen = intent.basedOnStatus ?? order.status;
  const wanted = intent.status ?? seen;
  const move = orderMoveOf(seen, wanted);
  if (move === null) throw problem('not_allowed_now', 'Reopen this work order first');
  const missed = timeline
    .filter(({ orderVersion }) => orderVersion > (intent.basedOnVersion ?? Infinity))
    .sort((first, second) => first.orderVersion - second.orderVersion);
  const mayMoveNow = mayMoveOrder(user, order, move);
  const teamThen = missed.find((step) => step.previousTeamId !== null)?.previousTeamId;
  if (!mayMoveNow && !(teamThen && mayMoveOrder(user, { ...order, teamId: teamThen }, move)))
    throw problem('forbidden');
  const fault = milestoneFault(move, intent.note, intent.photoKeys.length);
  if (fault) throw problem('invalid_input', FAULT_MESSAGES[fault]);

  const overtakenBy = mayMoveNow
    ? overtakingStatusChange({ id: user.id, seen, move }, order.status, missed)
    : 'handover';
  const isAlreadyReopened = move === 'reopen' && isOpenOrderStatus(order.status);
  const status = move === 'note' || overtakenBy || isAlreadyReopened ? order.status : wanted;
  const createdAt = Math.max(order.createdAt, captureTimeOf(intent.capturedAt, now));
  return {
    status,
    overtakenBy,
    intendedStatus: overtakenBy && move !== 'note' ? wanted : null,
    createdAt,
    closedAt: isOpenOrderStatus(status) ? null : (order.closedAt ?? createdAt),
  };
}

export function isAfterClosing(overtakenBy: OvertakingChange | null): boolean {
  return overtakenBy === 'closing' || overtakenBy === 'reopening';
}
