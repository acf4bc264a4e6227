import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateInput, type DateInputProps } from './DateInput';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';

interface DateFieldProps extends FieldProps, Omit<DateInputProps, 'trailing'> {
  /** Offers to take the date away again. */
  onClear?: () => void;
}

/** A calendar date as YYYY-MM-DD, which no time zone shifts. */
export function DateField({ hint, error, onClear, ...input }: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const clear = onClear && input.value !== null && (
    <IconButton
      kind="bare"
      icon="x"
      label={t('common.remove', { name: input.label })}
      onPress={onClear}
    />
  );
  return (
    <Field label={input.label} hint={hint} error={error}>
      <DateInput {...input} trailing={clear} />
    </Field>
  );
}
