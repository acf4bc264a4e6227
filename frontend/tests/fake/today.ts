import { fleetTodayOf, may, toTimestamp, type todayEndpoints } from '@road-inspect/domain';
import { findingsBriefing } from './defects';
import { fleetOf } from './fleet';
import type { FakeHandlers } from './handler';
import { ordersToday } from './planning';

export const todayHandlers: FakeHandlers<typeof todayEndpoints> = {
  getToday: (backend, user, position) => ({
    asOf: toTimestamp(backend.now()),
    findings: findingsBriefing(backend, user, position),

    fleet: may(user.role, 'monitor_fleet')
      ? fleetTodayOf(fleetOf(backend).vehicles, fleetOf(backend).devices, backend.now())
      : null,

    orders: ordersToday(backend, user),
  }),
};
