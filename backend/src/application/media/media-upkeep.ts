import { DAY_MS } from '@road-inspect/domain';
import { thumbnailKeyOf } from '../../adapters/media/media-store';
import { repeatingJob } from '../repeating-job';
import type { Services } from '../services';
import { readSetting } from '../settings';
import { usedMediaKeys } from './media-references';

/** Longer than a sign-in lasts unused. An outbox that is later still uploads its photos again. */
const UNUSED_MEDIA_LIFE_MS = 90 * DAY_MS;
const MISSING_KEYS_NAMED = 3;

export interface MediaComparison {
  /** Used by a record, but not in the media folder. */
  missing: string[];
  unused: string[];
}

/** Gives empty lists if `stopping` cuts it short. */
export async function compareMediaWithRecords(
  { database, media }: Services,
  stopping?: AbortSignal,
): Promise<MediaComparison> {
  const isUsedByKey = new Map<string, boolean>();
  for (const { id } of await database.read.selectFrom('organizations').select('id').execute())
    for await (const key of media.keysOf(id)) isUsedByKey.set(key, false);

  const missing = new Set<string>();
  for await (const keys of usedMediaKeys(database)) {
    if (stopping?.aborted) return { missing: [], unused: [] };
    for (const key of keys) {
      if (isUsedByKey.has(key)) isUsedByKey.set(key, true);
      // It may have been uploaded since the folder was read.
      else if (!missing.has(key) && !(await media.has(key))) missing.add(key);
    }
  }
  const unused: string[] = [];
  for (const [key, isUsed] of isUsedByKey) if (!isUsed) unused.push(key);
  return { missing: [...missing], unused };
}

export function describeMissingMedia({ media }: Services, missing: string[]): string {
  const files =
    missing.length === 1
      ? '1 file that a record uses is'
      : `${missing.length} files that records use are`;
  return `${files} missing from ${media.root}, such as ${missing.slice(0, MISSING_KEYS_NAMED).join(', ')}.`;
}

async function removeIfOld({ media, now }: Services, key: string): Promise<void> {
  // A thumbnail lasts as long as its photo, since only the photo is claimed.
  const photoKey = key.replace(/\.thumb\.jpg$/, '.jpg');
  const claimedAt = (await media.claimedAt(photoKey)) ?? (await media.claimedAt(key));
  if (claimedAt === undefined || now() - claimedAt < UNUSED_MEDIA_LIFE_MS) return;
  await media.remove(photoKey);
  await media.remove(thumbnailKeyOf(photoKey));
}

/** Removes the files that have long been unused, and then fails if any used one is missing. */
export async function tidyMedia(services: Services, stopping?: AbortSignal): Promise<void> {
  // The demo keeps a stock of photos for the findings that it will simulate.
  if ((await readSetting(services.database, 'purpose')) === 'demo') return;
  const { missing, unused } = await compareMediaWithRecords(services, stopping);
  for (const key of unused) if (!stopping?.aborted) await removeIfOld(services, key);
  if (missing.length > 0) throw new Error(describeMissingMedia(services, missing));
}

export const mediaTidying = repeatingJob(DAY_MS, tidyMedia);
