import type { Defect } from '@road-inspect/domain';
import { useMemo } from 'react';
import { unsentDefect } from '@/src/application/outbox/unsent-records';
import { useUnsent } from './use-field-work';
import { useLocalPhotos } from './use-local-photos';
import { useAccount } from './use-session';

/** The user's reports that the server has not confirmed, newest first, to be shown among the others. */
export function useUnsentDefects(): Defect[] {
  const { user } = useAccount();
  const uploads = useUnsent('defect');
  const photos = useLocalPhotos(uploads.flatMap(({ localPhotoPaths }) => localPhotoPaths));
  return useMemo(
    () => uploads.map((upload) => unsentDefect(upload, user, photos)).reverse(),
    [uploads, user, photos],
  );
}
