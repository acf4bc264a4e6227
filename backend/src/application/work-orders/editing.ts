import { randomUUID } from 'node:crypto';
import { editsBetween, type ParsedInputOf, type WorkOrder } from '@road-inspect/domain';
import type { Queries } from '../../adapters/database/database';
import type { WorkOrderRow } from '../../adapters/database/tables/work-orders';
import type { Services } from '../services';
import { loadWorkOrder } from './order-records';
import { lockOrder, saveOrderChange, type OrderAuthor } from './order-writes';
import { requireAssignable } from './team';

async function withAssigneeName(
  db: Queries,
  order: WorkOrderRow,
): Promise<WorkOrderRow & { assigneeName: string | null }> {
  const assignee = await db
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', order.assigneeId)
    .executeTakeFirst();
  return { ...order, assigneeName: assignee?.displayName ?? null };
}

export async function editWorkOrder(
  services: Services,
  author: OrderAuthor,
  { id, ...fields }: ParsedInputOf<'updateWorkOrder'>,
): Promise<WorkOrder> {
  await services.database.write(async (transaction) => {
    const { db } = transaction;
    const before = await lockOrder(transaction, author.orgId, id);
    if (fields.assigneeId && fields.assigneeId !== before.assigneeId)
      await requireAssignable(db, before.teamId, fields.assigneeId);
    const edits = editsBetween(
      await withAssigneeName(db, before),
      await withAssigneeName(db, { ...before, ...fields }),
    );
    if (edits.length === 0) return;
    const milestone = { id: randomUUID(), authorId: author.id, edits: JSON.stringify(edits) };
    await saveOrderChange(transaction, before, fields, milestone, services.now());
  });
  return loadWorkOrder(services, author.orgId, id);
}
