import { z } from 'zod';
import { isUploadKind, UPLOAD_KINDS, type PayloadOf, type UploadKind } from './kinds';

/** Raise this when a stored shape changes, and convert the older formats in `parseStoredWork`. */
const WORK_FORMAT = 1;

const failureSchema = z.object({
  /** `exhausted`: five attempts met a server fault. `refused`: the server will never take it as it is. */
  reason: z.enum(['exhausted', 'refused', 'photo_missing', 'photo_refused']),
  /** The server's last answer. */
  problem: z.object({ status: z.int(), code: z.string(), message: z.string() }).nullable(),
  photo: z.string().nullable(),
});
export type UploadFailure = z.infer<typeof failureSchema>;

const commonShape = {
  id: z.string(),
  kind: z.custom<UploadKind>(isUploadKind),
  /** Names within `PhotoFiles`, never absolute paths. */
  localPhotoPaths: z.array(z.string()),
  savedAt: z.number(),
};

const photoSourceSchema = z.enum(['camera', 'library']);

/** The photo that fixes a draft's place. Its times are by the phone's own clock, as a GPS fix's are. */
const firstPhotoSchema = z.object({
  source: photoSourceSchema,
  pickerOpenedAt: z.number(),
  pickedAt: z.number(),
  takenAt: z.number().nullable(),
  point: z.object({ lat: z.number(), lng: z.number() }).nullable(),
});
export type FirstPhoto = z.infer<typeof firstPhotoSchema>;

/** Picked, and not yet resized and stored under its name. */
const waitingPhotoSchema = z.object({ uri: z.string(), name: z.string(), isRetry: z.boolean() });
export type WaitingPhoto = z.infer<typeof waitingPhotoSchema>;

const lastPickSchema = z.object({ source: photoSourceSchema, openedAt: z.number() });
export type LastPick = z.infer<typeof lastPickSchema>;

const draftSchema = z.object({
  ...commonShape,
  stage: z.literal('draft'),
  /** The route that opens this draft's form. */
  href: z.string(),
  fields: z.unknown(),
  /** Set while the camera or library is open, when Android may kill the app. */
  isPicking: z.boolean(),
  // Drafts of 1.0.0 lack the rest.
  lastPick: lastPickSchema.nullable().optional(),
  waitingPhotos: z.array(waitingPhotoSchema).optional(),
  firstPhoto: firstPhotoSchema.nullable().optional(),
  seenAt: z.number().nullable().optional(),
});
export type StoredDraft = z.infer<typeof draftSchema>;

const uploadSchema = z.object({
  ...commonShape,
  stage: z.literal('queued'),
  payload: z.unknown(),
  /** The order of saving, which a phone's clock cannot be trusted to give. */
  position: z.int(),
  /** The media key of each photo that has reached the server. */
  uploadedKeys: z.record(z.string(), z.string()),
  attempts: z.int(),
  failure: failureSchema.nullable(),
});

export type PendingUpload<Kind extends UploadKind = UploadKind> = {
  [K in Kind]: Omit<z.infer<typeof uploadSchema>, 'kind' | 'payload'> & {
    kind: K;
    payload: PayloadOf<K>;
  };
}[Kind];

export type StoredWork = StoredDraft | PendingUpload;

/** An entry that is damaged, or was written by a newer app. It and its photos stay where they are. */
export interface UnreadableWork {
  id: string;
  text: string;
  localPhotoPaths: string[];
}

const envelopeSchema = z.object({
  format: z.literal(WORK_FORMAT),
  work: z.discriminatedUnion('stage', [draftSchema, uploadSchema]),
});

export function serializeWork(work: StoredWork): string {
  return JSON.stringify({ format: WORK_FORMAT, work });
}

/** Throws if the text is not work that this version can handle. */
export function parseStoredWork(text: string): StoredWork {
  const { work } = envelopeSchema.parse(JSON.parse(text));
  if (work.stage === 'draft') return work;
  UPLOAD_KINDS[work.kind].schema.parse(work.payload);
  return work as PendingUpload;
}

/** The route that opens this very draft. */
export function hrefOfDraft({ id, href }: StoredDraft): string {
  return `${href}${href.includes('?') ? '&' : '?'}draftId=${id}`;
}
