import { OPEN_DEFECT_STATUSES, toTimestamp, type dashboardEndpoints } from '@road-inspect/domain';
import { countFleet } from '../application/fleet/fleet-records';
import { countDefects } from '../application/map/defect-counts';
import { countWorkOrders } from '../application/work-orders/order-counts';
import type { Handlers } from './handler';

export const dashboardHandlers: Handlers<typeof dashboardEndpoints> = {
  async getDashboard(services, { orgId, organization }) {
    const [{ total, bySeverity }, workOrders, fleet] = await Promise.all([
      countDefects(services.database.read, orgId, { status: [...OPEN_DEFECT_STATUSES] }),
      countWorkOrders(services, organization),
      countFleet(services, orgId),
    ]);
    const asOf = toTimestamp(services.now());
    return { asOf, openDefects: { total, bySeverity }, workOrders, ...fleet };
  },
};
