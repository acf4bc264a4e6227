import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/src/hooks/use-format';
import { useAssigneeChoices } from '@/src/hooks/work-orders/use-assignee-choices';
import { RemovableChip, Row } from '../../ui';
import type { OrderFilterProps } from './OrderFilterSheet';

function AssigneeChip({ choices, onChange }: OrderFilterProps): ReactNode {
  const { t } = useTranslation();
  const chosen = useAssigneeChoices().find(({ value }) => value === choices.assigneeId);
  return (
    <RemovableChip
      label={chosen?.label ?? t('orders.field.assignee')}
      onRemove={() => onChange({ assigneeId: null })}
    />
  );
}

/** The filters in force, each removed by a tap. */
export function OrderFilterChips({ choices, onChange }: OrderFilterProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, priority, due, dueFrom, dueTo, assigneeId } = choices;
  const range = [dueFrom, dueTo]
    .map((date) => (date ? format.calendarDate(date) : '…'))
    .join(' – ');
  return (
    <Row wrap>
      {choices.scope === 'organization' && (
        <RemovableChip
          label={t('orders.scope.organization')}
          onRemove={() => onChange({ scope: 'team' })}
        />
      )}
      {assigneeId !== null && <AssigneeChip choices={choices} onChange={onChange} />}
      {status.length > 0 && (
        <RemovableChip
          label={status.map((value) => t(`terms.orderStatus.${value}`)).join(', ')}
          onRemove={() => onChange({ status: [] })}
        />
      )}
      {priority.length > 0 && (
        <RemovableChip
          label={priority.map((value) => t(`terms.priority.${value}`)).join(', ')}
          onRemove={() => onChange({ priority: [] })}
        />
      )}
      {due !== null && (
        <RemovableChip
          label={due === 'dates' ? range : t(`orders.group.${due}`)}
          onRemove={() => onChange({ due: null })}
          testID="orders-due-chip"
        />
      )}
    </Row>
  );
}
