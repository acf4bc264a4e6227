import { UPLOAD_KINDS, type UploadKind } from './kinds';
import type { PendingUpload } from './stored-work';

export const MAX_ATTEMPTS = 5;

export interface OutboxState {
  /** In the order of saving. */
  uploads: PendingUpload[];
  sending: { id: string; photo: string | null; fraction: number } | null;
  /** The items that wait out a delay after a server fault. */
  backoffIds: string[];
  /** The last try got no answer. */
  isStalled: boolean;
}

export type UploadStatus = 'waiting' | 'sending' | 'retrying' | 'held' | 'failed';

function recordsOf<Kind extends UploadKind>({
  kind,
  payload,
}: PendingUpload<Kind>): { changed: string[]; needed: string | null | undefined } {
  const rules = UPLOAD_KINDS[kind];
  return { changed: rules.changes?.(payload) ?? [], needed: rules.needs?.(payload) };
}

/** An earlier change to a record that this item changes or needs goes first, unless it can never be sent as it is. */
function isHeld(upload: PendingUpload, uploads: readonly PendingUpload[]): boolean {
  const { changed, needed } = recordsOf(upload);
  const own = new Set(needed ? [...changed, needed] : changed);
  return (
    own.size > 0 &&
    uploads.some(
      (other) =>
        other.position < upload.position &&
        (other.failure === null || other.failure.reason === 'exhausted') &&
        recordsOf(other).changed.some((id) => own.has(id)),
    )
  );
}

export function statusOf(upload: PendingUpload, state: OutboxState): UploadStatus {
  if (upload.failure) return 'failed';
  if (state.sending?.id === upload.id) return 'sending';
  if (state.backoffIds.includes(upload.id)) return 'retrying';
  return isHeld(upload, state.uploads) ? 'held' : 'waiting';
}

/**
 * The record follows its photos at once, so from then on a lost reply may have left it on the server.
 * A refusal rules that out, unless it is one that a repeat can meet and a first try need not.
 */
export function mayHaveArrived(upload: PendingUpload, state: OutboxState): boolean {
  const { localPhotoPaths, uploadedKeys, failure } = upload;
  if (statusOf(upload, state) === 'held') return false;
  if (failure?.reason === 'refused')
    return ['id_conflict', 'forbidden'].includes(failure.problem?.code ?? '');
  return localPhotoPaths.every((name) => name in uploadedKeys);
}
