import { placeOfOrder, type WorkOrder } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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

  return (
    <AssignmentSheet
      {...sheet}
      title={t('orders.assign.title', { number: order.number })}
      subject={order.title}
      current={order}
      mutation={edit}
      requestFor={(assignment) => ({ id: order.id, ...assignment })}
      outcomeOf={({ number, assigneeName, teamName }) =>
        assigneeName
          ? t('orders.assign.done', { number, name: assigneeName })
          : t('orders.assign.leftToTeam', { number, team: teamName })
      }
      place={placeOfOrder(order)}
    />
  );
}
