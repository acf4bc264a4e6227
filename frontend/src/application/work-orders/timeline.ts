import {
  LIMITS,
  type Milestone,
  type OrderStatus,
  type Photo,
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

/** The milestone that put an order on hold or cancelled it. */
export function holdOrCancelMilestone(
  status: OrderStatus,
  timeline: readonly Milestone[],
): Milestone | undefined {
  if (status !== 'on_hold' && status !== 'cancelled') return undefined;
  const lastMove = timeline.findLast((step) => step.status !== step.previousStatus);
  return lastMove?.status === status ? lastMove : undefined;
}

type Step = Pick<Milestone, 'status' | 'photos'>;

/** The defect as found, and the photos taken since the order was last finished. */
export function beforeAndAfter(
  order: Pick<WorkOrder, 'defect'>,
  timeline: readonly Step[],
): { before: Photo[]; after: Photo[] } {
  const finishedAt = timeline.findLastIndex(({ status }) => status !== 'done') + 1;
  const photosOf = (steps: readonly Step[]): Photo[] => steps.flatMap(({ photos }) => photos);
  const found = order.defect?.photos ?? [];
  return {
    before: found.length > 0 ? found : photosOf(timeline.slice(0, finishedAt)),
    after: photosOf(timeline.slice(finishedAt)),
  };
}
