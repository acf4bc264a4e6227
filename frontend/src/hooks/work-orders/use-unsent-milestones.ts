import { isOpenOrderStatus, type OrderStatus, type WorkOrder } from '@road-inspect/domain';
import { milestonesIn } from '@/src/application/jobs/unsent-steps';
import type { PendingUpload } from '@/src/application/outbox/stored-work';
import { useUploads } from '../outbox/use-field-work';

export interface UnsentMilestones {
  /** Oldest first. */
  unsent: PendingUpload<'milestone'>[];
  /** The order's status once these have arrived. */
  status: OrderStatus;
}

/** `unsent` are the order's own, oldest first. */
export function statusAfter(
  order: WorkOrder,
  unsent: readonly PendingUpload<'milestone'>[],
): OrderStatus {
  return unsent
    .filter(({ failure }) => failure?.reason !== 'refused')
    .reduce((current, { payload: { basedOnStatus, status = current } }) => {
      const missedHold = current === 'on_hold' && basedOnStatus !== 'on_hold';
      return isOpenOrderStatus(current) && !missedHold ? status : current;
    }, order.status);
}

export function useUnsentMilestones(order: WorkOrder): UnsentMilestones {
  const unsent = milestonesIn(useUploads()).filter(
    ({ payload }) => payload.workOrderId === order.id,
  );
  return { unsent, status: statusAfter(order, unsent) };
}
