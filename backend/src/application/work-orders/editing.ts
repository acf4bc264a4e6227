import { randomUUID } from 'node:crypto';
import {
  canTakeOrders,
  editsBetween,
  FIRST_CLOSED_RANK,
  problem,
  type OrderFields,
  type ParsedInputOf,
  type WorkOrder,
} from '@road-inspect/domain';
import type { Queries, Transaction } from '../../adapters/database/database';
import type { WorkOrderRow } from '../../adapters/database/tables/work-orders';
import type { Services } from '../services';
import { loadWorkOrder } from './order-records';
import { lockOrder, saveOrderChange, type OrderAuthor } from './order-writes';
import { findAssignee, findTeam, requireAssignment } from './team';

async function withNames(
  db: Queries,
  order: WorkOrderRow,
): Promise<WorkOrderRow & Pick<WorkOrder, 'assigneeName' | 'teamName'>> {
  const team = await findTeam(db, order.orgId, order.teamId);
  const assignee = await findAssignee(db, order.assigneeId);
  return { ...order, teamName: team.name, assigneeName: assignee?.displayName ?? null };
}

/** One edit with its entry in the timeline. It refuses before it writes anything. */
export async function editOrder(
  transaction: Transaction,
  author: OrderAuthor,
  { id, note = '', ...fields }: Partial<OrderFields> & { id: string; note?: string },
  now: number,
): Promise<void> {
  const { db } = transaction;
  const before = await lockOrder(transaction, author.orgId, id);
  const teamId = fields.teamId ?? before.teamId;
  const patch = { ...fields, teamId };
  const isHandedOver = teamId !== before.teamId;
  if (fields.assigneeId && (isHandedOver || fields.assigneeId !== before.assigneeId))
    await requireAssignment(db, author.orgId, { teamId, assigneeId: fields.assigneeId });
  else if (isHandedOver && !canTakeOrders(await findAssignee(db, before.assigneeId), teamId))
    patch.assigneeId = null;
  const edits = editsBetween(
    await withNames(db, before),
    await withNames(db, { ...before, ...patch }),
  );
  if (edits.length === 0) return;
  const milestone = { id: randomUUID(), authorId: author.id, note, edits: JSON.stringify(edits) };
  await saveOrderChange(transaction, before, patch, milestone, now);
}

export async function editWorkOrder(
  services: Services,
  author: OrderAuthor,
  edit: ParsedInputOf<'updateWorkOrder'>,
): Promise<WorkOrder> {
  await services.database.write((transaction) =>
    editOrder(transaction, author, edit, services.now()),
  );
  return loadWorkOrder(services, author.orgId, edit.id);
}

/** Returns how many orders it moved. */
export function reassignWorkOrders(
  services: Services,
  author: OrderAuthor,
  { fromTeamId, fromAssigneeId, ...to }: ParsedInputOf<'reassignWorkOrders'>,
): Promise<number> {
  return services.database.write(async (transaction) => {
    const { db } = transaction;
    await transaction.lock(author.orgId);
    await findTeam(db, author.orgId, fromTeamId);
    await requireAssignment(db, author.orgId, to);
    if ((await findAssignee(db, fromAssigneeId))?.orgId !== author.orgId)
      throw problem('not_found', 'No such user');
    const orders = await db
      .selectFrom('workOrders')
      .select('id')
      .where('assigneeId', '=', fromAssigneeId)
      .where('teamId', '=', fromTeamId)
      .where('rank', '<', FIRST_CLOSED_RANK)
      .execute();
    for (const { id } of orders)
      await editOrder(transaction, author, { id, ...to }, services.now());
    return orders.length;
  });
}
