import { logged } from '../log';
import { photoNameFor } from './photo-names';
import type { PhotoFiles } from './photo-ports';

export type PhotoError = 'camera_denied' | 'not_picked' | 'unusable' | 'not_stored' | 'too_many';

export async function awaitPicked(
  picking: Promise<string[] | 'camera_denied'>,
): Promise<{ uris: string[]; trouble: PhotoError | null }> {
  const picked = await picking.catch(logged('pick a photo', 'not_picked'));
  return typeof picked === 'string'
    ? { uris: [], trouble: picked }
    : { uris: picked, trouble: null };
}

export async function keepPicked(
  { photos, newId }: { photos: PhotoFiles; newId: () => string },
  recordId: string,
  pickedUri: string,
): Promise<{ name: string } | { trouble: PhotoError }> {
  const name = photoNameFor(recordId, newId());
  const result = await photos.keep(pickedUri, name).catch(logged('store a photo', 'not_stored'));
  return result === 'kept' ? { name } : { trouble: result };
}
