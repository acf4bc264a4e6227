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
import { QueryFallback, Sheet } from '../../ui';
import { AssignmentSheet, showReassigned } from './AssignmentSheet';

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
  if (!orders || orders.length < job.orderCount)
    return (
      <Sheet isOpen title={job.name} onClose={onClose}>
        <QueryFallback query={query} />
      </Sheet>
    );
  const needing = orders.filter((order) => isOpenOrderStatus(order.status) && needsAssignee(order));
  const orderIds = needing.map(({ id }) => id);

  function report(count: number): void {
    onClose();
    showReassigned(t, count);
  }

  return (
    <AssignmentSheet
      title={job.name}
      subject={t('orders.today.unassigned', { count: needing.length })}
      current={first}
      place={placeOfOrder(first)}
      request={edit}
      onChoose={(assignment) =>
        orderIds.length === 0
          ? report(0)
          : edit.mutate(
              { id: job.id, orderIds, ...assignment },
              { onSuccess: (reply) => report(reply.orders.length) },
            )
      }
      onClose={onClose}
    />
  );
}
