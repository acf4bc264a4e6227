import { LIMITS, type Inspection, type Photo } from '@road-inspect/domain';
import { thumbnailFileName } from '../cache/thumbnails';
import type { DefectDraft } from '../capture/capture-forms';
import { logged } from '../log';
import type { Session } from '../session/session';

/** Null for one that cannot be had. */
async function download({ api, cacheFiles }: Session, { key, url }: Photo): Promise<string | null> {
  const folder = cacheFiles.folder('lent-photos', 'purgeable');
  const name = thumbnailFileName(key);
  return folder
    .download(name, api.mediaUrl(url))
    .then(() => folder.uriOf(name), logged('download a photo', null));
}

/** Gives a defect's draft copies of an inspection's photos. With no signal, those on the server are left out. */
export async function lendPhotos(
  session: Session,
  { photos, createdAt }: Inspection,
  draft: DefectDraft,
): Promise<void> {
  const seenAt = Date.parse(createdAt);
  const isUnsent = photos.some(({ url }) => !url.startsWith('/'));
  if (isUnsent) {
    await draft.borrowPhotos(photos.map(({ key }) => key));
    return draft.dateAt(seenAt);
  }
  const uris = await Promise.all(
    photos.slice(0, LIMITS.defectPhotos).map((photo) => download(session, photo)),
  );
  await draft.adoptPhotos(
    uris.filter((uri) => uri !== null),
    seenAt,
  );
}
