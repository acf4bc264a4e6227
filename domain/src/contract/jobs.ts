import { z } from 'zod';
import { LIMITS } from '../limits';
import type { EndpointTable } from './endpoint';
import { byIdSchema, idSchema, noteSchema, timestampSchema, titleSchema } from './fields';
import { issueResultSchema } from './planning';
import { milestoneSchema, orderStatusSchema, workOrderSchema } from './work-order';
import { newMilestoneSchema, newWorkOrderSchema, orderFieldsSchema } from './work-orders';

/** What was done to one or more of a job's orders at once, shown as the first one's milestone. */
const jobStepSchema = milestoneSchema.extend({ orderNumbers: z.array(z.int()) });
export type JobStep = z.infer<typeof jobStepSchema>;

/** A named group of orders that are handled together. `GET /work-orders?jobId=` lists them. */
const jobSchema = z.object({
  id: idSchema,
  name: z.string(),
  orderCount: z.int(),
  countByStatus: z.record(orderStatusSchema, z.int()),
  createdByName: z.string(),
  createdAt: timestampSchema,
  /** Oldest first. */
  steps: z.array(jobStepSchema),
});
export type Job = z.infer<typeof jobSchema>;

const someOf = <Item extends z.ZodType>(item: Item): z.ZodArray<Item> =>
  z.array(item).min(1).max(LIMITS.jobOrders);

/** Each order gets a milestone of its own, with its own id, judged by what the author saw of that order. */
const orderStepSchema = newMilestoneSchema
  .pick({ id: true, basedOnStatus: true, basedOnVersion: true })
  .extend({ workOrderId: idSchema });
export type OrderStep = z.infer<typeof orderStepSchema>;

export const newJobMilestoneSchema = newMilestoneSchema
  .pick({ status: true, note: true, photoKeys: true, capturedAt: true })
  .extend({ milestones: someOf(orderStepSchema) });

export const jobEndpoints = {
  createJob: {
    method: 'POST',
    path: '/jobs',
    summary:
      'Issue orders as one named job, with a result for each. It fails only if all of them do',
    access: 'manage_work_order',
    body: z.object({ id: idSchema, name: titleSchema, orders: someOf(newWorkOrderSchema) }),
    response: z.object({ job: jobSchema, results: z.array(issueResultSchema) }),
  },
  getJob: {
    method: 'GET',
    path: '/jobs/:id',
    summary: 'A job with its progress and timeline',
    access: 'view',
    params: byIdSchema,
    response: jobSchema,
  },
  updateJob: {
    method: 'PATCH',
    path: '/jobs/:id',
    summary: "Reassign or re-date a job's open orders: those in `orderIds`, or else all",
    access: 'manage_work_order',
    params: byIdSchema,
    body: orderFieldsSchema
      .pick({ teamId: true, assigneeId: true, dueDate: true })
      .partial()
      .extend({ orderIds: someOf(idSchema).optional(), note: noteSchema.default('') })
      .refine(
        ({ teamId, assigneeId, dueDate }) =>
          [teamId, assigneeId, dueDate].some((field) => field !== undefined),
        'Give a team, an assignee or a due date',
      ),
    response: z.object({ orders: z.array(workOrderSchema) }),
  },
  addJobMilestone: {
    method: 'POST',
    path: '/jobs/:jobId/milestones',
    summary:
      "Add one status, note and set of photos to several of a job's orders: to all of them, or to none",
    access: 'add_milestone',
    params: z.object({ jobId: idSchema }),
    body: newJobMilestoneSchema,
    response: z.object({
      milestones: z.array(milestoneSchema.extend({ workOrder: workOrderSchema })),
    }),
  },
} as const satisfies EndpointTable;
