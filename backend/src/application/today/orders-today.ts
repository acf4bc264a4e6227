import {
  addDays,
  DUE_SOON_DAYS,
  FIRST_CLOSED_RANK,
  firstRankDueOn,
  may,
  type Account,
  type OrderDigest,
  type OrdersToday,
} from '@road-inspect/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { Tables } from '../../adapters/database/tables/index';
import type { Services } from '../services';
import { totalBacklog } from '../planning/backlog';
import { todayFor } from '../work-orders/order-counts';
import { loadWorkOrders } from '../work-orders/order-records';
import { listTeam } from '../work-orders/team';

const ORDERS_ON_A_CARD = 3;

type Orders = SelectQueryBuilder<Tables, 'workOrders', object>;

async function countOf(orders: Orders): Promise<number> {
  const { count } = await orders
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

async function digestOf(services: Services, orgId: string, orders: Orders): Promise<OrderDigest> {
  const [count, first] = await Promise.all([
    countOf(orders),
    orders.select('id').orderBy('rank').orderBy('number').limit(ORDERS_ON_A_CARD).execute(),
  ]);
  return {
    count,
    items: await loadWorkOrders(
      services,
      orgId,
      first.map(({ id }) => id),
    ),
  };
}

export async function ordersToday(
  services: Services,
  { user, organization }: Account,
): Promise<OrdersToday> {
  const today = todayFor(services, organization);
  const firstOnTime = firstRankDueOn(today);
  const rankedBelow = (rank: number): Orders =>
    services.database.read.selectFrom('workOrders').where('rank', '<', rank);
  const digest = (orders: Orders): Promise<OrderDigest> => digestOf(services, user.orgId, orders);
  const isManager = may(user.role, 'manage_work_order');

  const [mineDue, mineOpenCount, overdue, backlog, teamLoad, unassigned] = await Promise.all([
    digest(
      rankedBelow(firstRankDueOn(addDays(today, DUE_SOON_DAYS + 1))).where(
        'assigneeId',
        '=',
        user.id,
      ),
    ),
    countOf(rankedBelow(FIRST_CLOSED_RANK).where('assigneeId', '=', user.id)),
    isManager ? digest(rankedBelow(firstOnTime).where('teamId', '=', user.teamId)) : null,
    user.role === 'engineer' ? totalBacklog(services, user.orgId) : null,
    isManager ? listTeam(services, user, today) : null,
    user.role === 'operations'
      ? digest(
          rankedBelow(FIRST_CLOSED_RANK)
            .where('teamId', '=', user.teamId)
            .where('assigneeId', 'is', null)
            .where((eb) => eb('priority', '=', 'urgent').or('rank', '<', firstOnTime)),
        )
      : null,
  ]);
  return { mineDue, mineOpenCount, overdue, backlog, teamLoad, unassigned };
}
