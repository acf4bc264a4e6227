import { z } from 'zod';
import { LIMITS } from '../limits';
import { languageSchema } from './accounts';
import {
  defectDetailSchema,
  defectFilterSchema,
  defectSchema,
  defectTypeSchema,
  severitySchema,
} from './defect';
import { defectUpdateSchema } from './defect-update';
import { detectionSchema, isRealPosition, UNREAL_POSITION } from './detection';
import type { EndpointTable } from './endpoint';
import {
  byIdSchema,
  dateSchema,
  idSchema,
  latSchema,
  lngSchema,
  noteSchema,
  pageOf,
  pageQuerySchema,
  searchSchema,
  timestampSchema,
} from './fields';
import { ingestBatchOf, ingestReplySchema } from './ingest';
import { mediaKeySchema } from './media';

export const DEFECT_SORTS = ['last_seen', 'severity', 'distance'] as const;

/** A date is a whole day in the organization's time zone. */
const dayOrInstantSchema = z
  .union([dateSchema, timestampSchema])
  .refine((text) => text >= '1900' && text < '3000', 'Give a year from 1900 to 2999');

export const defectQuerySchema = defectFilterSchema.extend({
  /** Both ends are included, and apply to `lastSeenAt`. */
  from: dayOrInstantSchema.optional(),
  to: dayOrInstantSchema.optional(),
  lat: latSchema.optional(),
  lng: lngSchema.optional(),
  radiusM: z.number().positive().optional(),
  /** West, south, east, north. */
  bounds: z.array(z.number().min(-360).max(360)).length(4).optional(),
  roadId: idSchema.optional(),
  streetId: idSchema.optional(),
  /** True keeps only defects seen again after a repair. */
  failedRepair: z.boolean().optional(),
  /** A number, or the beginnings of words in the reference and note, or part of the street's name. */
  q: searchSchema.optional(),
  /** True keeps only defects that have `worsenedTo`. */
  worsened: z.boolean().optional(),
  /** True for only those that cameras have passed on three later days without seeing. */
  notSeenLately: z.boolean().optional(),
  /** True keeps only open defects that are past the organization's response time. */
  pastResponse: z.boolean().optional(),
  /** True keeps only withdrawn defects, and false none. When absent, asking for a status leaves them out. */
  withdrawn: z.boolean().optional(),
  sort: z.enum(DEFECT_SORTS).optional(),
});
export type DefectQuery = z.infer<typeof defectQuerySchema>;

const defectPageSchema = pageOf(defectSchema).extend({
  /** Counted up to 10,000, or to 100 in a very broad search. Past that, `totalIsExact` is false. */
  total: z.int(),
  totalIsExact: z.boolean(),
});
export type DefectPage = z.infer<typeof defectPageSchema>;

export const defectReportSchema = z
  .object({
    id: idSchema,
    type: defectTypeSchema,
    severity: severitySchema,
    note: noteSchema.default(''),
    lat: latSchema,
    lng: lngSchema,
    accuracyM: z.number().min(0).nullable().default(null),
    placedByHand: z.boolean().default(false),
    /** When the report was made, which may be days before it is sent. */
    capturedAt: timestampSchema.optional(),
    photoKeys: z.array(mediaKeySchema).min(1).max(LIMITS.defectPhotos),
    assetId: idSchema.nullable().optional(),
    /** The failed inspection of a free location that it follows up. */
    inspectionId: idSchema.optional(),
  })
  .refine(isRealPosition, UNREAL_POSITION);
export type DefectReport = z.infer<typeof defectReportSchema>;

export const correctionSchema = z.object({
  type: defectTypeSchema.optional(),
  severity: severitySchema.optional(),
});
export type Correction = z.infer<typeof correctionSchema>;

export const rejectionSchema = z.object({ reason: noteSchema.min(1, 'Give a reason') });

/** The first few of a list, with its total. */
const findingsPreviewSchema = defectPageSchema.omit({ nextCursor: true });
export type FindingsPreview = z.infer<typeof findingsPreviewSchema>;

export const findingsTodaySchema = z.object({
  /** For inspectors: pending findings within `radiusM`, or anywhere when that is null. */
  waiting: findingsPreviewSchema.extend({ radiusM: z.number().nullable() }).nullable(),
  /** For engineers. */
  severe: findingsPreviewSchema.nullable(),
  failedRepairs: findingsPreviewSchema.nullable(),
  pastResponse: findingsPreviewSchema.nullish(),
  /** For both. */
  worsened: findingsPreviewSchema.nullish(),
  /** The caller's own work since midnight in the organization's time zone. */
  done: z.object({ validated: z.int(), rejected: z.int(), reported: z.int(), inspected: z.int() }),
});
export type FindingsToday = z.infer<typeof findingsTodaySchema>;

export const defectEndpoints = {
  listDefects: {
    method: 'GET',
    path: '/defects',
    summary: 'Defects by filter, newest, worst or nearest first, with their total',
    access: 'view',
    query: defectQuerySchema.extend(pageQuerySchema.shape),
    response: defectPageSchema,
  },
  createDefect: {
    method: 'POST',
    path: '/defects',
    summary: 'Report a defect, which starts validated',
    access: 'report_defect',
    body: defectReportSchema,
    response: defectSchema,
  },
  getDefect: {
    method: 'GET',
    path: '/defects/:id',
    summary: 'A defect with its history and latest sightings',
    access: 'view',
    params: byIdSchema,
    response: defectDetailSchema,
  },
  listNearbyDefects: {
    method: 'GET',
    path: '/defects/:id/nearby',
    summary: 'Other defects within 25 m, of any status, newest first',
    access: 'view',
    params: byIdSchema,
    query: pageQuerySchema,
    response: pageOf(defectSchema),
  },
  validateDefect: {
    method: 'POST',
    path: '/defects/:id/validate',
    summary: 'Validate a pending AI finding, correcting its type or severity if given',
    access: 'review_defect',
    params: byIdSchema,
    body: correctionSchema,
    response: defectSchema,
  },
  rejectDefect: {
    method: 'POST',
    path: '/defects/:id/reject',
    summary: 'Reject a pending AI finding, with a reason',
    access: 'review_defect',
    params: byIdSchema,
    body: rejectionSchema,
    response: defectSchema,
  },
  reopenDefect: {
    method: 'POST',
    path: '/defects/:id/reopen',
    summary: 'Return a rejected finding to pending',
    access: 'reopen_defect',
    params: byIdSchema,
    response: defectSchema,
  },
  undoDecision: {
    method: 'POST',
    path: '/defects/:id/undo',
    summary: "Take back the caller's own decision, within 30 seconds",
    access: 'review_defect',
    params: byIdSchema,
    response: defectSchema,
  },
  addDefectUpdate: {
    method: 'POST',
    path: '/defects/:defectId/updates',
    summary: 'Confirm, correct, withdraw or restore a defect. Only engineers restore',
    access: 'update_defect',
    params: z.object({ defectId: idSchema }),
    body: defectUpdateSchema,
    response: defectSchema,
  },
  createDefectRecord: {
    method: 'POST',
    path: '/defects/:id/record',
    summary: 'All that is known of a defect as a PDF, to answer a claim',
    access: 'use_reports',
    params: byIdSchema,
    body: z.object({ language: languageSchema.optional() }),
    response: z.object({ fileUrl: z.string(), fileName: z.string() }),
  },
  ingestDetections: {
    method: 'POST',
    path: '/ingest/detections',
    summary: 'AI detections, each a new finding or a new sighting of a known defect',
    access: 'api_key',
    body: ingestBatchOf(detectionSchema),
    response: ingestReplySchema,
  },
} as const satisfies EndpointTable;
