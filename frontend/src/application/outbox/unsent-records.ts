import {
  filedInspection,
  reportedDefect,
  type Defect,
  type DefectReport,
  type Inspection,
  type NewInspection,
  type Photo,
  type User,
} from '@road-inspect/domain';
import { UPLOAD_KINDS, type UploadKind } from './kinds';
import type { PendingUpload } from './stored-work';

// Queued work in the shape that the server will give it, so that the same screens can show it.

type ToRecord<Kind extends UploadKind, Item> = (
  upload: PendingUpload<Kind>,
  author: User,
  photos: Photo[],
) => Item;

function bodyOf({ kind, payload, localPhotoPaths }: PendingUpload): unknown {
  return { ...UPLOAD_KINDS[kind].schema.parse(payload), photoKeys: localPhotoPaths };
}

export const unsentDefect: ToRecord<'defect', Defect> = (upload, author, photos) => ({
  ...reportedDefect(bodyOf(upload) as DefectReport, author, photos, upload.savedAt),
  // Older than any copy from the server.
  version: 0,
});

export const unsentInspection: ToRecord<'inspection', Inspection> = (upload, author, photos) =>
  filedInspection(bodyOf(upload) as NewInspection, author, photos, upload.savedAt);
