import {
  isOpenOrderStatus,
  type OrderStatus,
  type OutputOf,
  type WorkOrder,
} from '@road-inspect/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { tellIfOvertaken } from '@/src/context/order-news';
import { useLastingSave } from '@/src/hooks/use-lasting-save';
import { useSession } from '@/src/hooks/use-session';
import { useRequestId } from '@/src/hooks/use-stable';
import { useOrderChange } from '@/src/hooks/work-orders/use-order-change';
import { Button } from '../../ui';
import { REASON_LOOKS, ReasonSheet, useReasonForm } from '../form/ReasonSheet';

const STATUS_AFTER = { cancel: 'cancelled', reopen: 'open' } as const;

function moveFrom(status: OrderStatus): keyof typeof STATUS_AFTER {
  return isOpenOrderStatus(status) ? 'cancel' : 'reopen';
}

/** `order` is as it was when the sheet opened, so a colleague's change never turns Cancel into Reopen. */
function OrderReasonSheet({ order, onClose }: { order: WorkOrder; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const change = useOrderChange('addMilestone');
  const form = useReasonForm();
  const id = useRequestId(form.values);
  const move = moveFrom(order.status);
  const status = STATUS_AFTER[move];

  const tell = (milestone: OutputOf<'addMilestone'>): void => tellIfOvertaken(session, milestone);
  const send = useLastingSave(change, {
    onSaved(milestone) {
      onClose();
      tell(milestone);
    },
    onSavedElsewhere: tell,
  });
  const basis = { basedOnStatus: order.status, basedOnVersion: order.version };
  return (
    <ReasonSheet
      status={status}
      label={t(`orders.${move}.action`)}
      hint={order.defect ? t(`orders.${move}.hint`) : undefined}
      form={form}
      request={change}
      onSubmit={(note) => send({ id, workOrderId: order.id, ...basis, status, note })}
      onClose={onClose}
      testID="order-reason"
    />
  );
}

export function CancelOrReopen({ order }: { order: WorkOrder }): ReactNode {
  const { t } = useTranslation();
  const [seen, setSeen] = useState<WorkOrder | null>(null);
  const move = moveFrom((seen ?? order).status);
  const { icon, tone } = REASON_LOOKS[STATUS_AFTER[move]];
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
      {seen && <OrderReasonSheet order={seen} onClose={() => setSeen(null)} />}
    </>
  );
}
