import {
  DEFAULT_PAGE_ROWS,
  FIRST_CLOSED_RANK,
  foldForSearch,
  isOpenOrderStatus,
  orderReferenceIn,
  ownerOfOrders,
  type OrderFilter,
  type Page,
  type ParsedInputOf,
  type User,
  type WorkOrder,
} from '@road-inspect/domain';
import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import { cutPage, decodeCursor } from '../cursor';
import type { Services } from '../services';
import { loadWorkOrder, loadWorkOrders } from './order-records';
import { teamIdsOf } from './team';

const positionSchema = z.tuple([z.int(), z.int32()]);

async function idOfNamedOrder(
  { database }: Services,
  orgId: string,
  { q }: OrderFilter,
): Promise<string | undefined> {
  const reference = orderReferenceIn(q);
  if (!reference) return undefined;
  const order = await database.read
    .selectFrom('workOrders')
    .select('id')
    .where('orgId', '=', orgId)
    .where(reference.column, '=', reference.value)
    .executeTakeFirst();
  return order?.id;
}

export async function listWorkOrders(
  services: Services,
  viewer: User,
  { cursor, limit = DEFAULT_PAGE_ROWS, ...filter }: ParsedInputOf<'listWorkOrders'>,
): Promise<Page<WorkOrder>> {
  const { orgId } = viewer;
  const namedId = await idOfNamedOrder(services, orgId, filter);
  if (namedId) return { items: [await loadWorkOrder(services, orgId, namedId)], nextCursor: null };

  const { status = [], priority = [], dueFrom, dueTo } = filter;
  const owner = ownerOfOrders(filter, viewer);
  const fragment = foldForSearch(filter.q ?? '');
  let query = services.database.read
    .selectFrom('workOrders')
    .select(['id', 'rank', 'number'])
    .where('orgId', '=', orgId);
  if (status.length > 0) query = query.where('status', 'in', [...new Set(status)]);
  if (status.length > 0 && status.every(isOpenOrderStatus))
    query = query.where('rank', '<', FIRST_CLOSED_RANK);
  if (priority.length > 0) query = query.where('priority', 'in', [...new Set(priority)]);
  if (filter.unassigned) query = query.where('assigneeId', 'is', null);
  if (dueFrom) query = query.where('dueDate', '>=', dueFrom);
  if (dueTo) query = query.where('dueDate', '<=', dueTo);
  if (fragment) {
    const position = services.database.engine === 'postgres' ? sql`strpos` : sql`instr`;
    query = query.where(sql<SqlBool>`${position}(search_text, ${fragment}) > 0`);
  }
  if (cursor) {
    const [rank, number] = decodeCursor(cursor, positionSchema);
    query = query.where((eb) => eb(eb.refTuple('rank', 'number'), '>', eb.tuple(rank, number)));
  }

  query = query
    .orderBy('rank')
    .orderBy('number')
    .limit(limit + 1);
  const parts =
    owner.column === 'orgId'
      ? (await teamIdsOf(services, orgId).execute()).map(({ id }) => query.where('teamId', '=', id))
      : [query.where(owner.column, '=', owner.value)];
  const rows = (await Promise.all(parts.map((part) => part.execute())))
    .flat()
    .sort((first, second) => first.rank - second.rank || first.number - second.number);
  const { items, nextCursor } = cutPage(rows, limit, ({ rank, number }) => [rank, number]);
  return {
    items: await loadWorkOrders(
      services,
      orgId,
      items.map(({ id }) => id),
    ),
    nextCursor,
  };
}
