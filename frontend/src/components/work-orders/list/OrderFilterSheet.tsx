import { ORDER_STATUSES, PRIORITIES } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  DUE_CHOICES,
  NO_ORDER_FILTERS,
  type ListChoices,
} from '@/src/application/work-orders/list-choices';
import { useAssigneeChoices } from '@/src/hooks/work-orders/use-assignee-choices';
import { Button, DateField, MultipleChoice, Row, Section, Sheet, SingleChoice } from '../../ui';

export interface OrderFilterProps {
  choices: ListChoices;
  onChange: (change: Partial<ListChoices>) => void;
}

function AssigneeFilter({ choices, onChange }: OrderFilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('orders.field.assignee')}>
      <SingleChoice
        label={t('orders.field.assignee')}
        choices={useAssigneeChoices()}
        value={choices.assigneeId}
        onChange={(id) => onChange({ assigneeId: id === choices.assigneeId ? null : id })}
        testID="order-filter-assignee"
      />
    </Section>
  );
}

export function OrderFilterSheet({
  choices,
  onChange,
  isOpen,
  onClose,
}: OrderFilterProps & { isOpen: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { dueFrom, dueTo } = choices;
  const footer = (
    <Row>
      <Button kind="bare" label={t('common.clear')} onPress={() => onChange(NO_ORDER_FILTERS)} />
      <Button
        label={t('common.done')}
        onPress={onClose}
        style={styles.done}
        testID="order-filters-done"
      />
    </Row>
  );
  return (
    <Sheet isOpen={isOpen} title={t('common.filters')} onClose={onClose} footer={footer}>
      <Section title={t('orders.field.status')}>
        <MultipleChoice
          label={t('orders.field.status')}
          choices={ORDER_STATUSES.map((value) => ({
            value,
            label: t(`terms.orderStatus.${value}`),
          }))}
          values={choices.status}
          onChange={(status) => onChange({ status })}
          testID="order-filter-status"
        />
      </Section>
      <Section title={t('orders.field.priority')}>
        <MultipleChoice
          label={t('orders.field.priority')}
          choices={PRIORITIES.map((value) => ({ value, label: t(`terms.priority.${value}`) }))}
          values={choices.priority}
          onChange={(priority) => onChange({ priority })}
          testID="order-filter-priority"
        />
      </Section>
      <Section title={t('orders.field.dueDate')}>
        <SingleChoice
          label={t('orders.field.dueDate')}
          choices={DUE_CHOICES.map((value) => ({ value, label: t(`orders.group.${value}`) }))}
          value={choices.due}
          onChange={(due) => onChange({ due: due === choices.due ? null : due })}
          testID="order-filter-due"
        />
        {choices.due === 'dates' && (
          <>
            <DateField
              label={t('orders.due.from')}
              value={dueFrom}
              latest={dueTo ?? undefined}
              onChange={(date) => onChange({ dueFrom: date })}
              onClear={() => onChange({ dueFrom: null })}
              testID="order-filter-from"
            />
            <DateField
              label={t('orders.due.to')}
              value={dueTo}
              earliest={dueFrom ?? undefined}
              onChange={(date) => onChange({ dueTo: date })}
              onClear={() => onChange({ dueTo: null })}
              testID="order-filter-to"
            />
          </>
        )}
      </Section>
      {choices.scope !== 'mine' && <AssigneeFilter choices={choices} onChange={onChange} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ done: { flex: 1 } });
