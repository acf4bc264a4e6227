import { FIRST_CLOSED_RANK, firstRankDueOn, problem, type TeamMember } from '@road-inspect/domain';
import type { ExpressionBuilder, SelectQueryBuilder } from 'kysely';
import type { Queries } from '../../adapters/database/database';
import type { Tables } from '../../adapters/database/tables/index';
import type { Services } from '../services';

/** A whole organization's orders are read team by team, which is how they are indexed. */
export function teamIdsOf(
  { database }: Services,
  orgId: string,
): SelectQueryBuilder<Tables, 'teams', { id: string }> {
  return database.read.selectFrom('teams').select('id').where('teams.orgId', '=', orgId);
}

/** An order goes only to an active member of its own team. */
export async function requireAssignable(
  db: Queries,
  teamId: string,
  userId: string,
): Promise<void> {
  const user = await db
    .selectFrom('users')
    .select(['teamId', 'suspended'])
    .where('id', '=', userId)
    .executeTakeFirst();
  if (user?.teamId !== teamId || user.suspended === 1) throw problem('not_in_team');
}

export async function listTeam(
  { database }: Services,
  { orgId, teamId }: { orgId: string; teamId: string },
  today: string,
): Promise<TeamMember[]> {
  const ordersRankedBelow = (eb: ExpressionBuilder<Tables, 'users'>, rank: number) =>
    eb
      .selectFrom('workOrders')
      .select((inner) => inner.fn.countAll<number>().as('count'))
      .whereRef('workOrders.assigneeId', '=', 'users.id')
      .where('rank', '<', rank)
      .$asScalar();
  const members = await database.read
    .selectFrom('users')
    .select((eb) => [
      'id',
      'displayName',
      'role',
      ordersRankedBelow(eb, FIRST_CLOSED_RANK).as('openOrders'),
      ordersRankedBelow(eb, firstRankDueOn(today)).as('overdueOrders'),
    ])
    .where('orgId', '=', orgId)
    .where('teamId', '=', teamId)
    .where('suspended', '=', 0)
    .execute();
  return members.sort((first, second) => first.displayName.localeCompare(second.displayName));
}
