import {
  addDays,
  DUE_SOON_DAYS,
  FIRST_CLOSED_RANK,
  firstRankDueOn,
  LIMITS,
  may,
  watchedScopeOf,
  type Account,
  type OrderDigest,
  type OrdersToday,
} from '@road-inspect/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { Tables } from '../../adapters/database/tables/index';
import { totalBacklog } from '../planning/backlog';
import type { Services } from '../services';
import { todayFor } from '../work-orders/order-counts';
import { loadWorkOrders } from '../work-orders/order-records';
import { needingAssignee, teamIdsOf } from '../work-orders/team';
import { listTeamLoads } from '../work-orders/team-load';

const ORDERS_ON_A_CARD = 3;

type Orders = SelectQueryBuilder<Tables, 'workOrders', object>;

async function countOf(orders: Orders): Promise<number> {
  const { count } = await orders
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/** The parts are listed one after the other. A job's first order stands for all of it. */
async function digestOf(services: Services, orgId: string, parts: Orders[]): Promise<OrderDigest> {
  let count = 0;
  const firstOfEach = new Map<string, string>();
  for (const orders of parts) {
    count += await countOf(orders);
    if (firstOfEach.size >= ORDERS_ON_A_CARD) continue;
    const first = await services.database.read
      .selectFrom(
        orders
          .select(['id', 'rank', 'number'])
          .orderBy('rank')
          .orderBy('number')
          .limit(ORDERS_ON_A_CARD * LIMITS.jobOrders)
          .as('first'),
      )
      .innerJoin('workOrders', 'workOrders.id', 'first.id')
      .select(['first.id', 'jobId'])
      .orderBy('first.rank')
      .orderBy('first.number')
      .execute();
    for (const { id, jobId } of first)
      if (!firstOfEach.has(jobId ?? id)) firstOfEach.set(jobId ?? id, id);
  }
  const ids = [...firstOfEach.values()].slice(0, ORDERS_ON_A_CARD);
  return { count, items: await loadWorkOrders(services, orgId, ids) };
}

export async function ordersToday(
  services: Services,
  { user, organization }: Account,
): Promise<OrdersToday> {
  const today = todayFor(services, organization);
  const isManager = may(user.role, 'manage_work_order');
  const isDispatcher = watchedScopeOf(user.role) === 'organization';
  const digest = (...parts: Orders[]): Promise<OrderDigest> =>
    digestOf(services, user.orgId, parts);
  const rankedBelow = (rank: number): Orders =>
    services.database.read.selectFrom('workOrders').where('rank', '<', rank);
  const mine = (rank: number): Orders => rankedBelow(rank).where('assigneeId', '=', user.id);
  const watched = (rank: number): Orders =>
    rankedBelow(rank).where(
      'teamId',
      'in',
      isDispatcher ? teamIdsOf(services, user.orgId) : [user.teamId],
    );
  const urgentOrders = watched(FIRST_CLOSED_RANK).where('priority', '=', 'urgent');
  const otherOrders = watched(FIRST_CLOSED_RANK).where('priority', '!=', 'urgent');

  const [mineDue, mineOpenCount, overdue, backlog, teams, unassigned, urgent] = await Promise.all([
    digest(mine(firstRankDueOn(addDays(today, DUE_SOON_DAYS + 1)))),
    countOf(mine(FIRST_CLOSED_RANK)),
    isManager ? digest(watched(firstRankDueOn(today))) : null,
    user.role === 'engineer' ? totalBacklog(services, user.orgId) : null,
    isManager ? listTeamLoads(services, user.orgId, today) : [],
    isDispatcher
      ? digest(urgentOrders.where(needingAssignee), otherOrders.where(needingAssignee))
      : null,
    isDispatcher ? digest(urgentOrders.where((eb) => eb.not(needingAssignee(eb)))) : null,
  ]);
  const ownTeam = teams.find(({ id }) => id === user.teamId);
  const otherTeams = isDispatcher ? teams.filter((team) => team !== ownTeam) : [];
  return {
    mineDue,
    mineOpenCount,
    overdue,
    backlog,
    teamLoad: ownTeam?.members ?? null,
    teams: ownTeam ? [ownTeam, ...otherTeams] : null,
    unassigned,
    urgent,
  };
}
