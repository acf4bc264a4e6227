import { MINUTE_MS, type Photo, type WorkOrder } from '@road-inspect/domain';
import { InfiniteQueryObserver, QueryObserver, skipToken } from '@tanstack/react-query';
import { rowsOfPages } from '../live/patch-list';
import { logged } from '../log';
import type { Session } from '../session/session';
import { stopAll } from '../stop-all';
import { mySitesKey, storeSites } from './my-sites';
import { MY_OPEN_ORDERS, myTimelinesKey, orderRecords } from './order-records';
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
  const held = queryClient.getQueryData(myTimelinesKey()) ?? {};
  let timelines = Object.fromEntries(orders.map(({ id }) => [id, held[id] ?? []]));
  queryClient.setQueryData(myTimelinesKey(), timelines);
  for (const order of orders) {
    if (isWholeTimeline(timelines[order.id] ?? [], order)) continue;
    timelines = { ...timelines, [order.id]: await fetchTimeline(api, order.id, signal) };
    if (signal.aborted) return;
    queryClient.setQueryData(myTimelinesKey(), timelines);
  }
  const records = orders.flatMap(({ id, defect }) => [defect, ...(timelines[id] ?? [])]);
  await storeThumbnails(
    session,
    records.flatMap((record) => record?.photos ?? []),
    signal,
  );
  await storeSites(session, orders, signal);
}

/** Keeps the user's open orders on the phone, with their timelines, thumbnails and defects, opened or not. */
export function keepMyOrdersOnPhone(session: Session): () => void {
  const { queryClient } = session;
  const orders = new InfiniteQueryObserver(queryClient, {
    ...orderRecords(session).listOptions(MY_OPEN_ORDERS),
    staleTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  // Observed only so that the cache never drops them as unused.
  const kept = [myTimelinesKey(), mySitesKey()].map(
    (queryKey) => new QueryObserver(queryClient, { queryKey, queryFn: skipToken }),
  );

  let storing = new AbortController();
  return stopAll(
    () => storing.abort(),
    ...kept.map((observer) => observer.subscribe(() => undefined)),
    orders.subscribe(({ data, isSuccess, isFetching }) => {
      if (!isSuccess || isFetching) return;
      storing.abort();
      storing = new AbortController();
      // What fails here is tried again when the orders are next fetched, as on reconnecting.
      storeDetails(session, rowsOfPages(data.pages), storing.signal).catch(
        logged('store my orders'),
      );
    }),
  );
}
