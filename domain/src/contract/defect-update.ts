import { z } from 'zod';
import { LIMITS } from '../limits';
import { defectTypeSchema, severitySchema, WITHDRAW_REASONS } from './defect';
import { idSchema, latSchema, lngSchema, noteSchema, timestampSchema } from './fields';
import { mediaKeySchema } from './media';

export const UPDATE_KINDS = ['confirm', 'correct', 'withdraw', 'restore'] as const;
export type UpdateKind = (typeof UPDATE_KINDS)[number];

const fieldsSchema = z.object({
  id: idSchema,
  kind: z.enum(UPDATE_KINDS),
  note: noteSchema.default(''),
  photoKeys: z.array(mediaKeySchema).max(LIMITS.defectPhotos).default([]),
  /** When the update was made, which may be days before it is sent. */
  capturedAt: timestampSchema.optional(),
  /** With `correct`. Giving the present severity dismisses a worsening. */
  type: defectTypeSchema.optional(),
  severity: severitySchema.optional(),
  lat: latSchema.optional(),
  lng: lngSchema.optional(),
  /** With `withdraw`. */
  reason: z.enum(WITHDRAW_REASONS).optional(),
  duplicateOf: idSchema.optional(),
});
export type DefectUpdate = z.infer<typeof fieldsSchema>;

function faultOf(update: DefectUpdate): [field: keyof DefectUpdate, message: string] | null {
  const { kind, lat, lng, reason, duplicateOf } = update;
  const corrects = [update.type, update.severity, lat, lng].some((value) => value !== undefined);
  if (corrects !== (kind === 'correct'))
    return ['kind', 'Give a type, severity or position with correct, and with no other kind'];
  if ((lat === undefined) !== (lng === undefined)) return ['lat', 'Give both lat and lng'];
  if (lat === 0 && lng === 0) return ['lat', '0,0 is not a position'];
  if ((reason !== undefined) !== (kind === 'withdraw'))
    return ['reason', 'Give a reason with withdraw, and with no other kind'];
  if ((duplicateOf !== undefined) !== (reason === 'duplicate'))
    return ['duplicateOf', 'Give the defect to keep with the reason duplicate, and with no other'];
  return null;
}

export const defectUpdateSchema = fieldsSchema.superRefine((update, context) => {
  const fault = faultOf(update);
  if (fault) context.addIssue({ code: 'custom', path: [fault[0]], message: fault[1] });
});
