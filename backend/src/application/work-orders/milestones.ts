import {
  dateInZone,
  DEFAULT_PAGE_ROWS,
  effectOfMilestone,
  isAfterClosing,
  isOpenOrderStatus,
  problem,
  refusalToOpenOrder,
  toTimestamp,
  type Milestone,
  type OrderEdit,
  type OutputOf,
  type Page,
  type ParsedInputOf,
} from '@road-inspect/domain';
import type { SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Queries, Transaction } from '../../adapters/database/database';
import type { Tables } from '../../adapters/database/tables';
import type { MilestoneRow } from '../../adapters/database/tables/work-orders';
import { cutPage, decodeCursor } from '../cursor';
import { lockDefect } from '../defects/defect-writes';
import { presentPhotos, requireOwnPhotos, storedPhotosOf } from '../media/photos';
import { firstOrNotFound } from '../own-records';
import { isRepeatedCreate, requestHashOf } from '../repeated-create';
import type { Services } from '../services';
import { loadWorkOrder } from './order-records';
import { lockOrder, saveOrderChange, updateOrderDefect, type OrderAuthor } from './order-writes';

type MilestoneRequest = ParsedInputOf<'addMilestone'>;

type AuthoredMilestone = MilestoneRow & { authorName: string };

export function selectMilestones(
  db: Queries,
): SelectQueryBuilder<Tables, 'milestones' | 'users', AuthoredMilestone> {
  return db
    .selectFrom('milestones')
    .innerJoin('users', 'users.id', 'milestones.authorId')
    .selectAll('milestones')
    .select('users.displayName as authorName');
}

export function presentMilestone(
  services: Services,
  { requestHash: _requestHash, ...row }: AuthoredMilestone,
): Milestone {
  return {
    ...row,
    ...presentPhotos(services, row.photos),
    arrivedAfterClosing: row.arrivedAfterClosing === 1,
    edits: JSON.parse(row.edits) as OrderEdit[],
    createdAt: toTimestamp(row.createdAt),
  };
}

async function loadMilestones(
  services: Services,
  where: { workOrderId: string; afterVersion: number; limit: number },
): Promise<Milestone[]> {
  const rows = await selectMilestones(services.database.read)
    .where('workOrderId', '=', where.workOrderId)
    .where('orderVersion', '>', where.afterVersion)
    .orderBy('orderVersion')
    .limit(where.limit)
    .execute();
  return rows.map((row) => presentMilestone(services, row));
}

export async function listMilestones(
  services: Services,
  orgId: string,
  { workOrderId, cursor, limit = DEFAULT_PAGE_ROWS }: ParsedInputOf<'listMilestones'>,
): Promise<Page<Milestone>> {
  await loadWorkOrder(services, orgId, workOrderId);
  const afterVersion = cursor ? decodeCursor(cursor, z.int32()) : 0;
  const milestones = await loadMilestones(services, {
    workOrderId,
    afterVersion,
    limit: limit + 1,
  });
  return cutPage(milestones, limit, ({ orderVersion }) => orderVersion);
}

async function dateOfClosing(
  { db }: Transaction,
  orgId: string,
  closedAt: number | null,
): Promise<string | null> {
  if (closedAt === null) return null;
  const { timeZone } = await db
    .selectFrom('organizations')
    .select('timeZone')
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  return dateInZone(closedAt, timeZone);
}

/** Returns the milestone's place in the timeline. It refuses before it writes anything. */
export async function recordMilestone(
  transaction: Transaction,
  author: OrderAuthor,
  request: MilestoneRequest,
  now: number,
): Promise<number> {
  const order = await lockOrder(transaction, author.orgId, request.workOrderId);
  const requestHash = requestHashOf(author.id, request);
  const timeline = await transaction.db
    .selectFrom('milestones')
    .select(['id', 'orderVersion', 'previousStatus', 'status', 'authorId', 'previousTeamId'])
    .where('workOrderId', '=', order.id)
    .execute();
  if (await isRepeatedCreate(transaction.db, 'milestones', request.id, requestHash))
    return firstOrNotFound(timeline.filter(({ id }) => id === request.id)).orderVersion;

  const { status, closedAt, ...effect } = effectOfMilestone(author, order, timeline, request, now);
  const opensOrCloses = isOpenOrderStatus(status) !== isOpenOrderStatus(order.status);
  const defect =
    opensOrCloses && order.defectId !== null
      ? await lockDefect(transaction, order.orgId, order.defectId)
      : undefined;
  const refusal = defect && isOpenOrderStatus(status) && refusalToOpenOrder(defect, 'reopened');
  if (refusal) throw refusal;

  const after = await saveOrderChange(
    transaction,
    order,
    { status, closedAt, closedOn: await dateOfClosing(transaction, order.orgId, closedAt) },
    {
      id: request.id,
      authorId: author.id,
      note: request.note,
      photos: storedPhotosOf(request.photoKeys),
      ...effect,
      arrivedAfterClosing: isAfterClosing(effect.overtakenBy) ? 1 : 0,
      requestHash,
    },
    now,
  );
  if (defect) await updateOrderDefect(transaction, defect, after, author);
  return after.version;
}

export async function addMilestone(
  services: Services,
  author: OrderAuthor,
  request: MilestoneRequest,
): Promise<OutputOf<'addMilestone'>> {
  const { workOrderId } = request;
  await requireOwnPhotos(services, author.orgId, request.photoKeys);
  const version = await services.database.write((transaction) =>
    recordMilestone(transaction, author, request, services.now()),
  );
  const [milestone] = await loadMilestones(services, {
    workOrderId,
    afterVersion: version - 1,
    limit: 1,
  });
  if (!milestone) throw problem('not_found');
  return { ...milestone, workOrder: await loadWorkOrder(services, author.orgId, workOrderId) };
}
