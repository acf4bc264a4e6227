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

function sequenceOf<Kind extends UploadKind>({
  kind,
  payload,
}: PendingUpload<Kind>): string | null {
  const sequence = UPLOAD_KINDS[kind].sequenceOf?.(payload);
  return sequence === undefined ? null : `${kind}/${sequence}`;
}

/** An earlier item of the same sequence goes first, unless it can never be sent as it is. */
function isHeld(upload: PendingUpload, uploads: readonly PendingUpload[]): boolean {
  const sequence = sequenceOf(upload);
  return (
    sequence !== null &&
    uploads.some(
      (other) =>
        other.position < upload.position &&
        (other.failure === null || other.failure.reason === 'exhausted') &&
        sequenceOf(other) === sequence,
    )
  );
}

export function statusOf(upload: PendingUpload, state: OutboxState): UploadStatus {
  if (upload.failure) return 'failed';
  if (state.sending?.id === upload.id) return 'sending';
  if (state.backoffIds.includes(upload.id)) return 'retrying';
  return isHeld(upload, state.uploads) ? 'held' : 'waiting';
}
