import {
  defectUpdateSchema,
  effectOfUpdate,
  NO_HISTORY_DETAILS,
  toTimestamp,
  type Defect,
  type DefectHistoryEntry,
  type Photo,
  type UpdateKind,
  type User,
  type WithdrawReason,
} from '@road-inspect/domain';
import type { PayloadOf } from '../outbox/kinds';
import type { PendingUpload } from '../outbox/stored-work';

export type UpdatePayload = PayloadOf<'defect_update'>;
/** An update as a person thinks of it: each reason to withdraw is a choice of its own. */
export type UpdateChoice = Exclude<UpdateKind, 'withdraw'> | WithdrawReason;

export function choiceOf({ kind, reason = 'mistake' }: UpdatePayload): UpdateChoice {
  return kind === 'withdraw' ? reason : kind;
}

export interface UnsentUpdate {
  upload: PendingUpload<'defect_update'>;
  author: User;
  photos: Photo[];
}

export function unsentUpdate(
  upload: UnsentUpdate['upload'],
  author: User,
  photos: Photo[],
): UnsentUpdate {
  return { upload, author, photos };
}

/** A defect as it will be once its queued updates arrive, and their entries for its history. Oldest first. */
export function withUnsentUpdates(
  stored: Defect,
  updates: readonly UnsentUpdate[],
): { defect: Defect; entries: (DefectHistoryEntry & { uploadId: string })[] } {
  let defect = stored;
  const entries = updates.map(({ upload, author, photos }) => {
    const update = defectUpdateSchema.parse(upload.payload);
    const at = update.capturedAt ?? toTimestamp(upload.savedAt);
    const {
      corrected,
      withdrawn: reason,
      entry,
    } = effectOfUpdate({ ...defect, openWorkOrderId: null }, update, []);
    const mark = {
      duplicateOf: update.duplicateOf ?? null,
      duplicateOfNumber: null,
      byName: author.displayName,
      at,
    };
    if (!upload.failure)
      defect = {
        ...defect,
        ...corrected,
        ...((corrected.severity || reason) && { worsenedTo: null }),
        ...(reason !== undefined && { withdrawn: reason && { reason, ...mark } }),
      };
    return {
      ...NO_HISTORY_DETAILS,
      ...entry,
      uploadId: upload.id,
      actorName: author.displayName,
      at,
      note: update.note,
      photos,
    };
  });
  return { defect, entries };
}
