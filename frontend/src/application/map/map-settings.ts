import { cameraSchema, defectFilterSchema } from '@road-inspect/domain';
import debounce from 'lodash.debounce';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { perSession, type Session } from '../session/session';
import { readStored } from '../stored-json';

const STORE_AFTER_MS = 400;

export const MAP_MODES = ['defects', 'fleet'] as const;

const settingsSchema = z.object({
  camera: cameraSchema.nullable().default(null),
  mode: z.enum(MAP_MODES).default('defects'),
  filter: defectFilterSchema.default({}),
  showsDefects: z.boolean().default(true),
  showsAssets: z.boolean().default(true),
  showsRoadNames: z.boolean().default(true),
  showsCondition: z.boolean().default(false),
});
export type MapSettings = z.infer<typeof settingsSchema>;

/** How this user left the map on this server. */
export const mapSettingsOf = perSession((): StoreApi<MapSettings> =>
  createStore(() => settingsSchema.parse({})),
);

/** Reads the stored settings, and stores every change from then on. */
export async function restoreMapSettings(session: Session): Promise<void> {
  const key = `map/${session.owner}`;
  const settings = mapSettingsOf(session);
  // A choice that cannot be stored still holds until the app closes.
  const store = debounce(
    () => void session.storage.set(key, JSON.stringify(settings.getState())).catch(() => undefined),
    STORE_AFTER_MS,
    { leading: true },
  );
  settings.setState({ ...(await readStored(session.storage.get(key), settingsSchema)) });
  settings.subscribe(store);
  session.onEnd(store.flush);
}
