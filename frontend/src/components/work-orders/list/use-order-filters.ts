import { useTranslation } from 'react-i18next';
import { NOBODY, type OrderListFilter } from '@/src/application/work-orders/order-list-filter';
import { useFormat } from '@/src/hooks/use-format';
import { useAccount } from '@/src/hooks/use-session';
import { useTeams } from '@/src/hooks/work-orders/use-teams';
import { activeFiltersOf, type ActiveFilter, type Choice } from '../../ui';

/** Whom the list can be narrowed to: nobody, or someone who has or can have the listed teams' orders. */
export function useAssigneeChoices({
  scope,
  teamId,
  assigneeId,
}: OrderListFilter): Choice<string>[] {
  const { t } = useTranslation();
  const { user } = useAccount();
  const listedTeamId = teamId ?? (scope === 'organization' ? null : user.teamId);
  const people = (useTeams().data ?? []).flatMap(({ id, members, formerMembers }) =>
    [...members, ...formerMembers].filter(
      (person) => listedTeamId === null || id === listedTeamId || person.id === assigneeId,
    ),
  );
  const names = new Map(people.map(({ id, displayName }) => [id, displayName]));
  return [
    { value: NOBODY, label: t('orders.unassigned') },
    ...[...names].map(([value, label]) => ({ value, label })),
  ];
}

export function useListedTeamsName({ scope, teamId }: OrderListFilter): string | undefined {
  const { t } = useTranslation();
  const { user } = useAccount();
  const teams = useTeams().data;
  if (teamId) return teams?.find(({ id }) => id === teamId)?.name;
  return scope === 'organization' ? t('orders.scope.organization') : user.teamName;
}

export function useActiveOrderFilters(filter: OrderListFilter): ActiveFilter<OrderListFilter>[] {
  const { t } = useTranslation();
  const format = useFormat();
  const { scope, status, priority, due, dueFrom, dueTo, assigneeId } = filter;
  const assignee = useAssigneeChoices(filter).find(({ value }) => value === assigneeId);
  const teamName = useListedTeamsName(filter);
  const range = [dueFrom, dueTo]
    .map((date) => (date ? format.calendarDate(date) : '…'))
    .join(' – ');
  return activeFiltersOf(filter, {
    scope: scope === 'organization' && t('orders.scope.organization'),
    teamId: filter.teamId && (teamName ?? t('orders.field.team')),
    assigneeId: assigneeId && (assignee?.label ?? t('orders.field.assignee')),
    status: status?.map((value) => t(`terms.orderStatus.${value}`)).join(', '),
    priority: priority?.map((value) => t(`terms.priority.${value}`)).join(', '),
    due: due && (due === 'dates' ? range : t(`orders.group.${due}`)),
  });
}
