import { toTimestamp, type todayEndpoints } from '@road-inspect/domain';
import { loadFleetToday } from '../application/fleet/fleet-records';
import { assetsToday } from '../application/today/assets-today';
import { coverageToday } from '../application/coverage/coverage-figures';
import { findingsToday } from '../application/today/findings-today';
import { ordersToday } from '../application/today/orders-today';
import type { Handlers } from './handler';

export const todayHandlers: Handlers<typeof todayEndpoints> = {
  getToday: async (services, caller, position) => ({
    asOf: toTimestamp(services.now()),
    findings: await findingsToday(services, caller, position),
    coverage: await coverageToday(services, caller, position),
    fleet: await loadFleetToday(services, caller),
    orders: await ordersToday(services, caller),
    assets: await assetsToday(services, caller, position),
  }),
};
