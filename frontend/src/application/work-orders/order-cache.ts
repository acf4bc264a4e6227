import {
  OPEN_ORDER_STATUSES,
  selectOrders,
  type Milestone,
  type OrderFilter,
  type Page,
  type User,
  type WorkOrder,
} from '@road-inspect/domain';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import { newerOf } from '../live/newer';
import { perSession } from '../session/session';
import { mergeTimelines } from './timeline';

export const ORDER_KEYS = {
  lists: ['work-orders'],
  searches: ['work-order-search'],
  list: (filter: OrderFilter): QueryKey => [filter.q ? 'work-order-search' : 'work-orders', filter],
  order: (id: string): QueryKey => ['work-order', id],
  timeline: (id: string): QueryKey => ['milestones', id],
  myOrders: ['my-orders'],
  myTimelines: ['my-timelines'],
  team: ['team'],
  backlog: ['backlog'],
} as const;

type OrderPages = InfiniteData<Page<WorkOrder>>;
export type TimelinesById = Record<string, Milestone[]>;

/** Only a reply still on its way can be older than an event, so few need remembering. */
const MOST_REMEMBERED = 500;

export const MY_OPEN_ORDERS: OrderFilter = { scope: 'mine', status: [...OPEN_ORDER_STATUSES] };
/** As many as one entry of the stored cache holds. */
export const MOST_ORDERS_KEPT = 150;

export function newestOfEach(copies: readonly WorkOrder[]): WorkOrder[] {
  const byId = new Map<string, WorkOrder>();
  for (const order of copies) byId.set(order.id, newerOf(byId.get(order.id), order));
  return [...byId.values()];
}

/** Keeps every cached copy of an order at the newest version that this phone has heard of. */
export class OrderCache {
  private readonly heard = new Map<string, WorkOrder>();

  constructor(
    private readonly client: QueryClient,
    private readonly user: () => User,
  ) {}

  /** Every order in a reply passes through here. */
  readonly newest = (order: WorkOrder): WorkOrder => newerOf(this.heard.get(order.id), order);

  /** The user's open orders among these and those heard of since. */
  myOrdersAmong(orders: readonly WorkOrder[]): WorkOrder[] {
    return selectOrders(
      newestOfEach([...this.heard.values(), ...orders]),
      MY_OPEN_ORDERS,
      this.user(),
    ).slice(0, MOST_ORDERS_KEPT);
  }

  /** Takes in orders from an event or from the reply to a change. */
  apply(orders: readonly WorkOrder[]): void {
    if (this.heard.size > MOST_REMEMBERED) this.heard.clear();
    for (const order of orders) {
      this.heard.set(order.id, this.newest(order));
      this.client.setQueryData<WorkOrder>(
        ORDER_KEYS.order(order.id),
        (held) => held && newerOf(held, order),
      );
      void this.client.invalidateQueries({ queryKey: ORDER_KEYS.timeline(order.id) });
    }
    const isChanged = (order: WorkOrder): boolean => orders.some(({ id }) => id === order.id);
    for (const [key, list] of this.lists()) {
      if (!list.pages.some(({ items }) => items.some(isChanged))) continue;
      const pages = list.pages.map((page) => ({ ...page, items: page.items.map(this.newest) }));
      this.client.setQueryData(key, { ...list, pages });
    }
    const mine = this.client.getQueryData<WorkOrder[]>(ORDER_KEYS.myOrders);
    const isMine = orders.some(({ assigneeId }) => assigneeId === this.user().id);
    if (mine && (isMine || mine.some(isChanged)))
      this.client.setQueryData(ORDER_KEYS.myOrders, this.myOrdersAmong(mine));
  }

  /** The user's own change, shown before any fetch or event confirms it. */
  applyOwn(order: WorkOrder, milestone?: Milestone): void {
    this.client.setQueryData<WorkOrder>(ORDER_KEYS.order(order.id), (held) => newerOf(held, order));
    if (milestone)
      this.client.setQueryData<Milestone[]>(ORDER_KEYS.timeline(order.id), (held) =>
        mergeTimelines(held, [milestone]),
      );
    this.apply([order]);
  }

  /** Every order on this phone, for lists and searches with no connection. */
  all(): WorkOrder[] {
    return newestOfEach([
      ...this.lists().flatMap(([, { pages }]) => pages.flatMap(({ items }) => items)),
      ...this.client
        .getQueriesData<WorkOrder>({ queryKey: ['work-order'] })
        .flatMap(([, order]) => order ?? []),
      ...(this.client.getQueryData<WorkOrder[]>(ORDER_KEYS.myOrders) ?? []),
    ]);
  }

  private lists(): [QueryKey, OrderPages][] {
    return [ORDER_KEYS.lists, ORDER_KEYS.searches]
      .flatMap((queryKey) => this.client.getQueriesData<OrderPages>({ queryKey }))
      .filter((entry): entry is [QueryKey, OrderPages] => entry[1] !== undefined);
  }
}

export const orderCacheOf = perSession(
  ({ queryClient, account }) => new OrderCache(queryClient, () => account.getState().user),
);
