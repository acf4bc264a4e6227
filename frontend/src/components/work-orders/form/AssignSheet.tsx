import { placeOfOrder, type WorkOrder } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/src/context/overlays';
import { useOrderChange } from '@/src/hooks/work-orders/use-order-change';
import { AssignmentSheet } from './AssignmentSheet';

interface AssignSheetProps {
  order: WorkOrder;
  firstTeamId?: string | undefined;
  onClose(): void;
}

export function AssignSheet({ order, ...sheet }: AssignSheetProps): ReactNode {
  const { t } = useTranslation();
  const edit = useOrderChange('updateWorkOrder');

  function confirm({ number, assigneeName, teamName }: WorkOrder): void {
    sheet.onClose();
    const message = assigneeName
      ? t('orders.assign.done', { number, name: assigneeName })
      : t('orders.assign.leftToTeam', { number, team: teamName });
    showToast({ tone: 'live', message });
  }

  return (
    <AssignmentSheet
      {...sheet}
      title={t('orders.assign.title', { number: order.number })}
      subject={order.title}
      current={order}
      request={edit}
      onChoose={(assignment) =>
        edit.mutate({ id: order.id, ...assignment }, { onSuccess: confirm })
      }
      place={placeOfOrder(order)}
    />
  );
}
