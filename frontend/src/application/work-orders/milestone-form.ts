import {
  isOpenOrderStatus,
  LIMITS,
  milestoneFault,
  orderMoveOf,
  orderStatusSchema,
  type OrderMove,
  type OrderStatus,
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

type Change = MilestoneFields['change'];
type Basis = Omit<NonNullable<Change>, 'status'>;

export function changeFrom(basis: Basis, status: OrderStatus): Change {
  return status === basis.basedOnStatus ? null : { ...basis, status };
}

/**
 * A draft's change, once its author has the order in front of them again. Lifting a hold must be
 * chosen afresh; on a closed order the change stays, so that the timeline shows what was meant.
 */
export function resumedChange(drafted: Change, basis: Basis): Change {
  if (!drafted || !isOpenOrderStatus(basis.basedOnStatus)) return drafted;
  if (basis.basedOnStatus !== 'on_hold') return changeFrom(basis, drafted.status);
  return drafted.basedOnStatus === 'on_hold' ? drafted : null;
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
