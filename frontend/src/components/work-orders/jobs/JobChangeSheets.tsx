import { LIMITS, type Assignment, type WorkOrder } from '@road-inspect/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { stepsFor } from '@/src/application/jobs/job-step-form';
import { useLastingSave } from '@/src/hooks/use-lasting-save';
import { useOrgDate } from '@/src/hooks/use-org-date';
import { useAccount } from '@/src/hooks/use-session';
import { useRequestId } from '@/src/hooks/use-stable';
import { useOrderChange } from '@/src/hooks/work-orders/use-order-change';
import { newId } from '@/src/services/new-id';
import { Button, DateField, ErrorNotice, Field, Sheet, TextField } from '../../ui';
import { AssignmentPicker } from '../form/AssignmentPicker';
import { ReasonSheet, useReasonForm } from '../form/ReasonSheet';

interface JobChangeProps {
  jobId: string;
  orders: readonly WorkOrder[];
  onDone: (count: number) => void;
  onClose: () => void;
}

/** Changes only what the user touches, so orders with different assignees or dates keep their own. */
export function JobEditSheet({ jobId, orders, onDone, onClose }: JobChangeProps): ReactNode {
  const { t } = useTranslation();
  const today = useOrgDate();
  const { user } = useAccount();
  const edit = useOrderChange('updateJob');
  const [assignment, setAssignment] = useState<Assignment | null>(null);
  const [dueDate, setDueDate] = useState<string | null>(null);
  const [note, setNote] = useState('');
  const { teamId, assigneeId } = orders[0] ?? { teamId: user.teamId, assigneeId: null };
  const isShared = orders.every((order) => order.assigneeId === assigneeId);

  const send = useLastingSave(edit, {
    onSaved: (reply) => onDone(reply.orders.length),
  });
  const save = (): void =>
    send({
      id: jobId,
      orderIds: orders.map(({ id }) => id),
      ...assignment,
      ...(dueDate && { dueDate }),
      note,
    });
  const footer = (
    <>
      <ErrorNotice error={edit.error} />
      <Button
        label={
          assignment || dueDate
            ? `${t('common.save')} · ${t('jobs.orders', { count: orders.length })}`
            : t('jobs.nothingChanged')
        }
        disabled={!assignment && !dueDate}
        status={edit.status}
        onPress={save}
        testID="job-edit-save"
      />
    </>
  );
  return (
    <Sheet isOpen title={t('jobs.action.edit')} onClose={onClose} footer={footer}>
      <Field label={t('orders.field.assignee')}>
        <AssignmentPicker
          value={assignment ?? { teamId, assigneeId: isShared ? assigneeId : undefined }}
          onChange={setAssignment}
        />
      </Field>
      <DateField
        label={t('orders.field.dueDate')}
        hint={t('jobs.keepDates')}
        value={dueDate}
        earliest={today}
        onChange={setDueDate}
        onClear={() => setDueDate(null)}
        testID="job-due"
      />
      <TextField
        multiline
        label={t('orders.field.note')}
        value={note}
        onChangeText={setNote}
        maxLength={LIMITS.noteLength}
        testID="job-edit-note"
      />
    </Sheet>
  );
}

export function JobReasonSheet({
  jobId,
  orders,
  status,
  onDone,
  onClose,
}: JobChangeProps & { status: 'cancelled' | 'open' }): ReactNode {
  const { t } = useTranslation();
  const change = useOrderChange('addJobMilestone');
  const form = useReasonForm();
  const requestId = useRequestId(form.values);
  // The ids last as long as the reason does, so that trying again after a lost reply doubles nothing.
  const milestones = useMemo(() => (requestId ? stepsFor(orders, newId) : []), [orders, requestId]);

  const send = useLastingSave(change, {
    onSaved: (reply) =>
      onDone(reply.milestones.filter((step) => step.status !== step.previousStatus).length),
  });
  return (
    <ReasonSheet
      status={status}
      label={t(`jobs.action.${status}`)}
      hint={t('jobs.orders', { count: orders.length })}
      form={form}
      request={change}
      onSubmit={(note) => send({ jobId, status, note, milestones })}
      onClose={onClose}
      testID="job-reason"
    />
  );
}
