import {
  isOpenOrderStatus,
  problem,
  type OutputOf,
  type ParsedInputOf,
} from '@road-inspect/domain';
import type { Transaction } from '../../adapters/database/database';
import { requireOwnPhotos } from '../media/photos';
import { isRepeatedCreate, requestHashOf } from '../repeated-create';
import type { Services } from '../services';
import { editOrder } from '../work-orders/editing';
import { issueEach, loadIssueResults } from '../work-orders/issuing';
import { presentMilestone, recordMilestone, selectMilestones } from '../work-orders/milestones';
import { loadWorkOrders } from '../work-orders/order-records';
import type { OrderAuthor } from '../work-orders/order-writes';
import { loadJob, ordersOfJob, requireJob } from './job-records';

// A job has no rules of its own: each of its orders is issued, edited and moved as any other is.

export async function createJob(
  services: Services,
  author: OrderAuthor,
  request: ParsedInputOf<'createJob'>,
): Promise<OutputOf<'createJob'>> {
  const { id, name, orders } = request;
  const { orgId } = author;
  const requestHash = requestHashOf(author.id, request);
  const refusals = await services.database.write(async (transaction) => {
    const { db } = transaction;
    const now = services.now();
    await transaction.lock(orgId);
    if (!(await isRepeatedCreate(db, 'jobs', id, requestHash)))
      await db
        .insertInto('jobs')
        .values({
          id,
          orgId,
          name,
          orderCount: 0,
          createdBy: author.id,
          createdAt: now,
          requestHash,
        })
        .execute();
    const refused = await issueEach(transaction, author, orders, now, id);
    const orderCount = (await ordersOfJob(db, id)).length;
    if (orderCount === 0) throw [...refused.values()][0] ?? problem('id_conflict');
    await db.updateTable('jobs').set({ orderCount }).where('id', '=', id).execute();
    return refused;
  });
  return {
    job: await loadJob(services, orgId, id),
    results: await loadIssueResults(services, orgId, orders, refusals),
  };
}

/** The job's orders that are `named`, or all. Naming an order from outside the job is refused. */
async function lockOrdersOfJob(
  transaction: Transaction,
  orgId: string,
  jobId: string,
  named: readonly string[] | undefined,
): ReturnType<typeof ordersOfJob> {
  await transaction.lock(orgId);
  await requireJob(transaction.db, orgId, jobId);
  const orders = await ordersOfJob(transaction.db, jobId);
  if (!named) return orders;
  const found = orders.filter(({ id }) => named.includes(id));
  if (found.length < named.length)
    throw problem('invalid_input', 'Each order must be part of this job, and be named once');
  return found;
}

export async function editJob(
  services: Services,
  author: OrderAuthor,
  { id, orderIds, note, ...fields }: ParsedInputOf<'updateJob'>,
): Promise<OutputOf<'updateJob'>> {
  const editedIds = await services.database.write(async (transaction) => {
    const orders = await lockOrdersOfJob(transaction, author.orgId, id, orderIds);
    const openIds = orders
      .filter(({ status }) => isOpenOrderStatus(status))
      .map((order) => order.id);
    const now = services.now();
    for (const orderId of openIds)
      await editOrder(transaction, author, { ...fields, id: orderId, note }, now);
    return openIds;
  });
  return { orders: await loadWorkOrders(services, author.orgId, editedIds) };
}

export async function addJobMilestone(
  services: Services,
  author: OrderAuthor,
  { jobId, milestones, ...shared }: ParsedInputOf<'addJobMilestone'>,
): Promise<OutputOf<'addJobMilestone'>> {
  const { orgId } = author;
  const orderIds = milestones.map(({ workOrderId }) => workOrderId);
  await requireOwnPhotos(services, orgId, shared.photoKeys);
  await services.database.write(async (transaction) => {
    await lockOrdersOfJob(transaction, orgId, jobId, orderIds);
    const now = services.now();
    for (const own of milestones)
      await recordMilestone(transaction, author, { ...own, ...shared }, now);
  });
  const rows = await selectMilestones(services.database.read)
    .where(
      'milestones.id',
      'in',
      milestones.map(({ id }) => id),
    )
    .execute();
  const orders = await loadWorkOrders(services, orgId, orderIds);
  return {
    milestones: orders.flatMap((workOrder) =>
      rows
        .filter(({ workOrderId }) => workOrderId === workOrder.id)
        .map((row) => ({ ...presentMilestone(services, row), workOrder })),
    ),
  };
}
