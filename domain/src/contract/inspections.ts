import { z } from 'zod';
import { LIMITS } from '../limits';
import { isRealPosition, UNREAL_POSITION } from './detection';
import type { EndpointTable } from './endpoint';
import {
  idSchema,
  latSchema,
  lngSchema,
  noteSchema,
  pageOf,
  pageQuerySchema,
  timestampSchema,
} from './fields';
import { mediaKeySchema, photoSchema } from './media';

export const INSPECTION_RESULTS = ['pass', 'needs_repair', 'fail'] as const;
export type InspectionResult = (typeof INSPECTION_RESULTS)[number];
export const inspectionResultSchema = z.enum(INSPECTION_RESULTS);

/** An inspection never changes once it is filed, so it needs no version. */
export const inspectionSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  assetId: idSchema.nullable(),
  assetName: z.string().nullable(),
  assetType: z.string().nullable(),
  roadName: z.string().nullable(),
  lat: latSchema,
  lng: lngSchema,
  accuracyM: z.number().nullable(),
  placedByHand: z.boolean(),
  result: inspectionResultSchema,
  notes: z.string(),
  photoKeys: z.array(z.string()),
  photos: z.array(photoSchema),
  createdBy: idSchema,
  createdByName: z.string(),
  /** When it was made in the field, which may be long before it reached the server. */
  createdAt: timestampSchema,
});
export type Inspection = z.infer<typeof inspectionSchema>;

export const newInspectionSchema = z
  .object({
    id: idSchema,
    assetId: idSchema.nullable().default(null),
    lat: latSchema,
    lng: lngSchema,
    accuracyM: z.number().nonnegative().nullable().default(null),
    placedByHand: z.boolean().default(false),
    result: inspectionResultSchema,
    notes: noteSchema.default(''),
    photoKeys: z.array(mediaKeySchema).min(1).max(LIMITS.inspectionPhotos),
    capturedAt: timestampSchema.optional(),
  })
  .refine(isRealPosition, UNREAL_POSITION);
export type NewInspection = z.output<typeof newInspectionSchema>;

const inspectionQuerySchema = pageQuerySchema.extend({
  assetId: idSchema.optional(),
  createdBy: idSchema.optional(),
});
export type InspectionQuery = z.output<typeof inspectionQuerySchema>;

export const inspectionEndpoints = {
  listInspections: {
    method: 'GET',
    path: '/inspections',
    summary: 'Inspections, newest first: all, those of one asset, or those of one user',
    access: 'view',
    query: inspectionQuerySchema,
    response: pageOf(inspectionSchema),
  },
  createInspection: {
    method: 'POST',
    path: '/inspections',
    summary: 'File an inspection of an asset, or of a place. Sending it again changes nothing',
    access: 'inspect_asset',
    body: newInspectionSchema,
    response: inspectionSchema,
  },
} as const satisfies EndpointTable;
