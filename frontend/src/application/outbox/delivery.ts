import { isProblem, type Problem } from '@road-inspect/domain';
import type { Api } from '@/src/api/api';
import { logError } from '../log';
import type { PhotoFiles } from '../photos/photo-ports';
import { Unreachable } from '../unreachable';
import { UPLOAD_KINDS, type RecordOf, type UploadKind } from './kinds';
import type { PendingUpload, UploadFailure } from './stored-work';

export type SentRecord<Kind extends UploadKind = UploadKind> = {
  [K in Kind]: { kind: K; id: string; record: RecordOf<K> };
}[Kind];

export type Outcome =
  | { type: 'sent'; sent: SentRecord }
  /** No answer, or no session. That is not the item's fault, so it uses no attempt. */
  | { type: 'stalled' }
  | { type: 'faulted'; problem: UploadFailure['problem'] }
  | { type: 'failed'; failure: UploadFailure };

export interface DeliveryContext {
  api: Api;
  photos: PhotoFiles;
  signal: AbortSignal;
  onProgress(photo: string, fraction: number): void;
  onUploaded(photo: string, key: string): Promise<void>;
}

const PASSING_STATUSES = [408, 425, 429];

function answerOf({ status, code, message }: Problem): UploadFailure['problem'] {
  return { status, code, message };
}

function outcomeOfError(error: unknown, photo: string | null): Outcome {
  if (error instanceof Unreachable) return { type: 'stalled' };
  if (!isProblem(error)) return { type: 'faulted', problem: null };
  const problem = answerOf(error);
  const { status, code } = error;
  if (status === 401 || code === 'account_suspended' || code === 'access_ended')
    return { type: 'stalled' };
  if (status >= 500 || PASSING_STATUSES.includes(status) || code === 'unknown_media')
    return { type: 'faulted', problem };
  const isAboutPhoto = photo !== null && (code === 'invalid_photo' || code === 'too_large');
  return {
    type: 'failed',
    failure: isAboutPhoto
      ? { reason: 'photo_refused', problem, photo }
      : { reason: 'refused', problem, photo: null },
  };
}

async function post<Kind extends UploadKind>(
  api: Api,
  { kind, id, payload }: PendingUpload<Kind>,
  photoKeys: string[],
): Promise<SentRecord<Kind>> {
  return { kind, id, record: await UPLOAD_KINDS[kind].send(api, payload, photoKeys) };
}

async function sendPhotosThenRecord(
  upload: PendingUpload,
  context: DeliveryContext,
): Promise<Outcome> {
  const { api, photos, signal } = context;
  let currentPhoto: string | null = null;
  try {
    const photoKeys: string[] = [];
    for (const name of upload.localPhotoPaths) {
      let key = upload.uploadedKeys[name];
      if (key === undefined) {
        currentPhoto = name;
        const file = await photos.open(name);
        if (!file)
          return {
            type: 'failed',
            failure: { reason: 'photo_missing', problem: null, photo: name },
          };
        if (signal.aborted) return { type: 'stalled' };
        context.onProgress(name, 0);
        const onProgress = (fraction: number): void => context.onProgress(name, fraction);
        key = await api.uploadPhoto(file, { onProgress, signal });
        await context.onUploaded(name, key);
      }
      photoKeys.push(key);
    }
    currentPhoto = null;
    if (signal.aborted) return { type: 'stalled' };
    return { type: 'sent', sent: await post(api, upload, photoKeys) };
  } catch (error) {
    logError(`send ${upload.kind}`, error);
    return outcomeOfError(error, currentPhoto);
  }
}

/** One try: the photos that the server lacks, and only then the record. An abort ends it at once. */
export function deliver(upload: PendingUpload, context: DeliveryContext): Promise<Outcome> {
  const aborted = new Promise<Outcome>((resolve) =>
    context.signal.addEventListener('abort', () => resolve({ type: 'stalled' })),
  );
  return Promise.race([sendPhotosThenRecord(upload, context), aborted]);
}
