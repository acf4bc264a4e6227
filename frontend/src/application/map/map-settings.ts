import { cameraSchema, defectFilterSchema } from '@road-inspect/domain';
import { z } from 'zod';
import { persistedStore } from '../persisted-store';
import { perSession } from '../session/session';

/** The camera changes many times in one drag. */
const STORE_EVERY_MS = 400;

export const MAP_MODES = ['defects', 'fleet'] as const;

/** What the Defects layer is about: the defects themselves, or one way of colouring the roads. */
export const MAP_VIEWS = ['defects', 'condition', 'coverage'] as const;
export type MapViewName = (typeof MAP_VIEWS)[number];

const fieldsSchema = z.object({
  camera: cameraSchema.nullable().default(null),
  mode: z.enum(MAP_MODES).default('defects'),
  filter: defectFilterSchema.default({}),
  orders: z.enum(['none', 'mine', 'team']).default('none'),
  showsDefects: z.boolean().default(true),
  showsAssets: z.boolean().default(true),
  showsRoadNames: z.boolean().default(true),
  view: z.enum(MAP_VIEWS).optional(),
  /** Empty shows every type. */
  assetTypes: z.array(z.string()).default([]),
  /** How 1.0.0 stored the view. */
  showsCondition: z.boolean().optional(),
});
const settingsSchema = fieldsSchema.transform(({ view, showsCondition, ...settings }) => ({
  ...settings,
  view: view ?? (showsCondition ? 'condition' : 'defects'),
}));
export type MapSettings = z.infer<typeof settingsSchema>;

/** How this user left the map on this server. */
export const mapSettingsOf = perSession(({ storage, owner }) =>
  persistedStore(storage, `map/${owner}`, settingsSchema, STORE_EVERY_MS),
);
