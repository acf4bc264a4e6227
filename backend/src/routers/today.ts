import { toTimestamp, type todayEndpoints } from '@road-inspect/domain';
import { loadFleetToday } from '../application/fleet/fleet-records';
import { ordersToday } from '../application/work-orders/orders-today';
import type { Handlers } from './handler';

export const todayHandlers: Handlers<typeof todayEndpoints> = {
  getToday: async (services, caller, _position) => ({
    asOf: toTimestamp(services.now()),
    fleet: await loadFleetToday(services, caller),
    orders: await ordersToday(services, caller),
  }),
};
