import { photoNameFor } from './photo-names';
import type { PhotoFiles } from './photo-ports';

export type PhotoTrouble = 'camera_denied' | 'not_picked' | 'unusable' | 'not_stored' | 'too_many';

export async function awaitPicked(
  picking: Promise<string[] | 'camera_denied'>,
): Promise<{ uris: string[]; trouble: PhotoTrouble | null }> {
  const picked = await picking.catch(() => 'not_picked' as const);
  return typeof picked === 'string'
    ? { uris: [], trouble: picked }
    : { uris: picked, trouble: null };
}

export async function keepPicked(
  { photos, newId }: { photos: PhotoFiles; newId: () => string },
  recordId: string,
  pickedUri: string,
): Promise<{ name: string } | { trouble: PhotoTrouble }> {
  const name = photoNameFor(recordId, newId());
  const result = await photos.keep(pickedUri, name).catch(() => 'not_stored' as const);
  return result === 'kept' ? { name } : { trouble: result };
}
