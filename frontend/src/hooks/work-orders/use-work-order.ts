import { SECOND_MS, type Milestone, type WorkOrder } from '@road-inspect/domain';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { newerOf } from '@/src/application/live/newer';
import {
  ORDER_KEYS,
  orderCacheOf,
  type TimelinesById,
} from '@/src/application/work-orders/order-cache';
import {
  fetchTimeline,
  isWholeTimeline,
  mergeTimelines,
} from '@/src/application/work-orders/timeline';
import { useSession } from '../use-session';

/** The newest copy on the phone shows at once, be it from a list or from the user's own orders. */
export function useWorkOrder(id: string): {
  query: UseQueryResult<WorkOrder>;
  order: WorkOrder | undefined;
} {
  const session = useSession();
  const cache = orderCacheOf(session);
  const query = useQuery({
    queryKey: ORDER_KEYS.order(id),
    queryFn: async ({ signal }) => {
      const [order, changed] = await cache.withChangesDuring(
        session.api.getWorkOrder({ id }, { signal }),
      );
      return changed.filter((copy) => copy.id === id).reduce(newerOf, order);
    },
  });
  const held = cache.all().find((order) => order.id === id);
  return { query, order: query.data ? newerOf(held, query.data) : held };
}

export interface Timeline {
  query: UseQueryResult<Milestone[]>;
  milestones: Milestone[];
  isWhole: boolean;
}

export function useTimeline(order: WorkOrder): Timeline {
  const { api, queryClient } = useSession();
  const queryKey = ORDER_KEYS.timeline(order.id);
  const query = useQuery({
    queryKey,
    queryFn: async ({ signal }) => {
      const fetched = await fetchTimeline(api, order.id, signal);
      return mergeTimelines(queryClient.getQueryData<Milestone[]>(queryKey), fetched);
    },
    staleTime: 0,
    // A milestone added during the first fetch is in the order's version and not in the reply.
    refetchInterval: ({ state: { data, error } }) =>
      data && !error && !isWholeTimeline(data, order) ? SECOND_MS : false,
  });
  const kept = useQuery<TimelinesById>({ queryKey: ORDER_KEYS.myTimelines, queryFn: skipToken })
    .data?.[order.id];
  const milestones = mergeTimelines(kept, query.data);
  return { query, milestones, isWhole: isWholeTimeline(milestones, order) };
}
