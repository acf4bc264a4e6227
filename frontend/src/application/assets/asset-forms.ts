import {
  latSchema,
  lngSchema,
  titleSchema,
  type Asset,
  type AssetFacts,
} from '@road-inspect/domain';
import { z } from 'zod';
import { placeOfAsset, placeSchema } from '../capture/place';
import type { DraftForm } from '../outbox/draft';

const fieldsSchema = z.object({
  type: z.string().nullable(),
  name: z.string(),
  note: z.string(),
  place: placeSchema.nullable(),
});
export type AssetFields = z.infer<typeof fieldsSchema>;

export const completeAssetSchema = fieldsSchema.extend({ type: titleSchema, place: placeSchema });
export type CompleteAsset = z.infer<typeof completeAssetSchema>;

export const NEW_ASSET_FORM: DraftForm<'asset', AssetFields> = {
  kind: 'asset',
  href: '/assets/new',
  schema: fieldsSchema,
  initial: { type: null, name: '', note: '', place: null },
  maxPhotos: 0,
};

/** The asset as the form first showed it, so that an old draft undoes nothing that it did not touch. */
const correctionFieldsSchema = fieldsSchema.extend({
  seen: z.object({ type: z.string(), name: z.string(), lat: latSchema, lng: lngSchema }),
});
export type CorrectionFields = z.infer<typeof correctionFieldsSchema>;

export function correctionForm({
  id,
  type,
  name,
  lat,
  lng,
}: Asset): DraftForm<'asset_correction', CorrectionFields> {
  return {
    kind: 'asset_correction',
    href: `/assets/${id}/edit`,
    schema: correctionFieldsSchema,
    initial: {
      type,
      name,
      note: '',
      place: placeOfAsset({ lat, lng }),
      seen: { type, name, lat, lng },
    },
    maxPhotos: 0,
  };
}

export function correctedFacts({
  type,
  name,
  place: { lat, lng },
  seen,
}: CompleteAsset & Pick<CorrectionFields, 'seen'>): AssetFacts {
  return {
    ...(type !== seen.type.trim() && { type }),
    ...(name.trim() !== seen.name.trim() && { name }),
    ...((lat !== seen.lat || lng !== seen.lng) && { position: { lat, lng } }),
  };
}

export const completeCorrectionSchema = completeAssetSchema
  .extend({ seen: correctionFieldsSchema.shape.seen })
  .refine((fields) => Object.keys(correctedFacts(fields)).length > 0, { path: ['seen'] });
