import { isOpenOrderStatus, type OrderStatus, type WorkOrder } from '@road-inspect/domain';
import type { PendingUpload } from '@/src/application/outbox/stored-work';
import { useUnsent } from '../outbox/use-field-work';

export interface UnsentMilestones {
  /** Oldest first. */
  unsent: PendingUpload<'milestone'>[];
  /** The order's status once these have arrived. */
  status: OrderStatus;
}

export function useUnsentMilestones(order: WorkOrder): UnsentMilestones {
  const unsent = useUnsent('milestone').filter(({ payload }) => payload.workOrderId === order.id);
  const status = unsent
    .filter(({ failure }) => failure?.reason !== 'refused')
    .reduce(
      (current, { payload }) =>
        isOpenOrderStatus(current) ? (payload.status ?? current) : current,
      order.status,
    );
  return { unsent, status };
}
