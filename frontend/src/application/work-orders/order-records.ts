import {
  compareOrders,
  OPEN_ORDER_STATUSES,
  orderMatcher,
  type Milestone,
  type OrderFilter,
  type Team,
  type WorkOrder,
} from '@road-inspect/domain';
import { defineKey } from '../cache/query-keys';
import { defineRecords } from '../live/live-records';

/** The user's open orders, as many as one entry of the stored cache holds. */
export const MY_OPEN_ORDERS = {
  scope: 'mine' as const,
  status: [...OPEN_ORDER_STATUSES],
  limit: 150,
};

export const orderKey = defineKey<WorkOrder, [id: string]>('work-order', 'recent');

export const orderRecords = defineRecords<WorkOrder, OrderFilter & { limit?: number }>({
  event: 'work_order',
  listKey: defineKey('work-orders', ({ q, limit }) =>
    q ? null : limit === MY_OPEN_ORDERS.limit ? 'essential' : 'recent',
  ),
  list: (api, query, options) => api.listWorkOrders({ limit: 30, ...query }, options),
  rules: (filter, { user }) => ({ matches: orderMatcher(filter, user), compare: compareOrders }),
  detail: {
    key: orderKey,
    get: (api, id, options) => api.getWorkOrder({ id }, options),
  },
});

export const timelineKey = defineKey<Milestone[], [orderId: string]>('milestones', 'recent');
export const myTimelinesKey = defineKey<Record<string, Milestone[]>>('my-timelines', 'essential');
export const teamsKey = defineKey<Team[]>('teams', 'recent');
