import { canTakeOrders, FIRST_CLOSED_RANK, problem, type Assignment } from '@road-inspect/domain';
import type { Expression, ExpressionBuilder, SelectQueryBuilder, SqlBool } from 'kysely';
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

export function findTeam(db: Queries, orgId: string, id: string): Promise<{ name: string }> {
  return db
    .selectFrom('teams')
    .select('name')
    .where('id', '=', id)
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow(() => problem('not_found', 'No such team'));
}

export async function findAssignee(
  db: Queries,
  id: string | null,
): Promise<
  { displayName: string; orgId: string; teamId: string; isSuspended: boolean } | undefined
> {
  if (id === null) return undefined;
  const user = await db
    .selectFrom('users')
    .select(['displayName', 'orgId', 'teamId', 'suspended'])
    .where('id', '=', id)
    .executeTakeFirst();
  return user && { ...user, isSuspended: user.suspended === 1 };
}

/** The team must be the organization's, and the assignee one of its active members. */
export async function requireAssignment(
  db: Queries,
  orgId: string,
  { teamId, assigneeId }: Assignment,
): Promise<void> {
  await findTeam(db, orgId, teamId);
  if (assigneeId !== null && !canTakeOrders(await findAssignee(db, assigneeId), teamId))
    throw problem('not_in_team');
}

/** `needsAssignee` in SQL. */
export function needingAssignee(eb: ExpressionBuilder<Tables, 'workOrders'>): Expression<SqlBool> {
  const ableAssignee = eb
    .selectFrom('users')
    .select('users.id')
    .whereRef('users.id', '=', 'workOrders.assigneeId')
    .whereRef('users.teamId', '=', 'workOrders.teamId')
    .where('users.suspended', '=', 0);
  return eb('assigneeId', 'is', null).or(
    eb('rank', '<', FIRST_CLOSED_RANK).and(eb.not(eb.exists(ableAssignee))),
  );
}
