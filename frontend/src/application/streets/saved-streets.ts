import type { StreetDetail } from '@road-inspect/domain';
import { z } from 'zod';
import { savedTilesFolder } from '../map/session-tiles';
import { memoize } from '../memoize';
import { streetsFileName } from '../saved-areas/download-area';
import { savedAreasOf, type SavedArea } from '../saved-areas/saved-areas';
import { perSession, type Session } from '../session/session';
import { readStored } from '../stored-json';

export interface SavedStreet extends StreetDetail {
  savedAt: number;
}

const storedStreetsSchema = z.custom<StreetDetail[]>(Array.isArray);

/** An area's streets are a file apart, read when first wanted, so that they do not slow the launch. */
const readerOf = perSession((session) =>
  memoize(async ({ bounds, savedAt }: SavedArea): Promise<SavedStreet[]> => {
    const text = savedTilesFolder(session).readText(streetsFileName(bounds));
    const streets = await readStored(text, storedStreetsSchema);
    return (streets ?? []).map((street) => ({ ...street, savedAt }));
  }),
);

/** Every street that reaches into a saved area, each in its newest copy. */
export async function savedStreets(session: Session): Promise<SavedStreet[]> {
  const oldestFirst = [...(await savedAreasOf(session).list())].reverse();
  const streets = (await Promise.all(oldestFirst.map(readerOf(session)))).flat();
  return [...new Map(streets.map((street) => [street.id, street])).values()];
}
