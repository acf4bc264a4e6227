import {
  isProblem,
  problem,
  refusalToOpenOrder,
  type IssueResult,
  type NewWorkOrder,
  type Problem,
  type WorkOrder,
} from '@road-inspect/domain';
import type { Transaction } from '../../adapters/database/database';
import type { DefectRow } from '../../adapters/database/tables/defects';
import { takeNumbers } from '../counters';
import { lockDefect } from '../defects/defect-writes';
import { isRepeatedCreate, requestHashOf } from '../repeated-create';
import type { Services } from '../services';
import { loadWorkOrder, loadWorkOrders } from './order-records';
import { subjectOfNewOrder } from './order-subjects';
import { toOrderRow, updateOrderDefect, type OrderAuthor } from './order-writes';
import { requireAssignment } from './team';

async function claimDefect(
  transaction: Transaction,
  orgId: string,
  id: string,
): Promise<DefectRow> {
  const defect = await lockDefect(transaction, orgId, id);
  if (!defect) throw problem('not_found');
  const refusal = refusalToOpenOrder(defect, 'new');
  if (refusal) throw refusal;
  return defect;
}

/** Refuses before it writes anything, so a batch can carry on in the same transaction. */
async function issueOrder(
  transaction: Transaction,
  author: OrderAuthor,
  order: NewWorkOrder,
  now: number,
  jobId: string | null = null,
): Promise<void> {
  const { db } = transaction;
  const { orgId } = author;
  const { teamId = author.teamId, assigneeId } = order;
  await transaction.lock(orgId);
  const requestHash = requestHashOf(author.id, order);
  if (await isRepeatedCreate(db, 'workOrders', order.id, requestHash)) return;
  const defect =
    order.defectId === null ? null : await claimDefect(transaction, orgId, order.defectId);
  await requireAssignment(db, orgId, { teamId, assigneeId });

  const row = toOrderRow({
    ...order,
    ...(await subjectOfNewOrder(db, orgId, order, defect)),
    jobId,
    orgId,
    teamId,
    number: await takeNumbers(db, 'workOrderCounters', orgId),
    status: 'open',
    createdBy: author.id,
    createdAt: now,
    updatedAt: now,
    closedAt: null,
    closedOn: null,
    requestHash,
    version: 1,
  });
  await db.insertInto('workOrders').values(row).execute();
  transaction.announce({ kind: 'work_order', orgId, ids: [row.id] });
  if (defect) await updateOrderDefect(transaction, defect, row, author);
}

export async function createWorkOrder(
  services: Services,
  author: OrderAuthor,
  order: NewWorkOrder,
): Promise<WorkOrder> {
  await services.database.write((transaction) =>
    issueOrder(transaction, author, order, services.now()),
  );
  return loadWorkOrder(services, author.orgId, order.id);
}

type Refusals = Map<NewWorkOrder, Problem>;

/** Issues those that can be, and says why the others cannot. */
export async function issueEach(
  transaction: Transaction,
  author: OrderAuthor,
  orders: NewWorkOrder[],
  now: number,
  jobId: string | null = null,
): Promise<Refusals> {
  const refusals: Refusals = new Map();
  for (const order of orders) {
    await issueOrder(transaction, author, order, now, jobId).catch((error: unknown) => {
      if (!isProblem(error)) throw error;
      refusals.set(order, error);
    });
  }
  return refusals;
}

export async function issueWorkOrders(
  services: Services,
  author: OrderAuthor,
  orders: NewWorkOrder[],
): Promise<IssueResult[]> {
  const refusals = await services.database.write((transaction) =>
    issueEach(transaction, author, orders, services.now()),
  );
  return loadIssueResults(services, author.orgId, orders, refusals);
}

export async function loadIssueResults(
  services: Services,
  orgId: string,
  orders: NewWorkOrder[],
  refusals: Refusals,
): Promise<IssueResult[]> {
  const issued = await loadWorkOrders(
    services,
    orgId,
    orders.map(({ id }) => id),
  );
  return orders.map((order) => {
    const refusal = refusals.get(order)?.toBody() ?? null;
    const workOrder = refusal ? undefined : issued.find(({ id }) => id === order.id);
    return { defectId: order.defectId, workOrder: workOrder ?? null, problem: refusal };
  });
}
