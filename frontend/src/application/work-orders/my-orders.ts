import { MINUTE_MS, type Photo, type WorkOrder } from '@road-inspect/domain';
import { QueryObserver, skipToken } from '@tanstack/react-query';
import type { Session } from '../session/session';
import {
  MOST_ORDERS_KEPT,
  MY_OPEN_ORDERS,
  ORDER_KEYS,
  orderCacheOf,
  type TimelinesById,
} from './order-cache';
import { fetchTimeline, isWholeTimeline } from './timeline';

/** Catches up where a proxy blocks the event socket. */
const REFETCH_INTERVAL_MS = 15 * MINUTE_MS;

async function storeThumbnails(
  { thumbnails }: Session,
  photos: readonly Photo[],
  signal: AbortSignal,
): Promise<void> {
  for (const photo of photos) if (!signal.aborted) await thumbnails.uriOf(photo);
}

/** One call at a time, most pressing order first, so that the screen in use keeps the link. */
async function storeDetails(
  session: Session,
  orders: readonly WorkOrder[],
  signal: AbortSignal,
): Promise<void> {
  const { api, queryClient } = session;
  const held = queryClient.getQueryData<TimelinesById>(ORDER_KEYS.myTimelines) ?? {};
  let timelines: TimelinesById = Object.fromEntries(orders.map(({ id }) => [id, held[id] ?? []]));
  queryClient.setQueryData(ORDER_KEYS.myTimelines, timelines);
  for (const order of orders) {
    if (isWholeTimeline(timelines[order.id] ?? [], order)) continue;
    timelines = { ...timelines, [order.id]: await fetchTimeline(api, order.id, signal) };
    if (signal.aborted) return;
    queryClient.setQueryData(ORDER_KEYS.myTimelines, timelines);
  }
  const records = orders.flatMap(({ id, defect }) => [defect, ...(timelines[id] ?? [])]);
  await storeThumbnails(
    session,
    records.flatMap((record) => record?.photos ?? []),
    signal,
  );
}

/** Keeps the user's open orders on the phone, with their timelines and thumbnails, opened or not. */
export function keepMyOrdersOnPhone(session: Session): () => void {
  const { api, queryClient } = session;
  const orders = new QueryObserver(queryClient, {
    queryKey: ORDER_KEYS.myOrders,
    queryFn: async ({ signal }) => {
      const cache = orderCacheOf(session);
      const fetching = api.listWorkOrders(
        { ...MY_OPEN_ORDERS, limit: MOST_ORDERS_KEPT },
        { signal },
      );
      const [{ items }, changed] = await cache.withChangesDuring(fetching);
      return cache.myOrdersAmong([...items, ...changed]);
    },
    staleTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  // Observed only so that the cache never drops it as unused.
  const timelines = new QueryObserver(queryClient, {
    queryKey: ORDER_KEYS.myTimelines,
    queryFn: skipToken,
  });

  let storing = new AbortController();
  const stops = [
    timelines.subscribe(() => undefined),
    orders.subscribe(({ data, isSuccess, isFetching }) => {
      if (!isSuccess || isFetching) return;
      storing.abort();
      storing = new AbortController();
      // What fails here is tried again when the orders are next fetched, as on reconnecting.
      storeDetails(session, data, storing.signal).catch(() => undefined);
    }),
  ];
  return () => {
    storing.abort();
    for (const stop of stops) stop();
  };
}
