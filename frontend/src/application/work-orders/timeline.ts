import {
  LIMITS,
  moveNeedsNote,
  orderMoveOf,
  type Milestone,
  type OrderStatus,
  type WorkOrder,
} from '@road-inspect/domain';
import type { Api } from '@/src/api/api';

/** Milestones are only ever added, so any copies of a timeline join into one. */
export function mergeTimelines(...copies: (readonly Milestone[] | undefined)[]): Milestone[] {
  const byId = new Map(
    copies.flatMap((copy) => copy ?? []).map((milestone) => [milestone.id, milestone]),
  );
  return [...byId.values()].sort((first, second) => first.orderVersion - second.orderVersion);
}

export function isWholeTimeline(
  timeline: readonly Milestone[],
  order: Pick<WorkOrder, 'version'>,
): boolean {
  return timeline.length >= order.version - 1;
}

export async function fetchTimeline(
  api: Api,
  workOrderId: string,
  signal?: AbortSignal,
): Promise<Milestone[]> {
  const timeline: Milestone[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.listMilestones(
      { workOrderId, cursor, limit: LIMITS.pageRows },
      { signal },
    );
    timeline.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return timeline;
}

/** The milestone that held, cancelled or reopened an order, while that is its latest move. */
export function standingReason(
  status: OrderStatus,
  timeline: readonly Milestone[],
): Milestone | undefined {
  const lastMove = timeline.findLast((step) => step.status !== step.previousStatus);
  return lastMove?.status === status && moveNeedsNote(orderMoveOf(lastMove.previousStatus, status))
    ? lastMove
    : undefined;
}
