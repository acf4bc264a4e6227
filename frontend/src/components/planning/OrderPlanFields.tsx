import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderPlan } from '@/src/hooks/planning/use-planned-orders';
import { useOrgDate } from '@/src/hooks/use-org-date';
import { DateField, Field } from '../ui';
import { AssignmentPicker } from '../work-orders/form/AssignmentPicker';

export function OrderPlanFields({
  plan,
  onChange,
}: {
  plan: OrderPlan;
  onChange: (patch: Partial<OrderPlan>) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Field label={t('orders.field.assignee')}>
        <AssignmentPicker value={plan} onChange={onChange} />
      </Field>
      <DateField
        label={t('orders.field.dueDate')}
        hint={t('planning.dateHint')}
        value={plan.dueDate}
        earliest={useOrgDate()}
        onChange={(dueDate) => onChange({ dueDate })}
        onClear={() => onChange({ dueDate: null })}
        testID="planning-due"
      />
    </>
  );
}
