import { z } from 'zod';
import { LIMITS } from '../limits';
import { ROLES } from '../rules/permissions';
import type { EndpointTable } from './endpoint';
import {
  byIdSchema,
  dateSchema,
  idSchema,
  noteSchema,
  pageOf,
  pageQuerySchema,
  searchSchema,
  timestampSchema,
  titleSchema,
  versionSchema,
} from './fields';
import { mediaKeySchema } from './media';
import { milestoneSchema, orderStatusSchema, prioritySchema, workOrderSchema } from './work-order';

export const ORDER_SCOPES = ['mine', 'team', 'organization'] as const;
export type OrderScope = (typeof ORDER_SCOPES)[number];

export const orderFilterSchema = z.object({
  /** `team` when absent. */
  scope: z.enum(ORDER_SCOPES).optional(),
  /** A title fragment. An order's number or id finds that order alone, whatever the other filters. */
  q: searchSchema.optional(),
  status: z.array(orderStatusSchema).optional(),
  priority: z.array(prioritySchema).optional(),
  dueFrom: dateSchema.optional(),
  dueTo: dateSchema.optional(),
  /** One person's orders, in place of the scope. */
  assigneeId: idSchema.optional(),
  /** Only the scope's orders that nobody is assigned to. */
  unassigned: z.boolean().optional(),
  /** One defect's orders, of any team, in place of the scope. */
  defectId: idSchema.optional(),
  /** Likewise one asset's orders, or one job's. */
  assetId: idSchema.optional(),
  jobId: idSchema.optional(),
});
export type OrderFilter = z.infer<typeof orderFilterSchema>;

/** What an engineer or operations fills in, for a new order or an edit. */
export const orderFieldsSchema = z.object({
  title: titleSchema,
  description: noteSchema,
  priority: prioritySchema,
  dueDate: dateSchema.nullable(),
  assigneeId: idSchema.nullable(),
});
export type OrderFields = z.infer<typeof orderFieldsSchema>;

export const newWorkOrderSchema = orderFieldsSchema.extend({
  id: idSchema,
  /** An order is for a defect, an asset or a street. */
  defectId: idSchema.nullable().default(null),
  assetId: idSchema.nullable().optional(),
  streetId: idSchema.nullable().optional(),
  description: noteSchema.default(''),
  dueDate: dateSchema.nullable().default(null),
  assigneeId: idSchema.nullable().default(null),
});
export type NewWorkOrder = z.output<typeof newWorkOrderSchema>;

export const newMilestoneSchema = z.object({
  id: idSchema,
  /** Absent for a note with no change of status. */
  status: orderStatusSchema.optional(),
  /** The status that the author saw. The order's present one, when absent. */
  basedOnStatus: orderStatusSchema.optional(),
  /** The version that the author saw. An order that was closed after it keeps its status, even if reopened since. */
  basedOnVersion: versionSchema.optional(),
  note: noteSchema.default(''),
  photoKeys: z.array(mediaKeySchema).max(LIMITS.milestonePhotos).default([]),
  /** When it was written, if it waited for a connection. */
  capturedAt: timestampSchema.optional(),
});

export const teamMemberSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  role: z.enum(ROLES),
  openOrders: z.int(),
  overdueOrders: z.int(),
});
export type TeamMember = z.infer<typeof teamMemberSchema>;

const orderPageSchema = pageOf(workOrderSchema).extend({
  /** On the first page only. Counted up to 10,000, or one page of a search; past that, `totalIsExact` is false. */
  total: z.int().optional(),
  totalIsExact: z.boolean().optional(),
});

const byOrderSchema = z.object({ workOrderId: idSchema });

export const workOrderEndpoints = {
  listTeam: {
    method: 'GET',
    path: '/team',
    summary: "The active members of a team, the caller's by default, with each one's open load",
    access: 'view',
    query: z.object({ teamId: idSchema.optional() }),
    response: pageOf(teamMemberSchema),
  },
  listWorkOrders: {
    method: 'GET',
    path: '/work-orders',
    summary: 'Open orders by due date and priority, then closed ones, latest first',
    access: 'view',
    query: orderFilterSchema.extend(pageQuerySchema.shape),
    response: orderPageSchema,
  },
  createWorkOrder: {
    method: 'POST',
    path: '/work-orders',
    summary: "Issue an order to the caller's team, for a validated defect with no open order",
    access: 'manage_work_order',
    body: newWorkOrderSchema,
    response: workOrderSchema,
  },
  getWorkOrder: {
    method: 'GET',
    path: '/work-orders/:id',
    summary: 'One work order',
    access: 'view',
    params: byIdSchema,
    response: workOrderSchema,
  },
  updateWorkOrder: {
    method: 'PATCH',
    path: '/work-orders/:id',
    summary: 'Edit an order. The change enters its timeline',
    access: 'manage_work_order',
    params: byIdSchema,
    body: orderFieldsSchema
      .partial()
      .refine(
        (fields) => Object.keys(fields).length > 0,
        'Give a field to change. The status changes through a milestone',
      ),
    response: workOrderSchema,
  },
  listMilestones: {
    method: 'GET',
    path: '/work-orders/:workOrderId/milestones',
    summary: "An order's timeline, oldest first",
    access: 'view',
    params: byOrderSchema,
    query: pageQuerySchema,
    response: pageOf(milestoneSchema),
  },
  addMilestone: {
    method: 'POST',
    path: '/work-orders/:workOrderId/milestones',
    summary: 'Add a note and photos to an order, and start, hold, finish, cancel or reopen it',
    access: 'add_milestone',
    params: byOrderSchema,
    body: newMilestoneSchema,
    response: milestoneSchema.extend({ workOrder: workOrderSchema }),
  },
} as const satisfies EndpointTable;
