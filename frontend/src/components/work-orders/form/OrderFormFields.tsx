import {
  addDays,
  DAYS_TO_REPAIR,
  LIMITS,
  orderFieldsSchema,
  PRIORITIES,
  type OrderFields,
  type Priority,
} from '@road-inspect/domain';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm, type Form } from '@/src/hooks/use-form';
import { useOrgDate } from '@/src/hooks/use-org-date';
import { space } from '@/src/theme';
import { Column, DateField, Field, SelectField, TextField } from '../../ui';
import { AssignmentPicker } from './AssignmentPicker';

export function useOrderForm(
  initial: OrderFields,
): Form<OrderFields> & { changes: Partial<OrderFields> } {
  const { t } = useTranslation();
  const messages = { title: t('orders.form.titleRequired'), dueDate: t('common.chooseDate') };
  return useForm(initial, { schema: orderFieldsSchema, messages });
}

interface OrderFormFieldsProps {
  form: Form<OrderFields>;
  /** Until another is chosen. */
  teamId: string;
  /** While the date is still a proposal, it follows the priority. */
  isDateProposed?: boolean;
}

export function OrderFormFields({ form, teamId, isDateProposed }: OrderFormFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useOrgDate();
  const followsPriority = useRef(isDateProposed);
  const { dueDate } = form.values;

  function setDueDate(date: string | null): void {
    followsPriority.current = false;
    form.set({ dueDate: date });
  }

  function setPriority(priority: Priority): void {
    form.set({
      priority,
      dueDate: followsPriority.current ? addDays(today, DAYS_TO_REPAIR[priority]) : dueDate,
    });
  }

  return (
    <Column gap={space.md}>
      <TextField
        {...form.text('title')}
        label={t('orders.field.title')}
        maxLength={LIMITS.titleLength}
        testID="order-title"
      />
      <SelectField
        {...form.field('priority')}
        label={t('orders.field.priority')}
        choices={PRIORITIES.map((value) => ({ value, label: t(`terms.priority.${value}`) }))}
        onChange={setPriority}
        testID="order-priority"
      />
      <DateField
        {...form.field('dueDate')}
        label={t('orders.field.dueDate')}
        onChange={setDueDate}
        onClear={() => setDueDate(null)}
        hint={dueDate !== null && dueDate < today ? t('orders.form.datePassed') : undefined}
        testID="order-due"
      />
      <Field label={t('orders.field.assignee')}>
        <AssignmentPicker
          value={{ teamId: form.values.teamId ?? teamId, assigneeId: form.values.assigneeId }}
          onChange={form.set}
        />
      </Field>
      <TextField
        {...form.text('description')}
        multiline
        label={t('orders.field.description')}
        placeholder={t('orders.form.descriptionHint')}
        maxLength={LIMITS.noteLength}
        testID="order-description"
      />
    </Column>
  );
}
