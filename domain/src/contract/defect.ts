import { z } from 'zod';
import { idSchema, latSchema, lngSchema, timestampSchema, versionSchema } from './fields';
import { photoSchema } from './media';

export const DEFECT_TYPES = [
  'pothole',
  'crack',
  'rutting',
  'sign_damage',
  'marking_wear',
  'other',
] as const;
export type DefectType = (typeof DEFECT_TYPES)[number];
export const defectTypeSchema = z.enum(DEFECT_TYPES);

export const DEFECT_STATUSES = ['pending', 'validated', 'rejected', 'resolved'] as const;
export type DefectStatus = (typeof DEFECT_STATUSES)[number];
const defectStatusSchema = z.enum(DEFECT_STATUSES);
export const OPEN_DEFECT_STATUSES: readonly DefectStatus[] = ['pending', 'validated'];

export const DEFECT_SOURCES = ['ai', 'manual'] as const;
export type DefectSource = (typeof DEFECT_SOURCES)[number];
const defectSourceSchema = z.enum(DEFECT_SOURCES);

/** 5 is the worst. */
export const SEVERITIES = [1, 2, 3, 4, 5] as const;
export const severitySchema = z.int().min(1).max(5);

/** The filters that the map and the findings list share. An absent or empty list lets everything through. */
export const defectFilterSchema = z.object({
  status: z.array(defectStatusSchema).optional(),
  type: z.array(defectTypeSchema).optional(),
  source: z.array(defectSourceSchema).optional(),
  severity: z.array(severitySchema).optional(),
});
export type DefectFilter = z.infer<typeof defectFilterSchema>;

export const WITHDRAW_REASONS = ['gone', 'duplicate', 'mistake'] as const;
export type WithdrawReason = (typeof WITHDRAW_REASONS)[number];

const withdrawalSchema = z.object({
  reason: z.enum(WITHDRAW_REASONS),
  /** The defect that was kept. */
  duplicateOf: idSchema.nullable(),
  duplicateOfNumber: z.int().nullable(),
  byName: z.string().nullable(),
  at: timestampSchema,
});
export type Withdrawal = z.infer<typeof withdrawalSchema>;

/** The mark as a record has it, or as a row or a recount does. */
export interface Withdrawable {
  withdrawn: Withdrawal | WithdrawReason | boolean | null;
}

export type DefectTraits = Pick<Defect, keyof DefectFilter> & Partial<Withdrawable>;

export const defectSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  /** Short, and unique in the organization. Null only on the phone, until the server gives one. */
  number: z.int().nullable(),
  /** The id that it had in an imported file. */
  reference: z.string().nullable(),
  type: defectTypeSchema,
  severity: severitySchema,
  /** The AI's higher rating since a person set the severity, until someone accepts or dismisses it. */
  worsenedTo: severitySchema.nullable(),
  /** A mark beside the status, which takes the defect out of the map, the counts and the backlog. */
  withdrawn: withdrawalSchema.nullable(),
  source: defectSourceSchema,
  confidence: z.number().nullable(),
  status: defectStatusSchema,
  rejectReason: z.string().nullable(),
  lat: latSchema,
  lng: lngSchema,
  accuracyM: z.number().nullable(),
  placedByHand: z.boolean(),
  roadId: idSchema.nullable(),
  roadName: z.string().nullable(),
  streetId: idSchema.nullable(),
  /** The nearest cross street. */
  nearName: z.string().nullable(),
  firstSeenAt: timestampSchema,
  lastSeenAt: timestampSchema,
  sightingCount: z.int(),
  /** What the AI reported, kept when a person corrects it. */
  aiType: defectTypeSchema.nullable(),
  aiSeverity: severitySchema.nullable(),
  /** The resolved defect on this spot whose repair may have failed. */
  failedRepairOf: idSchema.nullable(),
  /** Cameras have passed this open AI defect on three later days without seeing it again. */
  notSeenLately: z.boolean(),
  /** Who validated or rejected an AI finding, and when. Null while it is pending. */
  decidedBy: idSchema.nullable(),
  decidedByName: z.string().nullable(),
  decidedAt: timestampSchema.nullable(),
  reportedBy: idSchema.nullable(),
  note: z.string(),
  photoKeys: z.array(z.string()),
  photos: z.array(photoSchema),
  scanId: idSchema.nullable(),
  /** The asset that it was reported on. */
  assetId: idSchema.nullable(),
  openWorkOrderId: idSchema.nullable(),
  updatedAt: timestampSchema,
  version: versionSchema,
});
export type Defect = z.infer<typeof defectSchema>;

const DEFECT_ACTIONS = [
  'detected',
  'reported',
  'validated',
  'rejected',
  'undone',
  'reopened',
  'ordered',
  'order_cancelled',
  'resolved',
  'order_reopened',
  'confirmed',
  'corrected',
  'withdrawn',
  'restored',
  'merged',
  'unmerged',
  'seen_since',
] as const;
export type DefectAction = (typeof DEFECT_ACTIONS)[number];

const positionSchema = z.object({ lat: latSchema, lng: lngSchema });

/** What an update adds to its entry. Other entries have none of it. */
const historyDetailsSchema = z.object({
  note: z.string().optional(),
  /** Where the pin was moved to. */
  position: positionSchema.optional(),
  /** The old value of each thing that was corrected. */
  before: z
    .object({ type: defectTypeSchema, severity: severitySchema, position: positionSchema })
    .partial()
    .optional(),
  /** The defect that was kept, merged into this one, or found on this spot since. */
  other: z.object({ id: idSchema, number: z.int() }).optional(),
  /** Something newer had already happened, so the update changed nothing. */
  superseded: z.boolean().optional(),
});
export type HistoryDetails = z.infer<typeof historyDetailsSchema>;

const defectHistoryEntrySchema = historyDetailsSchema.extend({
  photos: z.array(photoSchema).optional(),
  action: z.enum(DEFECT_ACTIONS),
  /** Null for the AI and for an import. */
  actorName: z.string().nullable(),
  at: timestampSchema,
  reason: z.string().nullable(),
  /** Set where a person corrected it. */
  type: defectTypeSchema.nullable(),
  severity: severitySchema.nullable(),
  workOrderId: idSchema.nullable(),
});
export type DefectHistoryEntry = z.infer<typeof defectHistoryEntrySchema>;

const sightingSchema = z.object({
  id: idSchema,
  seenAt: timestampSchema,
  severity: severitySchema,
  /** Null where a person saw it. */
  confidence: z.number().nullable(),
  byName: z.string().nullable().optional(),
  photos: z.array(photoSchema),
});
export type Sighting = z.infer<typeof sightingSchema>;

const datedPhotoSchema = z.object({ photo: photoSchema, seenAt: timestampSchema });
export type DatedPhoto = z.infer<typeof datedPhotoSchema>;

export const defectDetailSchema = defectSchema.extend({
  /** With `worsenedTo`: as it looked when a person rated it, and at its worst since. */
  worsening: z
    .object({ before: datedPhotoSchema.nullable(), after: datedPhotoSchema.nullable() })
    .optional(),
  /** Oldest first. */
  history: z.array(defectHistoryEntrySchema),
  /** The latest twenty, newest first. `sightingCount` counts them all. */
  sightings: z.array(sightingSchema),
});
export type DefectDetail = z.infer<typeof defectDetailSchema>;

/** A preset is stored as its code, so that each reader sees it in their own language. */
export const REJECT_PRESETS = [
  'shadow_or_stain',
  'manhole_or_drain',
  'already_repaired',
  'duplicate',
  'not_our_road',
] as const;
export type RejectPreset = (typeof REJECT_PRESETS)[number];
