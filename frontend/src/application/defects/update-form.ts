import {
  defectTypeSchema,
  idSchema,
  latSchema,
  lngSchema,
  LIMITS,
  severitySchema,
  WITHDRAW_REASONS,
} from '@road-inspect/domain';
import { z } from 'zod';
import type { Draft, DraftForm } from '../outbox/draft';
import type { UpdatePayload } from './defect-updates';

/** What the Update sheet offers, in its order. */
export const formChoiceSchema = z.enum(['confirm', 'correct', ...WITHDRAW_REASONS]);
export type FormChoice = z.infer<typeof formChoiceSchema>;

/** A correction holds only what its author changed, so that it never undoes a colleague's. */
const fieldsSchema = z.object({
  type: defectTypeSchema.nullable(),
  severity: severitySchema.nullable(),
  place: z.object({ lat: latSchema, lng: lngSchema }).nullable(),
  duplicateOf: idSchema.nullable(),
  note: z.string(),
});
type UpdateFields = z.infer<typeof fieldsSchema>;
export type UpdateDraft = Draft<'defect_update', UpdateFields>;

export function updateForm(
  defectId: string,
  choice: FormChoice,
): DraftForm<'defect_update', UpdateFields> {
  return {
    kind: 'defect_update',
    href: `/defects/${defectId}/update?choice=${choice}`,
    schema: fieldsSchema,
    initial: { type: null, severity: null, place: null, duplicateOf: null, note: '' },
    maxPhotos: LIMITS.defectPhotos,
  };
}

/** What Save needs. */
export function completeUpdateSchema(choice: FormChoice): typeof fieldsSchema {
  return fieldsSchema
    .refine(
      ({ type, severity, place }) => choice !== 'correct' || (type ?? severity ?? place) !== null,
      { path: ['type'] },
    )
    .refine(({ duplicateOf }) => choice !== 'duplicate' || duplicateOf !== null, {
      path: ['duplicateOf'],
    });
}

export function updateOf(
  choice: FormChoice,
  { type, severity, place, duplicateOf, note }: UpdateFields,
): Omit<UpdatePayload, 'id' | 'defectId'> {
  if (choice === 'confirm') return { kind: choice, note };
  if (choice === 'correct')
    return {
      kind: choice,
      note,
      type: type ?? undefined,
      severity: severity ?? undefined,
      ...place,
    };
  return { kind: 'withdraw', note, reason: choice, duplicateOf: duplicateOf ?? undefined };
}
