import {
  LIMITS,
  milestoneFault,
  orderMoveOf,
  type OrderStep,
  type WorkOrder,
} from '@road-inspect/domain';
import { z } from 'zod';
import type { DraftForm } from '../outbox/draft';

/** The steps that a crew may take with no connection. */
const crewStatusSchema = z.enum(['in_progress', 'on_hold', 'done']);
export type CrewStatus = z.infer<typeof crewStatusSchema>;

/** `picked` holds the numbers of the ticked orders. Without it, the step is for the whole job. */
export const jobStepParamsSchema = z.object({
  id: z.string(),
  status: crewStatusSchema.catch('done'),
  picked: z
    .string()
    .transform((numbers) => numbers.split('-').map(Number))
    .optional(),
});
export type JobStepParams = z.infer<typeof jobStepParamsSchema>;

const fieldsSchema = z.object({ note: z.string() });
export type JobStepFields = z.infer<typeof fieldsSchema>;

export function completeJobStepSchema(status: CrewStatus): z.ZodType<JobStepFields> {
  return fieldsSchema.refine(({ note }) => !milestoneFault(orderMoveOf('open', status), note, 0), {
    path: ['note'],
  });
}

/** Each step and choice of orders has a draft of its own, so a photo of the start never becomes one of the repair. */
export function jobStepForm({
  id,
  status,
  picked,
}: JobStepParams): DraftForm<'job_milestone', JobStepFields> {
  return {
    kind: 'job_milestone',
    href: `/jobs/${id}/milestone?status=${status}${picked ? `&picked=${picked.join('-')}` : ''}`,
    schema: fieldsSchema,
    initial: { note: '' },
    maxPhotos: LIMITS.milestonePhotos,
  };
}

/** Each order's own milestone, based on what the user sees of it. */
export function stepsFor(orders: readonly WorkOrder[], newId: () => string): OrderStep[] {
  return orders.map(({ id, status, version }) => ({
    id: newId(),
    workOrderId: id,
    basedOnStatus: status,
    basedOnVersion: version,
  }));
}
