import {
  toTimestamp,
  type Defect,
  type Inspection,
  type Photo,
  type User,
} from '@road-inspect/domain';
import type { PendingUpload } from './stored-work';

// Queued work in the shape that the server will give it, so that the same screens can show it.

type Captured = Pick<
  Defect,
  | 'id'
  | 'orgId'
  | 'lat'
  | 'lng'
  | 'accuracyM'
  | 'placedByHand'
  | 'roadName'
  | 'photoKeys'
  | 'photos'
>;

function captured(
  upload: PendingUpload<'defect' | 'inspection'>,
  author: User,
  localPhotos: Photo[],
): Captured {
  const { id, lat, lng, accuracyM = null, placedByHand = false } = upload.payload;
  const photoKeys = upload.localPhotoPaths;
  const photos = localPhotos.filter(({ key }) => photoKeys.includes(key));
  return {
    id,
    orgId: author.orgId,
    lat,
    lng,
    accuracyM,
    placedByHand,
    roadName: null,
    photoKeys,
    photos,
  };
}

export function unsentDefect(
  upload: PendingUpload<'defect'>,
  author: User,
  localPhotos: Photo[],
): Defect {
  const { type, severity, note = '', capturedAt = toTimestamp(upload.savedAt) } = upload.payload;
  return {
    ...captured(upload, author, localPhotos),
    type,
    severity,
    note,
    source: 'manual',
    status: 'validated',
    reportedBy: author.id,
    firstSeenAt: capturedAt,
    lastSeenAt: capturedAt,
    updatedAt: capturedAt,
    sightingCount: 1,
    // Older than any copy from the server.
    version: 0,
    roadId: null,
    confidence: null,
    aiType: null,
    aiSeverity: null,
    rejectReason: null,
    decidedBy: null,
    decidedByName: null,
    decidedAt: null,
    failedRepairOf: null,
    scanId: null,
    openWorkOrderId: null,
  };
}

export function unsentInspection(
  upload: PendingUpload<'inspection'>,
  author: User,
  localPhotos: Photo[],
): Inspection {
  const {
    result,
    assetId = null,
    notes = '',
    capturedAt = toTimestamp(upload.savedAt),
  } = upload.payload;
  return {
    ...captured(upload, author, localPhotos),
    result,
    notes,
    assetId,
    assetName: null,
    assetType: null,
    createdBy: author.id,
    createdByName: author.displayName,
    createdAt: capturedAt,
  };
}
