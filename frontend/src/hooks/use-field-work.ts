import { useMemo } from 'react';
import { useStore } from 'zustand';
import { FieldWork } from '@/src/application/outbox/field-work';
import type { UploadKind } from '@/src/application/outbox/kinds';
import { statusOf, type UploadStatus } from '@/src/application/outbox/outbox-state';
import type { PendingUpload } from '@/src/application/outbox/stored-work';
import { perSession, type Session } from '@/src/application/session/session';
import { deviceSignals } from '@/src/services/device-signals';
import { newId } from '@/src/services/new-id';
import { photoFiles } from '@/src/services/photos/photo-files';
import { photoPicker } from '@/src/services/photos/photo-picker';
import { useSession } from './use-session';

export const fieldWorkOf = perSession((session) => {
  const { owner, api, storage, now } = session;
  const after = (delayMs: number, task: () => void): (() => void) => {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  };
  const work = new FieldWork({
    owner,
    api,
    storage,
    photos: photoFiles,
    picker: photoPicker,
    clock: { now, after },
    newId,
  });
  session.onEnd(() => work.close());
  void work.load();
  return work;
});

/** Cuts the outbox's wait short at each sign that the server may be within reach again. */
export function keepSending(session: Session): () => void {
  const { outbox } = fieldWorkOf(session);
  const wake = (): void => outbox.wake();
  const stops = [
    session.connection.onReconnect(wake),
    deviceSignals.onNetworkChange(wake),
    deviceSignals.onForeground(wake),
  ];
  return () => stops.forEach((stop) => stop());
}

export function useFieldWork(): FieldWork {
  return fieldWorkOf(useSession());
}

/** Everything saved and not yet confirmed, oldest first. */
export function useUploads(): PendingUpload[] {
  return useStore(useFieldWork().outbox.store, ({ uploads }) => uploads);
}

export function useUnsent<Kind extends UploadKind>(kind: Kind): PendingUpload<Kind>[] {
  const uploads = useUploads();
  return useMemo(
    () => uploads.filter((upload) => upload.kind === kind) as PendingUpload<Kind>[],
    [uploads, kind],
  );
}

/** Null for a record that is not in the outbox. */
export function useUploadStatus(id: string): UploadStatus | null {
  return useStore(useFieldWork().outbox.store, (state) => {
    const upload = state.uploads.find((item) => item.id === id);
    return upload ? statusOf(upload, state) : null;
  });
}

export interface UnsentCounts {
  waiting: number;
  failed: number;
  drafts: number;
  unreadable: number;
  total: number;
}

export function useUnsentCounts(): UnsentCounts {
  const { store } = useFieldWork();
  const uploads = useUploads();
  const drafts = useStore(store, (state) => state.drafts.length);
  const unreadable = useStore(store, (state) => state.unreadable.length);
  const failed = uploads.filter(({ failure }) => failure !== null).length;
  return {
    waiting: uploads.length - failed,
    failed,
    drafts,
    unreadable,
    total: uploads.length + drafts + unreadable,
  };
}
