import { toTimestamp, type todayEndpoints } from '@road-inspect/domain';
import { findingsBriefing } from '../application/defects/findings-briefing';
import { loadFleetToday } from '../application/fleet/fleet-records';
import { ordersToday } from '../application/work-orders/orders-today';
import type { Handlers } from './handler';

export const todayHandlers: Handlers<typeof todayEndpoints> = {
  getToday: async (services, caller, position) => ({
    asOf: toTimestamp(services.now()),
    findings: await findingsBriefing(services, caller, position),
    fleet: await loadFleetToday(services, caller),
    orders: await ordersToday(services, caller),
  }),
};
