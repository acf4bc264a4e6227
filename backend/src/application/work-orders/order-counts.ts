import {
  dateInZone,
  FIRST_CLOSED_RANK,
  firstRankDueOn,
  type Organization,
} from '@road-inspect/domain';
import type { Services } from '../services';
import { teamIdsOf } from './team';

/** Due dates are judged by the organization's calendar. */
export function todayFor({ now }: Services, { timeZone }: Pick<Organization, 'timeZone'>): string {
  return dateInZone(now(), timeZone);
}

/** The whole organization's open orders, and how many of them are overdue. */
export async function countWorkOrders(
  services: Services,
  organization: Pick<Organization, 'id' | 'timeZone'>,
): Promise<{ open: number; overdue: number }> {
  const firstOnTime = firstRankDueOn(todayFor(services, organization));
  return services.database.read
    .selectFrom('workOrders')
    .select(({ fn }) => [
      fn.countAll<number>().as('open'),
      fn.countAll<number>().filterWhere('rank', '<', firstOnTime).as('overdue'),
    ])
    .where('teamId', 'in', teamIdsOf(services, organization.id))
    .where('rank', '<', FIRST_CLOSED_RANK)
    .executeTakeFirstOrThrow();
}
