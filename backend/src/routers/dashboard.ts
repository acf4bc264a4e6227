import { OPEN_DEFECT_STATUSES, toTimestamp, type dashboardEndpoints } from '@road-inspect/domain';
import { measureCoverage } from '../application/coverage/coverage-figures';
import { countFleet } from '../application/fleet/fleet-records';
import { countDefects } from '../application/map/defect-counts';
import { countWorkOrders } from '../application/work-orders/order-counts';
import type { Handlers } from './handler';

export const dashboardHandlers: Handlers<typeof dashboardEndpoints> = {
  async getDashboard(services, { orgId, organization }) {
    const [{ total, bySeverity }, workOrders, fleet, coverage] = await Promise.all([
      countDefects(services.database.read, orgId, { status: [...OPEN_DEFECT_STATUSES] }),
      countWorkOrders(services, organization),
      countFleet(services, orgId),
      measureCoverage(services, organization),
    ]);
    const asOf = toTimestamp(services.now());
    return { asOf, openDefects: { total, bySeverity }, workOrders, coverage, ...fleet };
  },
};
