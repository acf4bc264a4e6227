import type { WorkOrder } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/src/context/overlays';
import { useOrderChange } from '@/src/hooks/work-orders/use-order-change';
import { AppText, ErrorNotice, Sheet } from '../../ui';
import { AssigneePicker } from './AssigneePicker';

/** One tap on a person assigns the order. */
export function AssignSheet({
  order,
  onClose,
}: {
  order: WorkOrder;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const edit = useOrderChange('updateWorkOrder');

  function confirm({ number, assigneeName }: WorkOrder): void {
    onClose();
    showToast({ tone: 'live', message: t('orders.assign.done', { number, name: assigneeName }) });
  }

  return (
    <Sheet
      isOpen
      title={t('orders.assign.title', { number: order.number })}
      onClose={onClose}
      footer={edit.error && <ErrorNotice error={edit.error} />}
    >
      <AppText tone="secondary">{order.title}</AppText>
      <AssigneePicker
        teamId={order.teamId}
        value={(edit.isPending && edit.variables.assigneeId) || order.assigneeId}
        onChange={(assigneeId) =>
          !edit.isPending && edit.mutate({ id: order.id, assigneeId }, { onSuccess: confirm })
        }
        onlyPeople
      />
    </Sheet>
  );
}
