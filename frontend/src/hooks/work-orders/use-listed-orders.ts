import { nearestOrdersFirst } from '@road-inspect/domain';
import {
  toOrderFilter,
  type OrderListFilter,
} from '@/src/application/work-orders/order-list-filter';
import { useRoughPosition } from '../use-position';
import { useWholeOrderList, type WholeOrderList } from './use-whole-order-list';
import { useOrderList } from './use-work-order';

/** The list keeps its order until the user has moved this far. */
const RESORT_STEP_M = 150;

/** The Work Orders tab's rows: a page at a time by due date, or all at once for the map and for Nearest. */
export function useListedOrders(
  chosen: OrderListFilter,
  today: string,
): WholeOrderList & { isByDistance: boolean } {
  const origin = useRoughPosition(RESORT_STEP_M);
  const filter = toOrderFilter(chosen, today);
  const isWhole = chosen.view === 'map' || chosen.sort === 'nearest';
  const paged = useOrderList(filter, !isWhole);
  const whole = useWholeOrderList(filter, isWhole);
  if (!isWhole) return { ...paged, isCutShort: false, isByDistance: false };
  const isByDistance = chosen.view !== 'map' && origin !== null;
  return {
    ...whole,
    isByDistance,
    items: isByDistance ? whole.items && nearestOrdersFirst(whole.items, origin) : whole.items,
    query: { ...whole.query, hasNextPage: false },
  };
}
