import type { WorkOrder } from '../contract/work-order';
import { distanceM, type LatLng } from '../geo/distance';
import { shortestPath } from '../geo/shortest-path';
import { placeOfOrder } from './order-place';
import { compareOrders } from './order-schedule';
import { isOpenOrderStatus } from './order-states';

export interface RunStop extends LatLng {
  order: WorkOrder;
  /** In a straight line from the stop before, or from the start. */
  legM: number;
}

export interface Run {
  stops: RunStop[];
  distanceM: number;
  /** Open orders that are nothing to drive to: those on hold, and those with no place. */
  aside: WorkOrder[];
}

/** Urgent orders first, then the rest, each by the shortest way. With no `start`, it begins at the most pressing. */
export function planRun(orders: readonly WorkOrder[], start: LatLng | null): Run {
  const open = orders
    .filter(({ status, isStranded }) => isOpenOrderStatus(status) && !isStranded)
    .sort(compareOrders);
  const places = open.flatMap((order) => {
    const place = order.status === 'on_hold' ? null : placeOfOrder(order);
    return place ? { order, lat: place.lat, lng: place.lng } : [];
  });
  const stops: RunStop[] = [];
  for (const isUrgent of [true, false]) {
    const group = places.filter(({ order }) => (order.priority === 'urgent') === isUrgent);
    let from = stops.at(-1) ?? start ?? group[0];
    if (!from) continue;
    for (const place of shortestPath(from, group)) {
      stops.push({ ...place, legM: distanceM(from, place) });
      from = place;
    }
  }
  const visited = new Set(stops.map(({ order }) => order));
  return {
    stops,
    distanceM: stops.reduce((sum, { legM }) => sum + legM, 0),
    aside: open.filter((order) => !visited.has(order)),
  };
}

/** Orders with no place come last. */
export function nearestOrdersFirst(orders: readonly WorkOrder[], from: LatLng): WorkOrder[] {
  return orders
    .map((order) => {
      const place = placeOfOrder(order);
      return { order, awayM: place ? distanceM(from, place) : Number.MAX_VALUE };
    })
    .sort((first, second) => first.awayM - second.awayM)
    .map(({ order }) => order);
}
