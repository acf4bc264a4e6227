import {
  SECOND_MS,
  selectOrders,
  type Milestone,
  type OrderFilter,
  type WorkOrder,
} from '@road-inspect/domain';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  myTimelinesKey,
  orderRecords,
  timelineKey,
} from '@/src/application/work-orders/order-records';
import {
  fetchTimeline,
  isWholeTimeline,
  mergeTimelines,
} from '@/src/application/work-orders/timeline';
import { useRecordList, type RecordList } from '../use-records';
import { useAccount, useSession } from '../use-session';

/** While the server has not answered, the orders that the phone holds are shown, if any match. */
export function useOrderList(filter: OrderFilter, isWanted = true): RecordList<WorkOrder> {
  const records = orderRecords(useSession());
  const { user } = useAccount();
  const list = useRecordList(orderRecords, filter, { isWanted });
  const { data, isError } = list.query;
  // Selected again, since an order's exact number finds that order alone.
  const items = selectOrders(list.items ?? (isError ? [] : records.select(filter)), filter, user);
  return { ...list, items: data || items.length > 0 ? items : undefined };
}

export interface Timeline {
  query: UseQueryResult<Milestone[]>;
  milestones: Milestone[];
  isWhole: boolean;
}

export function useTimeline(order: WorkOrder): Timeline {
  const { api, queryClient } = useSession();
  const queryKey = timelineKey(order.id);
  const query = useQuery({
    queryKey,
    queryFn: async ({ signal }) => {
      const fetched = await fetchTimeline(api, order.id, signal);
      return mergeTimelines(queryClient.getQueryData(queryKey), fetched);
    },
    staleTime: 0,
    // A milestone added during the first fetch is in the order's version and not in the reply.
    refetchInterval: ({ state: { data, error } }) =>
      data && !error && !isWholeTimeline(data, order) ? SECOND_MS : false,
  });
  const kept = useQuery<Record<string, Milestone[]>>({
    queryKey: myTimelinesKey(),
    queryFn: skipToken,
  }).data?.[order.id];
  const milestones = mergeTimelines(kept, query.data);
  return { query, milestones, isWhole: isWholeTimeline(milestones, order) };
}
