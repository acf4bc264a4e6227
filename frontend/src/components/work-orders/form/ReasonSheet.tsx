import { LIMITS, noteSchema } from '@road-inspect/domain';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useForm, type Form } from '@/src/hooks/use-form';
import { Button, ErrorNotice, Sheet, TextField } from '../../ui';

export const REASON_LOOKS = {
  cancelled: { icon: 'slash', tone: 'danger' },
  open: { icon: 'rotate-ccw', tone: 'warning' },
} as const;

const reasonSchema = z.object({ note: noteSchema.min(1) });

export function useReasonForm(): Form<{ note: string }> {
  const { t } = useTranslation();
  return useForm(
    { note: '' },
    { schema: reasonSchema, messages: { note: t('orders.fault.note_required') } },
  );
}

interface ReasonSheetProps {
  status: keyof typeof REASON_LOOKS;
  label: string;
  hint: string | undefined;
  form: Form<{ note: string }>;
  request: Pick<UseMutationResult, 'status' | 'error'>;
  onSubmit(note: string): void;
  onClose(): void;
  /** The button gets `<testID>-save`. */
  testID: string;
}

/** Cancelling and reopening need a reason, and the server's answer. */
export function ReasonSheet({
  status,
  label,
  hint,
  form,
  request,
  onSubmit,
  onClose,
  testID,
}: ReasonSheetProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      <ErrorNotice error={request.error} />
      <Button
        kind="tinted"
        {...REASON_LOOKS[status]}
        label={label}
        status={request.status}
        onPress={() => form.submit(({ note }) => onSubmit(note))}
        testID={`${testID}-save`}
      />
    </>
  );
  return (
    <Sheet isOpen title={label} onClose={onClose} footer={footer}>
      <TextField
        {...form.text('note')}
        multiline
        autoFocus
        label={t('orders.field.reason')}
        hint={hint}
        maxLength={LIMITS.noteLength}
        testID={testID}
      />
    </Sheet>
  );
}
