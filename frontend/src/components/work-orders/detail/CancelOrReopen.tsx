import {
  isOpenOrderStatus,
  LIMITS,
  milestoneFault,
  orderMoveOf,
  type OrderStatus,
  type WorkOrder,
} from '@road-inspect/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/src/context/overlays';
import { useCancelOrReopen } from '@/src/hooks/work-orders/use-order-changes';
import { newId } from '@/src/services/new-id';
import { Button, ErrorNotice, Sheet, TextField } from '../../ui';

const MOVES = {
  cancel: { status: 'cancelled', icon: 'slash', tone: 'danger' },
  reopen: { status: 'open', icon: 'rotate-ccw', tone: 'warning' },
} as const;

function moveFrom(status: OrderStatus): keyof typeof MOVES {
  return isOpenOrderStatus(status) ? 'cancel' : 'reopen';
}

export function CancelOrReopen({ order }: { order: WorkOrder }): ReactNode {
  const { t } = useTranslation();
  const change = useCancelOrReopen();
  // Held while the sheet is open, so that a colleague's change never turns Cancel into Reopen under the thumb.
  const [seenStatus, setSeenStatus] = useState<OrderStatus | null>(null);
  const [note, setNote] = useState('');
  const [hasTried, setTried] = useState(false);
  const basedOnStatus = seenStatus ?? order.status;
  const move = moveFrom(basedOnStatus);
  const { status, icon, tone } = MOVES[move];
  const fault = milestoneFault(orderMoveOf(basedOnStatus, status), note, 0);
  // One id for one content, so that trying again after a lost reply doubles nothing.
  const milestone = useMemo(
    () => ({ id: newId(), workOrderId: order.id, basedOnStatus, status, note }),
    [order.id, basedOnStatus, status, note],
  );

  function close(): void {
    setSeenStatus(null);
    setTried(false);
    change.reset();
  }

  function submit(): void {
    setTried(true);
    if (fault) return;
    change.mutate(milestone, {
      onSuccess: ({ arrivedAfterClosing }) => {
        close();
        setNote('');
        if (arrivedAfterClosing)
          showToast({
            tone: 'warning',
            message: t('orders.closedMeanwhile', { number: order.number }),
          });
      },
    });
  }

  const label = t(`orders.${move}.action`);
  const footer = (
    <>
      <ErrorNotice error={change.error} />
      <Button
        kind="tinted"
        tone={tone}
        icon={icon}
        label={label}
        status={change.status}
        onPress={submit}
        testID="order-reason-save"
      />
    </>
  );
  return (
    <>
      <Button
        kind="tinted"
        tone={tone}
        icon={icon}
        label={label}
        onPress={() => setSeenStatus(order.status)}
        testID={`order-${move}`}
      />
      <Sheet isOpen={seenStatus !== null} title={label} onClose={close} footer={footer}>
        <TextField
          multiline
          autoFocus
          label={t('orders.field.reason')}
          hint={order.defect ? t(`orders.${move}.hint`) : undefined}
          error={hasTried && fault ? t(`orders.fault.${fault}`) : undefined}
          value={note}
          onChangeText={setNote}
          maxLength={LIMITS.noteLength}
          testID="order-reason"
        />
      </Sheet>
    </>
  );
}
