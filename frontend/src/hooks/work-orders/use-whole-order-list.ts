import { LIMITS, selectOrders, type OrderFilter, type WorkOrder } from '@road-inspect/domain';
import { useEffect, useMemo } from 'react';
import { milestonesIn } from '@/src/application/jobs/unsent-steps';
import { orderRecords } from '@/src/application/work-orders/order-records';
import { useUploads } from '../outbox/use-field-work';
import { useRecordList, type RecordList } from '../use-records';
import { useAccount, useOnline, useSession } from '../use-session';
import { useStable } from '../use-stable';
import { statusAfter } from './use-unsent-milestones';

/** A map, a run and a sort by distance need every page. Past this many orders, the user is asked to filter. */
export const MOST_ORDERS_AT_ONCE = 1000;

export interface WholeOrderList extends RecordList<WorkOrder> {
  isCutShort: boolean;
}

/** All the orders of a filter, each with the status that it will have once the outbox is sent. */
export function useWholeOrderList(
  wanted: OrderFilter & { limit?: number },
  isWanted = true,
): WholeOrderList {
  const records = orderRecords(useSession());
  const { user } = useAccount();
  const filter = useStable({ limit: LIMITS.pageRows, ...wanted });
  const list = useRecordList(orderRecords, filter, { isWanted });
  const uploads = useUploads();
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = list.query;
  const isCutShort = hasNextPage && (data?.pages.length ?? 0) * filter.limit >= MOST_ORDERS_AT_ONCE;
  const isOnline = useOnline();
  const needsMore = isWanted && isOnline && hasNextPage && !isCutShort && !isFetching && !isError;
  useEffect(() => {
    if (needsMore) void fetchNextPage();
  }, [needsMore, data, fetchNextPage]);

  const items = useMemo(() => {
    if (!isWanted) return undefined;
    const held = list.items ?? records.select(filter);
    const queued = milestonesIn(uploads);
    const asSent = held.map((order) => {
      const status = statusAfter(
        order,
        queued.filter(({ payload }) => payload.workOrderId === order.id),
      );
      return status === order.status ? order : { ...order, status };
    });
    return list.items || held.length > 0 ? selectOrders(asSent, filter, user) : undefined;
  }, [isWanted, list.items, records, filter, uploads, user]);
  return { ...list, items, isCutShort };
}
