import {
  DEFAULT_PAGE_ROWS,
  FIRST_CLOSED_RANK,
  foldForSearch,
  isOpenOrderStatus,
  LIMITS,
  orderReferenceIn,
  ownerOfOrders,
  type OrderFilter,
  type OutputOf,
  type ParsedInputOf,
  type User,
} from '@road-inspect/domain';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Tables } from '../../adapters/database/tables/index';
import { cappedTotal, cutPage, decodeCursor } from '../cursor';
import type { Services } from '../services';
import { loadWorkOrder, loadWorkOrders } from './order-records';
import { needingAssignee, teamIdsOf } from './team';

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

type OrderQuery = SelectQueryBuilder<Tables, 'workOrders', { id: string }>;

/** Stops just past the largest exact total, so that years of closed orders cost no more. */
async function countOrders({ database }: Services, parts: OrderQuery[]): Promise<number> {
  let counted = 0;
  for (const part of parts) {
    if (counted > LIMITS.exactTotal) break;
    const { count } = await database.read
      .selectFrom(part.limit(LIMITS.exactTotal + 1 - counted).as('matches'))
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .executeTakeFirstOrThrow();
    counted += count;
  }
  return counted;
}

export async function listWorkOrders(
  services: Services,
  viewer: User,
  { cursor, limit = DEFAULT_PAGE_ROWS, ...filter }: ParsedInputOf<'listWorkOrders'>,
): Promise<OutputOf<'listWorkOrders'>> {
  const { orgId } = viewer;
  const namedId = await idOfNamedOrder(services, orgId, filter);
  if (namedId)
    return {
      items: [await loadWorkOrder(services, orgId, namedId)],
      nextCursor: null,
      ...cappedTotal(1),
    };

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
  if (filter.unassigned) query = query.where(needingAssignee);
  if (filter.teamId) query = query.where('teamId', '=', filter.teamId);
  if (filter.notClosedOnTime)
    query = query.where((eb) =>
      eb('rank', '<', FIRST_CLOSED_RANK).or('closedOn', '>', eb.ref('dueDate')),
    );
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

  query = query.orderBy('rank').orderBy('number');
  const parts =
    owner.column === 'orgId'
      ? (await teamIdsOf(services, orgId).execute()).map(({ id }) => query.where('teamId', '=', id))
      : [query.where(owner.column, '=', owner.value)];
  const rows = (await Promise.all(parts.map((part) => part.limit(limit + 1).execute())))
    .flat()
    .sort((first, second) => first.rank - second.rank || first.number - second.number);
  const { items, nextCursor } = cutPage(rows, limit, ({ rank, number }) => [rank, number]);
  // To count a fragment's matches is to read every title, so a search counts its first page alone.
  const count = async () =>
    nextCursor && !fragment
      ? cappedTotal(await countOrders(services, parts))
      : { total: items.length, totalIsExact: !nextCursor };
  return {
    items: await loadWorkOrders(
      services,
      orgId,
      items.map(({ id }) => id),
    ),
    nextCursor,
    ...(!cursor && (await count())),
  };
}
