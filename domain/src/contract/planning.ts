import { z } from 'zod';
import { LIMITS } from '../limits';
import { defectSchema, severitySchema } from './defect';
import type { EndpointTable } from './endpoint';
import { idSchema, pageOf, pageQuerySchema, searchSchema } from './fields';
import { problemBodySchema } from './problem';
import { workOrderSchema } from './work-order';
import { newWorkOrderSchema } from './work-orders';

/** A road's validated defects that have no open order. Those on no road form one more group. */
const backlogRoadSchema = z.object({
  roadId: idSchema.nullable(),
  roadName: z.string().nullable(),
  defectCount: z.int(),
  worstSeverity: severitySchema,
  /** Five counts, for severity 1 to 5. */
  countBySeverity: z.array(z.int()),
  scannedCount: z.int(),
  scannedVolumeL: z.number(),
});
export type BacklogRoad = z.infer<typeof backlogRoadSchema>;

const backlogDefectSchema = defectSchema.extend({ volumeL: z.number().nullable() });
export type BacklogDefect = z.infer<typeof backlogDefectSchema>;

export const backlogTotalsSchema = z.object({
  roadCount: z.int(),
  defectCount: z.int(),
  /** Of severity 4 and 5. */
  severeCount: z.int(),
});
export type BacklogTotals = z.infer<typeof backlogTotalsSchema>;

/** Either the order that was issued, or why it was not. */
const issueResultSchema = z.object({
  defectId: idSchema.nullable(),
  workOrder: workOrderSchema.nullable(),
  problem: problemBodySchema.nullable(),
});
export type IssueResult = z.infer<typeof issueResultSchema>;

export const planningEndpoints = {
  listBacklogRoads: {
    method: 'GET',
    path: '/backlog/roads',
    summary: 'Validated defects with no open order, grouped by road, worst road first',
    access: 'manage_work_order',
    query: pageQuerySchema.extend({
      /** Words of a road's name. The totals stay those of the whole backlog. */
      q: searchSchema.optional(),
    }),
    response: pageOf(backlogRoadSchema).extend({ totals: backlogTotalsSchema }),
  },
  listBacklogDefects: {
    method: 'GET',
    path: '/backlog/defects',
    summary: "One road's backlog, worst first. Without a road, the defects that lie on none",
    access: 'manage_work_order',
    query: pageQuerySchema.extend({ roadId: idSchema.optional() }),
    response: pageOf(backlogDefectSchema),
  },
  issueWorkOrders: {
    method: 'POST',
    path: '/work-orders/batch',
    summary: 'Issue several orders, with a result for each',
    access: 'manage_work_order',
    body: z.object({ items: z.array(newWorkOrderSchema).min(1).max(LIMITS.ordersAtOnce) }),
    response: z.object({ results: z.array(issueResultSchema) }),
  },
} as const satisfies EndpointTable;
