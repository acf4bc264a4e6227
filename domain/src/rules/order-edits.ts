import type { OrderEdit, WorkOrder } from '../contract/work-order';

type Edited = Pick<
  WorkOrder,
  | 'title'
  | 'description'
  | 'priority'
  | 'dueDate'
  | 'assigneeId'
  | 'assigneeName'
  | 'teamId'
  | 'teamName'
>;

/** What the timeline records of an edit. Empty when nothing changed. */
export function editsBetween(before: Edited, after: Edited): OrderEdit[] {
  const edits: OrderEdit[] = (['title', 'description', 'priority', 'dueDate'] as const)
    .filter((field) => before[field] !== after[field])
    .map((field) => ({ field, from: before[field], to: after[field] }));
  if (before.teamId !== after.teamId)
    edits.push({ field: 'team', from: before.teamName, to: after.teamName });
  if (before.assigneeId !== after.assigneeId)
    edits.push({ field: 'assignee', from: before.assigneeName, to: after.assigneeName });
  return edits;
}
