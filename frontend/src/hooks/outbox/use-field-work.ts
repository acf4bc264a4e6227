import type { Photo, User } from '@road-inspect/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { FieldWork } from '@/src/application/outbox/field-work';
import type { UploadKind } from '@/src/application/outbox/kinds';
import { statusOf, type UploadStatus } from '@/src/application/outbox/outbox-state';
import type { PendingUpload } from '@/src/application/outbox/stored-work';
import { fieldWorkOf } from '@/src/context/field-work';
import { useLocalPhotos } from '../photos/use-local-photos';
import { useAccount, useSession } from '../use-session';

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

/** The outbox's items of one kind as records, newest first. */
export function useUnsentRecords<Kind extends UploadKind, Item>(
  kind: Kind,
  toRecord: (upload: PendingUpload<Kind>, author: User, photos: Photo[]) => Item,
): Item[] {
  const { user } = useAccount();
  const uploads = useUnsent(kind);
  const photos = useLocalPhotos(uploads.flatMap(({ localPhotoPaths }) => localPhotoPaths));
  return useMemo(
    () =>
      uploads
        .map((upload) =>
          toRecord(
            upload,
            user,
            photos.filter(({ key }) => upload.localPhotoPaths.includes(key)),
          ),
        )
        .reverse(),
    [uploads, user, photos, toRecord],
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
