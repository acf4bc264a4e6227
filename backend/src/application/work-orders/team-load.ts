import { canTakeOrders, FIRST_CLOSED_RANK, firstRankDueOn, type Team } from '@road-inspect/domain';
import type { Services } from '../services';
import { teamIdsOf } from './team';

type Load = Pick<Team, 'openOrders' | 'overdueOrders'>;

function sumOf(loads: readonly Load[]): Load {
  return {
    openOrders: loads.reduce((sum, load) => sum + load.openOrders, 0),
    overdueOrders: loads.reduce((sum, load) => sum + load.overdueOrders, 0),
  };
}

/** Every team by name, with who holds how many of its open orders. */
export async function listTeamLoads(
  services: Services,
  orgId: string,
  today: string,
): Promise<Team[]> {
  const { read } = services.database;
  const [teams, users, loads] = await Promise.all([
    read.selectFrom('teams').select(['id', 'name']).where('orgId', '=', orgId).execute(),
    read
      .selectFrom('users')
      .select(['id', 'displayName', 'role', 'teamId', 'suspended'])
      .where('orgId', '=', orgId)
      .execute(),
    read
      .selectFrom('workOrders')
      .select(({ fn }) => [
        'teamId',
        'assigneeId',
        fn.countAll<number>().as('openOrders'),
        fn.countAll<number>().filterWhere('rank', '<', firstRankDueOn(today)).as('overdueOrders'),
      ])
      .where('teamId', 'in', teamIdsOf(services, orgId))
      .where('rank', '<', FIRST_CLOSED_RANK)
      .groupBy(['teamId', 'assigneeId'])
      .execute(),
  ]);
  users.sort((first, second) => first.displayName.localeCompare(second.displayName));
  teams.sort((first, second) => first.name.localeCompare(second.name));

  return teams.map(({ id, name }) => {
    const ownLoads = loads.filter(({ teamId }) => teamId === id);
    const members: Team['members'] = [];
    const formerMembers: Team['formerMembers'] = [];
    for (const { teamId, suspended, ...user } of users) {
      const isSuspended = suspended === 1;
      const member = { ...user, ...sumOf(ownLoads.filter((load) => load.assigneeId === user.id)) };
      if (canTakeOrders({ teamId, isSuspended }, id)) members.push(member);
      else if (member.openOrders > 0) formerMembers.push({ ...member, isSuspended });
    }
    const total = sumOf(ownLoads);
    const unassignedOrders = total.openOrders - sumOf(members).openOrders;
    return { id, name, members, formerMembers, ...total, unassignedOrders };
  });
}
