import { z } from 'zod';
import { LIMITS } from '../limits';
import { defectSchema, severitySchema } from './defect';
import type { EndpointTable } from './endpoint';
import { idSchema, pageOf, pageQuerySchema, searchSchema } from './fields';
import { problemBodySchema } from './problem';
import { workOrderSchema } from './work-order';
import { newWorkOrderSchema } from './work-orders';

/** The validated defects of a road or a street that have no open order. Those on none form one more group. */
const backlogGroupSchema = z.object({
  defectCount: z.int(),
  worstSeverity: severitySchema,
  /** Five counts, for severity 1 to 5. */
  countBySeverity: z.array(z.int()),
  scannedCount: z.int(),
  scannedVolumeL: z.number(),
});
export type BacklogGroup = z.infer<typeof backlogGroupSchema>;

const backlogRoadSchema = backlogGroupSchema.extend({
  roadId: idSchema.nullable(),
  roadName: z.string().nullable(),
});

const backlogStreetSchema = backlogGroupSchema.extend({
  streetId: idSchema.nullable(),
  name: z.string(),
  /** A cross street, where the name does not tell the street from every other. */
  nearName: z.string().nullable(),
});
export type BacklogStreet = z.infer<typeof backlogStreetSchema>;

/** `q` takes words of a name. The totals stay those of the whole backlog. */
const backlogQuerySchema = pageQuerySchema.extend({ q: searchSchema.optional() });
export type BacklogQuery = z.infer<typeof backlogQuerySchema>;

const backlogDefectSchema = defectSchema.extend({ volumeL: z.number().nullable() });
export type BacklogDefect = z.infer<typeof backlogDefectSchema>;

export const backlogTotalsSchema = z.object({
  roadCount: z.int(),
  streetCount: z.int(),
  defectCount: z.int(),
  /** Of severity 4 and 5. */
  severeCount: z.int(),
});
export type BacklogTotals = z.infer<typeof backlogTotalsSchema>;

/** Either the order that was issued, or why it was not. */
export const issueResultSchema = z.object({
  defectId: idSchema.nullable(),
  workOrder: workOrderSchema.nullable(),
  problem: problemBodySchema.nullable(),
});
export type IssueResult = z.infer<typeof issueResultSchema>;

export const planningEndpoints = {
  listBacklogStreets: {
    method: 'GET',
    path: '/backlog/streets',
    summary: 'Validated defects with no open order, grouped by whole street, worst street first',
    access: 'manage_work_order',
    query: backlogQuerySchema,
    response: pageOf(backlogStreetSchema).extend({ totals: backlogTotalsSchema }),
  },
  listBacklogRoads: {
    method: 'GET',
    path: '/backlog/roads',
    summary: 'The same, grouped by road',
    access: 'manage_work_order',
    query: backlogQuerySchema,
    response: pageOf(backlogRoadSchema).extend({ totals: backlogTotalsSchema }),
  },
  listBacklogDefects: {
    method: 'GET',
    path: '/backlog/defects',
    summary:
      "One street's or road's backlog, worst first. With neither, the defects that lie on no road",
    access: 'manage_work_order',
    query: pageQuerySchema.extend({ streetId: idSchema.optional(), roadId: idSchema.optional() }),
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
