import {
  isOpenOrderStatus,
  LIMITS,
  noteSchema,
  type OrderStatus,
  type OutputOf,
  type WorkOrder,
} from '@road-inspect/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { tellIfOvertaken } from '@/src/context/order-news';
import { useForm } from '@/src/hooks/use-form';
import { useLastingSave } from '@/src/hooks/use-lasting-save';
import { useSession } from '@/src/hooks/use-session';
import { useRequestId } from '@/src/hooks/use-stable';
import { useOrderChange } from '@/src/hooks/work-orders/use-order-change';
import { Button, ErrorNotice, Sheet, TextField } from '../../ui';

const MOVES = {
  cancel: { status: 'cancelled', icon: 'slash', tone: 'danger' },
  reopen: { status: 'open', icon: 'rotate-ccw', tone: 'warning' },
} as const;

function moveFrom(status: OrderStatus): keyof typeof MOVES {
  return isOpenOrderStatus(status) ? 'cancel' : 'reopen';
}

export const reasonSchema = z.object({ note: noteSchema.min(1) });

/** `order` is as it was when the sheet opened, so a colleague's change never turns Cancel into Reopen. */
function ReasonSheet({ order, onClose }: { order: WorkOrder; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const change = useOrderChange('addMilestone');
  const form = useForm(
    { note: '' },
    { schema: reasonSchema, messages: { note: t('orders.fault.note_required') } },
  );
  const id = useRequestId(form.values);
  const move = moveFrom(order.status);
  const { status, ...look } = MOVES[move];
  const label = t(`orders.${move}.action`);

  const tell = (milestone: OutputOf<'addMilestone'>): void => tellIfOvertaken(session, milestone);
  const send = useLastingSave(change, {
    onSaved(milestone) {
      onClose();
      tell(milestone);
    },
    onSavedElsewhere: tell,
  });
  const basis = { basedOnStatus: order.status, basedOnVersion: order.version };
  const submit = (): void =>
    form.submit(({ note }) => send({ id, workOrderId: order.id, ...basis, status, note }));

  const footer = (
    <>
      <ErrorNotice error={change.error} />
      <Button
        kind="tinted"
        {...look}
        label={label}
        status={change.status}
        onPress={submit}
        testID="order-reason-save"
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
        hint={order.defect ? t(`orders.${move}.hint`) : undefined}
        maxLength={LIMITS.noteLength}
        testID="order-reason"
      />
    </Sheet>
  );
}

export function CancelOrReopen({ order }: { order: WorkOrder }): ReactNode {
  const { t } = useTranslation();
  const [seen, setSeen] = useState<WorkOrder | null>(null);
  const move = moveFrom((seen ?? order).status);
  const { icon, tone } = MOVES[move];
  return (
    <>
      <Button
        kind="tinted"
        tone={tone}
        icon={icon}
        label={t(`orders.${move}.action`)}
        onPress={() => setSeen(order)}
        testID={`order-${move}`}
      />
      {seen && <ReasonSheet order={seen} onClose={() => setSeen(null)} />}
    </>
  );
}
