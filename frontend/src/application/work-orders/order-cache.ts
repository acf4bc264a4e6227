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
import { newerOf, newestOfEach } from '../live/newer';
import { perSession } from '../session/session';
import { mergeTimelines } from './timeline';

export const ORDER_KEYS = {
  lists: ['work-orders'],
  /** Apart from the lists, so that they are not stored. */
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

export const MY_OPEN_ORDERS: OrderFilter = { scope: 'mine', status: [...OPEN_ORDER_STATUSES] };
/** As many as one entry of the stored cache holds. */
export const MOST_ORDERS_KEPT = 150;

/** Keeps every cached copy of an order at the newest version that this phone has heard of. */
class OrderCache {
  /** For each fetch under way, the orders that have changed since it began. */
  private readonly overtaking = new Set<WorkOrder[]>();

  constructor(
    private readonly client: QueryClient,
    private readonly user: () => User,
  ) {}

  /** A reply, and the changes that overtook it on its way, which it may know nothing of. */
  async withChangesDuring<Reply>(fetching: Promise<Reply>): Promise<[Reply, WorkOrder[]]> {
    const changed: WorkOrder[] = [];
    this.overtaking.add(changed);
    return [await fetching.finally(() => this.overtaking.delete(changed)), changed];
  }

  myOrdersAmong(orders: readonly WorkOrder[]): WorkOrder[] {
    return selectOrders(newestOfEach(orders), MY_OPEN_ORDERS, this.user()).slice(
      0,
      MOST_ORDERS_KEPT,
    );
  }

  /** Takes in orders from an event or from the reply to a change. */
  apply(orders: readonly WorkOrder[]): void {
    for (const changed of this.overtaking) changed.push(...orders);
    for (const order of orders) {
      this.client.setQueryData<WorkOrder>(
        ORDER_KEYS.order(order.id),
        (held) => held && newerOf(held, order),
      );
      void this.client.invalidateQueries({ queryKey: ORDER_KEYS.timeline(order.id) });
    }

    const arrived = new Map(orders.map((order) => [order.id, order]));
    const isChanged = ({ id }: WorkOrder): boolean => arrived.has(id);
    const updated = (held: WorkOrder): WorkOrder => newerOf(held, arrived.get(held.id) ?? held);
    for (const [key, list] of this.lists()) {
      if (!list.pages.some(({ items }) => items.some(isChanged))) continue;
      const pages = list.pages.map((page) => ({ ...page, items: page.items.map(updated) }));
      this.client.setQueryData(key, { ...list, pages });
    }

    const mine = this.client.getQueryData<WorkOrder[]>(ORDER_KEYS.myOrders);
    const isGivenToMe = orders.some(({ assigneeId }) => assigneeId === this.user().id);
    if (mine && (isGivenToMe || mine.some(isChanged)))
      this.client.setQueryData(ORDER_KEYS.myOrders, this.myOrdersAmong([...mine, ...orders]));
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
