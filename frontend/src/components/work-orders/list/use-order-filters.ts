import { useTranslation } from 'react-i18next';
import { NOBODY, type OrderListFilter } from '@/src/application/work-orders/order-list-filter';
import { useFormat } from '@/src/hooks/use-format';
import { useAccount } from '@/src/hooks/use-session';
import { useTeam } from '@/src/hooks/work-orders/use-team';
import { activeFiltersOf, type ActiveFilter, type Choice } from '../../ui';

/** Whom the list can be narrowed to: nobody, or a member of the user's team. */
export function useAssigneeChoices(): Choice<string>[] {
  const { t } = useTranslation();
  const team = useTeam(useAccount().user.teamId).data ?? [];
  return [
    { value: NOBODY, label: t('orders.unassigned') },
    ...team.map(({ id, displayName }) => ({ value: id, label: displayName })),
  ];
}

export function useActiveOrderFilters(filter: OrderListFilter): ActiveFilter<OrderListFilter>[] {
  const { t } = useTranslation();
  const format = useFormat();
  const { scope, status, priority, due, dueFrom, dueTo, assigneeId } = filter;
  const assignee = useAssigneeChoices().find(({ value }) => value === assigneeId);
  const range = [dueFrom, dueTo]
    .map((date) => (date ? format.calendarDate(date) : '…'))
    .join(' – ');
  return activeFiltersOf(filter, {
    scope: scope === 'organization' && t('orders.scope.organization'),
    assigneeId: assigneeId && (assignee?.label ?? t('orders.field.assignee')),
    status: status?.map((value) => t(`terms.orderStatus.${value}`)).join(', '),
    priority: priority?.map((value) => t(`terms.priority.${value}`)).join(', '),
    due: due && (due === 'dates' ? range : t(`orders.group.${due}`)),
  });
}
