import {
  countOrdersByStatus,
  problem,
  stepsOfJob,
  toTimestamp,
  type Job,
} from '@road-inspect/domain';
import type { Queries } from '../../adapters/database/database';
import type { JobRow, WorkOrderRow } from '../../adapters/database/tables/work-orders';
import type { Services } from '../services';
import { presentMilestone, selectMilestones } from '../work-orders/milestones';

export async function requireJob(db: Queries, orgId: string, id: string): Promise<JobRow> {
  const row = await db.selectFrom('jobs').selectAll().where('id', '=', id).executeTakeFirst();
  if (row?.orgId !== orgId) throw problem('not_found');
  return row;
}

export function ordersOfJob(
  db: Queries,
  jobId: string,
): Promise<Pick<WorkOrderRow, 'id' | 'number' | 'status'>[]> {
  return db
    .selectFrom('workOrders')
    .select(['id', 'number', 'status'])
    .where('jobId', '=', jobId)
    .orderBy('number')
    .execute();
}

export async function loadJob(services: Services, orgId: string, id: string): Promise<Job> {
  const db = services.database.read;
  const { name, orderCount, createdBy, createdAt } = await requireJob(db, orgId, id);
  const author = await db
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', createdBy)
    .executeTakeFirstOrThrow();
  const orders = await ordersOfJob(db, id);
  const numbers = new Map(orders.map((order) => [order.id, order.number]));
  const rows = await selectMilestones(db)
    .where('workOrderId', 'in', [...numbers.keys()])
    .execute();
  const milestones = rows
    .map((row) => ({ ...row, number: numbers.get(row.workOrderId) ?? 0 }))
    .sort(
      (a, b) => a.createdAt - b.createdAt || a.number - b.number || a.orderVersion - b.orderVersion,
    )
    .map((row) => ({ ...presentMilestone(services, row), number: row.number }));
  return {
    id,
    name,
    orderCount,
    countByStatus: countOrdersByStatus(orders),
    createdByName: author.displayName,
    createdAt: toTimestamp(createdAt),
    steps: stepsOfJob(milestones),
  };
}
