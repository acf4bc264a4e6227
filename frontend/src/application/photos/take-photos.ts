import { logged } from '../log';
import type { PhotoFiles, PickedPhoto, PickResult } from './photo-ports';

export type PhotoError =
  Extract<PickResult, string> | 'not_picked' | 'unusable' | 'lost' | 'not_stored' | 'too_many';

export async function awaitPicked(
  picking: Promise<PickResult>,
): Promise<{ picked: PickedPhoto[]; trouble: PhotoError | null }> {
  const result = await picking.catch(logged('pick a photo', 'not_picked'));
  return typeof result === 'string'
    ? { picked: [], trouble: result }
    : { picked: result, trouble: null };
}

/** Null once the photo is stored. */
export async function keepPicked(
  photos: PhotoFiles,
  { uri, name }: { uri: string; name: string },
): Promise<PhotoError | null> {
  const result = await photos.keep(uri, name).catch(logged('store a photo', 'not_stored'));
  return result === 'kept' ? null : result;
}
