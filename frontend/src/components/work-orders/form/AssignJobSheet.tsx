import {
  isOpenOrderStatus,
  needsAssignee,
  placeOfOrder,
  type OrderJob,
  type WorkOrder,
} from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJobOrders } from '@/src/hooks/jobs/use-job';
import { useOrderChange } from '@/src/hooks/work-orders/use-order-change';
import { Notice, QueryFallback, Sheet } from '../../ui';
import { assignedText, AssignmentSheet } from './AssignmentSheet';

interface AssignJobSheetProps {
  job: OrderJob;
  /** The most pressing of the orders that need someone. */
  first: WorkOrder;
  onClose(): void;
}

/** Assigns those of a job's orders that need someone, and leaves the others with who has them. */
export function AssignJobSheet({ job, first, onClose }: AssignJobSheetProps): ReactNode {
  const { t } = useTranslation();
  const edit = useOrderChange('updateJob');
  const { orders, query } = useJobOrders(job.id);
  const isLoaded = orders !== undefined && orders.length >= job.orderCount;
  const orderIds = (orders ?? [])
    .filter((order) => isOpenOrderStatus(order.status) && needsAssignee(order))
    .map(({ id }) => id);
  if (!isLoaded || (orderIds.length === 0 && edit.isIdle))
    return (
      <Sheet isOpen title={job.name} onClose={onClose}>
        {isLoaded ? <Notice message={assignedText(t, 0)} /> : <QueryFallback query={query} />}
      </Sheet>
    );
  return (
    <AssignmentSheet
      title={job.name}
      subject={t('orders.today.unassigned', { count: orderIds.length })}
      current={first}
      place={placeOfOrder(first)}
      mutation={edit}
      requestFor={(assignment) => ({ id: job.id, orderIds, ...assignment })}
      outcomeOf={(reply) => assignedText(t, reply.orders.length)}
      onClose={onClose}
    />
  );
}
