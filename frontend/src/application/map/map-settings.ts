import { cameraSchema, defectFilterSchema } from '@road-inspect/domain';
import { z } from 'zod';
import { persistedStore } from '../persisted-store';
import { perSession } from '../session/session';

/** The camera changes many times in one drag. */
const STORE_EVERY_MS = 400;

export const MAP_MODES = ['defects', 'fleet'] as const;

const settingsSchema = z.object({
  camera: cameraSchema.nullable().default(null),
  mode: z.enum(MAP_MODES).default('defects'),
  filter: defectFilterSchema.default({}),
  orders: z.enum(['none', 'mine', 'team']).default('none'),
  showsDefects: z.boolean().default(true),
  showsAssets: z.boolean().default(true),
  showsRoadNames: z.boolean().default(true),
  showsCondition: z.boolean().default(false),
});
export type MapSettings = z.infer<typeof settingsSchema>;

/** How this user left the map on this server. */
export const mapSettingsOf = perSession(({ storage, owner }) =>
  persistedStore(storage, `map/${owner}`, settingsSchema, STORE_EVERY_MS),
);
