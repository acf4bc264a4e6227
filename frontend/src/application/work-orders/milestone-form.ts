import {
  LIMITS,
  milestoneFault,
  orderMoveOf,
  orderStatusSchema,
  type OrderMove,
} from '@road-inspect/domain';
import { z } from 'zod';
import type { DraftForm } from '../outbox/draft';

/** A change of status keeps the status and version that it was chosen from. Null is a note alone. */
const fieldsSchema = z.object({
  change: z
    .object({
      basedOnStatus: orderStatusSchema,
      basedOnVersion: z.int(),
      status: orderStatusSchema,
    })
    .nullable(),
  note: z.string(),
});
export type MilestoneFields = z.infer<typeof fieldsSchema>;

export function moveOf({ change }: MilestoneFields): OrderMove | null {
  return change ? orderMoveOf(change.basedOnStatus, change.status) : 'note';
}

/** Its messages are `MilestoneFault`s. */
export const completeMilestoneSchema = fieldsSchema
  .extend({ photos: z.array(z.string()) })
  .superRefine((fields, context) => {
    const fault = milestoneFault(moveOf(fields), fields.note, fields.photos.length);
    if (fault)
      context.addIssue({
        code: 'custom',
        message: fault,
        path: [fault === 'note_required' ? 'note' : 'photos'],
      });
  });

export function milestoneForm(orderId: string): DraftForm<'milestone', MilestoneFields> {
  return {
    kind: 'milestone',
    href: `/work-orders/${orderId}/milestone`,
    schema: fieldsSchema,
    initial: { change: null, note: '' },
    maxPhotos: LIMITS.milestonePhotos,
  };
}
