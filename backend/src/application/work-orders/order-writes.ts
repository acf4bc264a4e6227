import {
  defectUnderOrder,
  foldForSearch,
  problem,
  rankOfOrder,
  type User,
} from '@road-inspect/domain';
import type { Transaction } from '../../adapters/database/database';
import type { DefectRow } from '../../adapters/database/tables/defects';
import type { MilestoneRow, WorkOrderRow } from '../../adapters/database/tables/work-orders';
import { changeDefect } from '../defects/revise-defect';

// Orders are written under their organization's lock, the same one that guards its defects.

/** Whoever changes an order. */
export type OrderAuthor = Pick<User, 'id' | 'orgId' | 'teamId' | 'role'>;

type Derived = 'searchText' | 'rank';

type Optional = 'assetId' | 'streetId' | 'jobId';

export function toOrderRow(
  order: Omit<WorkOrderRow, Derived | Optional> & Partial<Pick<WorkOrderRow, Optional>>,
): WorkOrderRow {
  return {
    assetId: null,
    streetId: null,
    jobId: null,
    ...order,
    searchText: foldForSearch(order.title),
    rank: rankOfOrder(order),
  };
}

/** An order's row, which no one else can change until the transaction ends. */
export async function lockOrder(
  transaction: Transaction,
  orgId: string,
  id: string,
): Promise<WorkOrderRow> {
  await transaction.lock(orgId);
  const row = await transaction.db
    .selectFrom('workOrders')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (row?.orgId !== orgId) throw problem('not_found');
  return row;
}

/** Every change to an order is saved together with the milestone that records it. */
export async function saveOrderChange(
  { db, announce }: Transaction,
  before: WorkOrderRow,
  patch: Partial<Omit<WorkOrderRow, Derived>>,
  milestone: Pick<MilestoneRow, 'id' | 'authorId'> & Partial<MilestoneRow>,
  now: number,
): Promise<WorkOrderRow> {
  const after = toOrderRow({ ...before, ...patch, updatedAt: now, version: before.version + 1 });
  const { id, ...columns } = after;
  await db.updateTable('workOrders').set(columns).where('id', '=', id).execute();
  await db
    .insertInto('milestones')
    .values({
      arrivedAfterClosing: 0,
      overtakenBy: null,
      intendedStatus: null,
      note: '',
      photos: '[]',
      edits: '[]',
      createdAt: now,
      requestHash: null,
      ...milestone,
      workOrderId: id,
      orderVersion: after.version,
      previousStatus: before.status,
      status: after.status,
      previousTeamId: before.teamId === after.teamId ? null : before.teamId,
    })
    .execute();
  announce({ kind: 'work_order', orgId: after.orgId, ids: [id] });
  return after;
}

/** Brings a defect into step with an order that has just opened or closed. */
export async function updateOrderDefect(
  transaction: Transaction,
  defect: DefectRow,
  order: WorkOrderRow,
  author: OrderAuthor,
): Promise<void> {
  const { repairedAt } = await transaction.db
    .selectFrom('workOrders')
    .select(({ fn }) => fn.max<number | null>('closedAt').as('repairedAt'))
    .where('defectId', '=', defect.id)
    .where('status', '=', 'done')
    .executeTakeFirstOrThrow();
  const { patch, action } = defectUnderOrder(order, repairedAt !== null);
  const resolvedAt = patch.status === 'resolved' ? repairedAt : null;
  const entry = { action, actorId: author.id, workOrderId: order.id };
  await changeDefect(transaction, defect, { ...patch, resolvedAt }, entry, order.updatedAt);
}
