import type { Href } from 'expo-router';
import {
  findingsFilterSchema,
  type FindingsFilter,
} from '@/src/application/findings/findings-filter';
import { filterToParams } from '@/src/application/url-filter';
import {
  orderListFilterSchema,
  type OrderListFilter,
} from '@/src/application/work-orders/order-list-filter';

export function findingsLink(filter: FindingsFilter): Href {
  return { pathname: '/findings', params: filterToParams(findingsFilterSchema, filter) };
}

export function ordersLink(filter: OrderListFilter): Href {
  return { pathname: '/work-orders', params: filterToParams(orderListFilterSchema, filter) };
}
