import type { User } from '../contract/accounts';
import type { Defect } from '../contract/defect';
import type { DefectReport } from '../contract/defect-endpoints';
import type { Inspection, NewInspection } from '../contract/inspections';
import type { Photo } from '../contract/media';
import { NO_PLACE } from '../text/place';
import { toTimestamp } from '../time';
import { captureTimeOf } from './reported-times';

// What the server, the fake and the phone's view of unsent work all take a new record to be.

/** The fields of a new defect that its report or detection does not give. */
export const NEW_DEFECT = {
  reference: null,
  worsenedTo: null,
  withdrawn: null,
  confidence: null,
  rejectReason: null,
  accuracyM: null,
  roadId: null,
  sightingCount: 1,
  aiType: null,
  aiSeverity: null,
  failedRepairOf: null,
  decidedBy: null,
  decidedAt: null,
  reportedBy: null,
  note: '',
  scanId: null,
  assetId: null,
  openWorkOrderId: null,
} satisfies Partial<Defect>;

type Author = Pick<User, 'id' | 'orgId' | 'displayName'>;

export function reportedDefect(
  { capturedAt, inspectionId: _inspectionId, ...report }: DefectReport,
  author: Author,
  photos: Photo[],
  now: number,
): Defect {
  const seenAt = toTimestamp(captureTimeOf(capturedAt, now));
  return {
    ...NEW_DEFECT,
    ...report,
    assetId: report.assetId ?? null,
    photos,
    orgId: author.orgId,
    number: null,
    notSeenLately: false,
    source: 'manual',
    status: 'validated',
    reportedBy: author.id,
    ...NO_PLACE,
    decidedByName: null,
    firstSeenAt: seenAt,
    lastSeenAt: seenAt,
    updatedAt: seenAt,
    version: 1,
  };
}

export function filedInspection(
  { capturedAt, ...inspection }: NewInspection,
  author: Author,
  photos: Photo[],
  now: number,
): Inspection {
  return {
    ...inspection,
    photos,
    orgId: author.orgId,
    assetName: null,
    assetType: null,
    roadName: null,
    createdBy: author.id,
    createdByName: author.displayName,
    createdAt: toTimestamp(captureTimeOf(capturedAt, now)),
  };
}

/** The details of a history entry that most actions lack. */
export const NO_HISTORY_DETAILS = { reason: null, type: null, severity: null, workOrderId: null };
