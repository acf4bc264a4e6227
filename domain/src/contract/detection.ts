import { z } from 'zod';
import type { LatLng } from '../geo/distance';
import { defectTypeSchema, severitySchema } from './defect';
import { idSchema, latSchema, lngSchema, timestampSchema } from './fields';
import { boxSchema, mediaKeySchema } from './media';

/** A receiver with no fix reports 0,0. */
export function isRealPosition({ lat, lng }: LatLng): boolean {
  return lat !== 0 || lng !== 0;
}
export const UNREAL_POSITION = { path: ['lat'], message: '0,0 is not a position' };

/** Fractions computed from whole pixels can add up to a little over one. */
const BOX_ROUNDING = 1.005;

export const detectionSchema = z
  .object({
    /** Without one, a row is recognized by its content when it is sent again. */
    id: idSchema.optional(),
    type: defectTypeSchema,
    severity: severitySchema,
    confidence: z.number().min(0).max(1),
    lat: latSchema,
    lng: lngSchema,
    /** When the photo was taken. The time of arrival, when absent. */
    seenAt: timestampSchema.optional(),
    /** From `POST /media`. */
    photoKey: mediaKeySchema.optional(),
    /** The JPEG itself, in place of a key. */
    photo: z.base64().optional(),
    box: boxSchema
      .refine(
        ({ x, y, width, height }) => Math.max(x + width, y + height) <= BOX_ROUNDING,
        'The box runs past the edge of the photo',
      )
      .nullish(),
  })
  .refine(isRealPosition, UNREAL_POSITION)
  .refine(({ photo, photoKey }) => (photo === undefined) !== (photoKey === undefined), {
    path: ['photo'],
    message: 'Give either photo or photoKey',
  });
export type Detection = z.infer<typeof detectionSchema>;
