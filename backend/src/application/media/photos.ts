import { problem, type Box, type Photo } from '@road-inspect/domain';
import { prepareJpeg } from '../../adapters/media/jpeg';
import { mediaKeyFor, thumbnailKeyOf } from '../../adapters/media/media-store';
import type { Services } from '../services';

/** A photo as a record stores it. */
export interface StoredPhoto {
  key: string;
  box?: Box | null;
}

export async function storePhoto(
  { media }: Services,
  orgId: string,
  content: Uint8Array,
): Promise<string> {
  const key = mediaKeyFor(orgId, content, 'jpg');
  if ((await media.claim(key)) && (await media.has(thumbnailKeyOf(key)))) return key;
  const { photo, thumbnail } = await prepareJpeg(content);
  // The photo goes last, so that whoever finds it can count on its thumbnail.
  await media.save(thumbnailKeyOf(key), thumbnail);
  await media.save(key, photo);
  return key;
}

/** A record may attach only photos that its own organization uploaded. */
export async function requireOwnPhotos(
  { media }: Services,
  orgId: string,
  keys: readonly string[],
): Promise<void> {
  for (const key of keys) {
    const isOwnPhoto =
      key.startsWith(`${orgId}/`) && /\/[0-9a-f]{64}\.jpg$/.test(key) && (await media.claim(key));
    if (!isOwnPhoto) throw problem('unknown_media', undefined, { key });
  }
}

/** The JSON of a record's `StoredPhoto[]`. A photo that was picked twice is kept once. */
export function storedPhotosOf(keys: readonly string[]): string {
  return JSON.stringify([...new Set(keys)].map((key) => ({ key })));
}

/** The photo fields of a record, from the JSON of its `StoredPhoto[]`. */
export function presentPhotos(
  { urls }: Services,
  storedJson: string,
): { photoKeys: string[]; photos: Photo[] } {
  const stored = JSON.parse(storedJson) as StoredPhoto[];
  return {
    photoKeys: stored.map(({ key }) => key),
    photos: stored.map(({ key, box = null }) => ({
      key,
      box,
      url: urls.urlFor(key),
      thumbnailUrl: urls.urlFor(thumbnailKeyOf(key)),
    })),
  };
}
