import { selectOrders, type OrderFilter, type WorkOrder } from '@road-inspect/domain';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { newestOfEach } from '@/src/application/live/newer';
import { ORDER_KEYS, orderCacheOf } from '@/src/application/work-orders/order-cache';
import { useAccount, useOnline, useSession } from '../use-session';

const PAGE_ROWS = 30;

export interface OrderList {
  query: UseInfiniteQueryResult<unknown>;
  /** Undefined until there is something to show. */
  orders: WorkOrder[] | undefined;
  count: { total: number; totalIsExact: boolean } | undefined;
}

/** With no connection, the filter is applied to every order that the phone holds. */
export function useOrderList(filter: OrderFilter): OrderList {
  const session = useSession();
  const { user } = useAccount();
  const online = useOnline();
  const cache = orderCacheOf(session);
  const query = useInfiniteQuery({
    queryKey: ORDER_KEYS.list(filter),
    queryFn: async ({ pageParam: cursor, signal }) => {
      const fetching = session.api.listWorkOrders(
        { ...filter, cursor, limit: PAGE_ROWS },
        { signal },
      );
      const [page, changed] = await cache.withChangesDuring(fetching);
      return { ...page, items: [...page.items, ...changed] };
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor ?? undefined,
    subscribed: useIsFocused(),
  });

  const fetched = query.data?.pages.flatMap(({ items }) => items);
  // Filtered again, since a live event may have moved an order into the list, within it or out of it.
  if (online && fetched) {
    const orders = selectOrders(newestOfEach(fetched), filter, user);
    const first = query.hasNextPage ? query.data?.pages[0] : undefined;
    const { total = orders.length, totalIsExact = true } = first ?? {};
    return {
      query,
      orders,
      count: { total: totalIsExact ? total : Math.max(total, orders.length), totalIsExact },
    };
  }
  const held = online && query.isError ? [] : selectOrders(cache.all(), filter, user);
  const orders = held.length > 0 || fetched ? held : undefined;
  return {
    query,
    orders,
    count: orders && !online ? { total: orders.length, totalIsExact: true } : undefined,
  };
}
