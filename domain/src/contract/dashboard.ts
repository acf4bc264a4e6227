import { z } from 'zod';
import { coverageSchema } from './coverage';
import type { EndpointTable } from './endpoint';
import { timestampSchema } from './fields';
import { fleetCountsSchema } from './fleet';

const dashboardSchema = z.object({
  asOf: timestampSchema,
  /** Pending or validated. `bySeverity` starts with severity 1. */
  openDefects: z.object({ total: z.int(), bySeverity: z.array(z.int()).length(5) }),
  workOrders: z.object({ open: z.int(), overdue: z.int() }),
  coverage: coverageSchema,
  ...fleetCountsSchema.shape,
});
export type Dashboard = z.infer<typeof dashboardSchema>;

export const dashboardEndpoints = {
  getDashboard: {
    method: 'GET',
    path: '/dashboard',
    summary: "The whole organization's open defects, work orders, vehicles and devices, counted",
    access: 'view_dashboard',
    response: dashboardSchema,
  },
} as const satisfies EndpointTable;
