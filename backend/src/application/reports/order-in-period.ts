import {
  isOpenOrderStatus,
  prioritySchema,
  type OrderEdit,
  type WorkOrder,
} from '@road-inspect/domain';
import type { MilestoneRow } from '../../adapters/database/tables/work-orders';

export type OrderState = Pick<
  WorkOrder,
  'title' | 'status' | 'priority' | 'dueDate' | 'assigneeName' | 'teamName'
>;
export type Step = Pick<MilestoneRow, 'previousStatus' | 'status' | 'edits' | 'createdAt'>;

function beforeEdit({ field, from }: OrderEdit): Partial<OrderState> {
  if (field === 'title') return { title: from ?? '' };
  if (field === 'priority') return { priority: prioritySchema.parse(from) };
  if (field === 'dueDate') return { dueDate: from };
  if (field === 'team') return { teamName: from ?? '' };
  return field === 'assignee' ? { assigneeName: from } : {};
}

/**
 * An order as it stood at a period's end, and whether it was open at any time in the period.
 * `steps` are its milestones since the period's start, latest first.
 */
export function orderInPeriod(
  now: OrderState,
  steps: readonly Step[],
  end: number,
): OrderState & { wasOpen: boolean } {
  let state = now;
  for (const { edits, createdAt } of steps)
    if (createdAt >= end)
      for (const edit of JSON.parse(edits) as OrderEdit[])
        state = { ...state, ...beforeEdit(edit) };

  const moves = steps.filter(({ status, previousStatus }) => status !== previousStatus);
  const lastMove = moves.find(({ createdAt }) => createdAt < end);
  const status = lastMove?.status ?? moves.at(-1)?.previousStatus ?? now.status;
  // Every move starts or ends in an open status.
  return { ...state, status, wasOpen: lastMove !== undefined || isOpenOrderStatus(status) };
}
