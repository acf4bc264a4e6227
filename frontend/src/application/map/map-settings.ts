import { cameraSchema, defectFilterSchema } from '@road-inspect/domain';
import debounce from 'lodash.debounce';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { perSession } from '../session/session';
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
export type MapSettings = z.infer<typeof settingsSchema> & { isRestored: boolean };

/** How this user left the map on this server. */
export const mapSettingsOf = perSession((session): StoreApi<MapSettings> => {
  const key = `map/${session.owner}`;
  const settings = createStore<MapSettings>(() => ({
    ...settingsSchema.parse({}),
    isRestored: false,
  }));
  // A choice that cannot be stored still holds until the app closes.
  const store = debounce(
    () => void session.storage.set(key, JSON.stringify(settings.getState())).catch(() => undefined),
    STORE_AFTER_MS,
    { leading: true },
  );
  void readStored(session.storage.get(key), settingsSchema).then((stored) => {
    settings.setState({ ...stored, isRestored: true });
    settings.subscribe(store);
  });
  session.onEnd(store.flush);
  return settings;
});
