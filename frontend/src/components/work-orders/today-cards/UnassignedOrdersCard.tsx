import type { Today, WorkOrder } from '@road-inspect/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NOBODY } from '@/src/application/work-orders/order-list-filter';
import { IconButton, TaskCard } from '../../ui';
import { AssignJobSheet } from '../form/AssignJobSheet';
import { AssignSheet } from '../form/AssignSheet';
import { OrderDigestRows } from './OrderDigestRows';
import { showOpenOrders } from './OrderTaskCards';

export function UnassignedOrdersCard({ today }: { today: Today }): ReactNode {
  const { t } = useTranslation();
  const [assigning, setAssigning] = useState<WorkOrder | null>(null);
  const close = (): void => setAssigning(null);
  const { unassigned } = today.orders;
  const assignRow = (order: WorkOrder): ReactNode => (
    <IconButton
      isActive
      icon="user-plus"
      label={
        order.job
          ? `${t('orders.assign.action')}: ${order.job.name}`
          : t('orders.assign.title', { number: order.number })
      }
      onPress={() => setAssigning(order)}
      testID={`today-assign-${order.number}`}
    />
  );
  return (
    <>
      {unassigned?.count ? (
        <TaskCard
          icon="user-x"
          tone={unassigned.items[0]?.priority === 'urgent' ? 'danger' : 'warning'}
          isPressing
          eyebrow={t('orders.unassigned')}
          title={t('orders.today.unassigned', { count: unassigned.count })}
          action={{
            label: t('orders.today.showUnassigned'),
            onPress: () => showOpenOrders({ scope: 'organization', assigneeId: NOBODY }),
          }}
          testID="today-unassigned"
        >
          <OrderDigestRows orders={unassigned.items} actionFor={assignRow} />
        </TaskCard>
      ) : null}
      {assigning?.job ? (
        <AssignJobSheet job={assigning.job} first={assigning} onClose={close} />
      ) : (
        assigning && <AssignSheet order={assigning} onClose={close} />
      )}
    </>
  );
}
