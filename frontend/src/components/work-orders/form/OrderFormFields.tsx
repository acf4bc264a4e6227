import {
  addDays,
  DAYS_TO_REPAIR,
  LIMITS,
  PRIORITIES,
  type OrderFields,
  type Priority,
} from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOrgDate } from '@/src/hooks/work-orders/use-org-date';
import { space } from '@/src/theme';
import { Column, DateField, Field, SelectField, TextField } from '../../ui';
import { AssigneePicker } from './AssigneePicker';

interface OrderFormFieldsProps {
  form: UseFormReturn<OrderFields>;
  teamId: string;
  /** While the date is still a proposal, it follows the priority. */
  isDateProposed?: boolean;
}

export function OrderFormFields({ form, teamId, isDateProposed }: OrderFormFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useOrgDate();
  const { control } = form;

  function followPriority(priority: Priority): void {
    if (isDateProposed && !form.getFieldState('dueDate').isTouched)
      form.setValue('dueDate', addDays(today, DAYS_TO_REPAIR[priority]));
  }

  return (
    <Column gap={space.md}>
      <Controller
        control={control}
        name="title"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('orders.field.title')}
            value={field.value}
            onChangeText={field.onChange}
            maxLength={LIMITS.titleLength}
            error={fieldState.error && t('orders.form.titleRequired')}
            testID="order-title"
          />
        )}
      />
      <Controller
        control={control}
        name="priority"
        render={({ field }) => (
          <SelectField
            label={t('orders.field.priority')}
            choices={PRIORITIES.map((value) => ({ value, label: t(`terms.priority.${value}`) }))}
            value={field.value}
            onChange={(priority) => {
              field.onChange(priority);
              followPriority(priority);
            }}
            testID="order-priority"
          />
        )}
      />
      <Controller
        control={control}
        name="dueDate"
        render={({ field, fieldState }) => {
          const setDate = (date: string | null): void =>
            form.setValue('dueDate', date, { shouldDirty: true, shouldTouch: true });
          return (
            <DateField
              label={t('orders.field.dueDate')}
              value={field.value}
              onChange={setDate}
              onClear={() => setDate(null)}
              hint={
                field.value !== null && field.value < today
                  ? t('orders.form.datePassed')
                  : undefined
              }
              error={fieldState.error && t('common.chooseDate')}
              testID="order-due"
            />
          );
        }}
      />
      <Controller
        control={control}
        name="assigneeId"
        render={({ field }) => (
          <Field label={t('orders.field.assignee')}>
            <AssigneePicker teamId={teamId} value={field.value} onChange={field.onChange} />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="description"
        render={({ field }) => (
          <TextField
            multiline
            label={t('orders.field.description')}
            placeholder={t('orders.form.descriptionHint')}
            value={field.value}
            onChangeText={field.onChange}
            maxLength={LIMITS.noteLength}
            testID="order-description"
          />
        )}
      />
    </Column>
  );
}
