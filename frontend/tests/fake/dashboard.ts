import {
  fleetCountsOf,
  isOpenOrderStatus,
  isOverdue,
  OPEN_DEFECT_STATUSES,
  SEVERITIES,
  toTimestamp,
  type dashboardEndpoints,
} from '@road-inspect/domain';
import { defectsOf } from './defect-records';
import { fleetOf } from './fleet';
import type { FakeHandlers } from './handler';
import { dateOf, ordersOf } from './work-orders';

export const dashboardHandlers: FakeHandlers<typeof dashboardEndpoints> = {
  getDashboard(backend) {
    const open = [...defectsOf(backend).values()].filter(({ status }) =>
      OPEN_DEFECT_STATUSES.includes(status),
    );
    const orders = ordersOf(backend).filter(({ status }) => isOpenOrderStatus(status));
    const { vehicles, devices } = fleetOf(backend);
    return {
      asOf: toTimestamp(backend.now()),
      openDefects: {
        total: open.length,
        bySeverity: SEVERITIES.map(
          (level) => open.filter(({ severity }) => severity === level).length,
        ),
      },
      workOrders: {
        open: orders.length,
        overdue: orders.filter((order) => isOverdue(order, dateOf(backend))).length,
      },
      ...fleetCountsOf(vehicles, devices, backend.now()),
    };
  },
};
