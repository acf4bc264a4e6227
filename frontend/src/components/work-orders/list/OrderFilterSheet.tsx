import { ORDER_STATUSES, PRIORITIES } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DUE_CHOICES,
  NOBODY,
  type OrderListFilter,
} from '@/src/application/work-orders/order-list-filter';
import { useAccount } from '@/src/hooks/use-session';
import { useTeams } from '@/src/hooks/work-orders/use-teams';
import { DateField, FilterSheet, MultipleChoice, Section, SingleChoice } from '../../ui';
import { useAssigneeChoices } from './use-order-filters';

interface OrderFilterSheetProps {
  filter: OrderListFilter;
  onChange(patch: OrderListFilter): void;
  onClear(): void;
  onClose(): void;
}

export function OrderFilterSheet({ filter, onChange, ...sheet }: OrderFilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const assignees = useAssigneeChoices(filter);
  const teams = useTeams().data ?? [];
  const { user } = useAccount();
  const { dueFrom, dueTo } = filter;
  return (
    <FilterSheet {...sheet} testID="order-filters">
      <Section title={t('orders.field.status')}>
        <MultipleChoice
          label={t('orders.field.status')}
          choices={ORDER_STATUSES.map((value) => ({
            value,
            label: t(`terms.orderStatus.${value}`),
          }))}
          values={filter.status}
          onChange={(status) => onChange({ status })}
          testID="order-filter-status"
        />
      </Section>
      <Section title={t('orders.field.priority')}>
        <MultipleChoice
          label={t('orders.field.priority')}
          choices={PRIORITIES.map((value) => ({ value, label: t(`terms.priority.${value}`) }))}
          values={filter.priority}
          onChange={(priority) => onChange({ priority })}
          testID="order-filter-priority"
        />
      </Section>
      <Section title={t('orders.field.dueDate')}>
        <SingleChoice
          label={t('orders.field.dueDate')}
          choices={DUE_CHOICES.map((value) => ({ value, label: t(`orders.group.${value}`) }))}
          value={filter.due}
          onChange={(due) => onChange({ due: due === filter.due ? undefined : due })}
          testID="order-filter-due"
        />
        {filter.due === 'dates' && (
          <>
            <DateField
              label={t('orders.due.from')}
              value={dueFrom ?? null}
              latest={dueTo}
              onChange={(date) => onChange({ dueFrom: date })}
              onClear={() => onChange({ dueFrom: undefined })}
              testID="order-filter-from"
            />
            <DateField
              label={t('orders.due.to')}
              value={dueTo ?? null}
              earliest={dueFrom}
              onChange={(date) => onChange({ dueTo: date })}
              onClear={() => onChange({ dueTo: undefined })}
              testID="order-filter-to"
            />
          </>
        )}
      </Section>
      {filter.scope !== 'mine' && teams.length > 1 && (
        <Section title={t('orders.field.team')}>
          <SingleChoice
            label={t('orders.field.team')}
            choices={[
              { value: 'all', label: t('orders.scope.organization') },
              ...teams.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={filter.teamId ?? (filter.scope === 'organization' ? 'all' : user.teamId)}
            onChange={(id) =>
              onChange({
                scope: id === 'all' ? 'organization' : 'team',
                teamId: id === 'all' || id === user.teamId ? undefined : id,
                assigneeId: filter.assigneeId === NOBODY ? NOBODY : undefined,
              })
            }
            testID="order-filter-team"
          />
        </Section>
      )}
      {filter.scope !== 'mine' && (
        <Section title={t('orders.field.assignee')}>
          <SingleChoice
            label={t('orders.field.assignee')}
            choices={assignees}
            value={filter.assigneeId}
            onChange={(id) => onChange({ assigneeId: id === filter.assigneeId ? undefined : id })}
            testID="order-filter-assignee"
          />
        </Section>
      )}
    </FilterSheet>
  );
}
