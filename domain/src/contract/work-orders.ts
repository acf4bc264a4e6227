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
  /** Leaves out the orders that were closed by their due date. */
  notClosedOnTime: z.boolean().optional(),
  /** One person's orders, in place of the scope. */
  assigneeId: idSchema.optional(),
  /** One team's orders, in place of the scope. */
  teamId: idSchema.optional(),
  /** Only the orders that need an assignee: those with none, and the stranded ones. */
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
  /** For a new order, the caller's when absent. Handing an order over drops an assignee from outside the new team. */
  teamId: idSchema.optional(),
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
  /** The version that the author saw. An order closed, reopened, held or handed over since then keeps its status. */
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

export const teamSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** Those who can take an order. */
  members: z.array(teamMemberSchema),
  /** Those who are suspended or have left, and still hold open orders of this team. */
  formerMembers: z.array(teamMemberSchema.extend({ isSuspended: z.boolean() })),
  openOrders: z.int(),
  overdueOrders: z.int(),
  /** Open orders with no assignee, or a former member. */
  unassignedOrders: z.int(),
});
export type Team = z.infer<typeof teamSchema>;
export type FormerMember = Team['formerMembers'][number];

/** Who is to do an order. */
const assignmentSchema = z.object({ teamId: idSchema, assigneeId: idSchema.nullable() });
export type Assignment = z.infer<typeof assignmentSchema>;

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
  listTeams: {
    method: 'GET',
    path: '/teams',
    summary: "The organization's teams by name, each with its members and open load",
    access: 'view',
    response: pageOf(teamSchema),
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
    summary: 'Issue an order to any team. Its defect must be validated, with no open order',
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
  reassignWorkOrders: {
    method: 'POST',
    path: '/work-orders/reassign',
    summary: 'Give all the open orders that one person holds in one team to someone else',
    access: 'manage_work_order',
    body: assignmentSchema.extend({ fromTeamId: idSchema, fromAssigneeId: idSchema }),
    response: z.object({ count: z.int() }),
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
