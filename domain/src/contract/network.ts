import { z } from 'zod';
import { geometrySchema, roadGeometrySchema } from '../geo/geometry';
import type { EndpointTable } from './endpoint';
import {
  byIdSchema,
  idSchema,
  latSchema,
  lngSchema,
  pageOf,
  pageQuerySchema,
  searchSchema,
  timestampSchema,
  versionSchema,
} from './fields';
import { inspectionResultSchema } from './inspections';

/** From the most important to the least. A road of unknown class is local. */
export const ROAD_CLASSES = [
  'motorway',
  'primary',
  'secondary',
  'tertiary',
  'local',
  'service',
] as const;
export type RoadClass = (typeof ROAD_CLASSES)[number];
export const roadClassSchema = z.enum(ROAD_CLASSES);

/** A defect or an asset belongs to the nearest road within this distance. */
export const ROAD_REACH_M = 30;

/** The types that have an icon and a translated name. An organization may use any others. */
export const KNOWN_ASSET_TYPES = [
  'sign',
  'traffic_signal',
  'street_lamp',
  'crossing',
  'bus_stop',
  'drain',
  'manhole',
  'hydrant',
  'guard_rail',
  'bollard',
  'traffic_calming',
  'bridge',
  'parking',
  'grit_bin',
  'camera',
] as const;
export type KnownAssetType = (typeof KNOWN_ASSET_TYPES)[number];

export const roadSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  /** Empty when the road has none. */
  name: z.string(),
  /** Null only while an import is under way, and for a retired road. */
  streetId: idSchema.nullable(),
  roadClass: roadClassSchema,
  lengthM: z.number(),
  geometry: roadGeometrySchema,
  /** Pending and validated defects, counted for each severity from 1 to 5. */
  openBySeverity: z.array(z.int()).length(5),
  lastSurveyedAt: timestampSchema.nullable(),
});
export type Road = z.infer<typeof roadSchema>;

export const assetSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  type: z.string(),
  /** Empty when the asset has none. */
  name: z.string(),
  geometry: geometrySchema,
  /** Where its pin goes. */
  lat: latSchema,
  lng: lngSchema,
  roadId: idSchema.nullable(),
  roadName: z.string().nullable(),
  streetId: idSchema.nullable(),
  /** The nearest cross street. */
  nearName: z.string().nullable(),
  lastResult: inspectionResultSchema.nullable(),
  lastInspectedAt: timestampSchema.nullable(),
  /** Its id in the imported file. Null for one that was added in the field. */
  externalId: z.string().nullable(),
  /** A retired asset is on no map or list, and keeps its page. */
  retiredAt: timestampSchema.nullable(),
  version: versionSchema,
});
export type Asset = z.infer<typeof assetSchema>;

/** With `lat` and `lng` the nearest come first; otherwise the order is by name. */
export const networkQuerySchema = pageQuerySchema.extend({
  q: searchSchema.optional(),
  lat: latSchema.optional(),
  lng: lngSchema.optional(),
});
export type NetworkQuery = z.infer<typeof networkQuerySchema>;

export const networkEndpoints = {
  listRoads: {
    method: 'GET',
    path: '/roads',
    summary: 'Roads by name or nearest first. `onePerName` gives one stretch of each street',
    access: 'view',
    query: networkQuerySchema.extend({ onePerName: z.boolean().optional() }),
    response: pageOf(roadSchema),
  },
  getRoad: {
    method: 'GET',
    path: '/roads/:id',
    summary: 'A road with its length and open defects',
    access: 'view',
    params: byIdSchema,
    response: roadSchema,
  },
  listAssets: {
    method: 'GET',
    path: '/assets',
    summary:
      "Assets by name or nearest first. `q` also matches the imported id, the road's name, and the type in any of the app's languages",
    access: 'view',
    query: networkQuerySchema,
    response: pageOf(assetSchema),
  },
  listAssetTypes: {
    method: 'GET',
    path: '/asset-types',
    summary: "The types of the organization's assets, the commonest first",
    access: 'view',
    response: z.object({ items: z.array(z.string()) }),
  },
} as const satisfies EndpointTable;
