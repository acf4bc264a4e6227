import { z } from 'zod';
import { SURVEY_AGES } from '../rules/surveys';
import { defectFilterSchema, defectSchema, severitySchema } from './defect';
import type { EndpointTable } from './endpoint';
import { idSchema, latSchema, lngSchema } from './fields';
import { assetSchema, roadClassSchema } from './network';

/** The zooms at which each kind of tile exists. Deeper views enlarge the deepest tile. */
export const TILE_ZOOMS = {
  roads: { min: 0, max: 14 },
  assets: { min: 15, max: 15 },
  defects: { min: 0, max: 18 },
} as const;
export type TileKind = keyof typeof TILE_ZOOMS;

/** A tile with more defects holds cells instead, except at the deepest zoom. */
export const MAX_TILE_PINS = 256;

/** `unknown` would be good, but has had no survey within a year to show it. */
export const ROAD_CONDITIONS = ['good', 'fair', 'poor', 'bad', 'unknown'] as const;
export const roadConditionSchema = z.enum(ROAD_CONDITIONS);
export type RoadCondition = (typeof ROAD_CONDITIONS)[number];

const defectPinSchema = defectSchema
  .pick({
    id: true,
    lat: true,
    lng: true,
    type: true,
    severity: true,
    status: true,
    source: true,
    version: true,
  })
  .extend({ hasOpenOrder: z.boolean(), worsenedTo: severitySchema.optional() });
export type DefectPin = z.infer<typeof defectPinSchema>;

const defectCountsSchema = z.object({
  total: z.int(),
  /** For each severity from 1 to 5. */
  bySeverity: z.array(z.int()),
  byStatus: z.object({
    pending: z.int(),
    validated: z.int(),
    rejected: z.int(),
    resolved: z.int(),
  }),
});
export type DefectCounts = z.infer<typeof defectCountsSchema>;

/** Placed at the mean position of its defects. */
const defectCellSchema = defectCountsSchema.extend({
  /** Its place among the tile's cells, row by row. */
  index: z.int(),
  lat: latSchema,
  lng: lngSchema,
});
export type DefectCell = z.infer<typeof defectCellSchema>;

/** At most one of the two lists has entries. */
const defectTileSchema = z.object({
  pins: z.array(defectPinSchema),
  cells: z.array(defectCellSchema),
  /** With cells: they include every recount up to this one, and none after it. */
  revision: z.int().optional(),
});
export type DefectTile = z.infer<typeof defectTileSchema>;

const roadTileSchema = z.object({
  /** Coordinates are whole multiples of one degree divided by this. */
  scale: z.number(),
  /** Every road of the network is local, as after an import with no classes. */
  isUnclassified: z.boolean().optional(),
  roads: z.array(
    z.object({
      /** Null in an overview, where roads that look alike are merged. */
      id: idSchema.nullable(),
      streetId: idSchema.optional(),
      name: z.string(),
      roadClass: roadClassSchema,
      condition: roadConditionSchema.optional(),
      surveyAge: z.enum(SURVEY_AGES).optional(),
      /** For each line, its number of points, then their longitudes and latitudes as steps from the last. */
      path: z.array(z.number()),
    }),
  ),
});
export type RoadTile = z.infer<typeof roadTileSchema>;

const assetTileSchema = z.object({ assets: z.array(assetSchema) });
export type AssetTile = z.infer<typeof assetTileSchema>;

export const cameraSchema = z.object({ lat: latSchema, lng: lngSchema, zoom: z.number() });
export type Camera = z.infer<typeof cameraSchema>;

function tileSchema(kind: TileKind): z.ZodObject<Record<'z' | 'x' | 'y', z.ZodInt>> {
  const { min, max } = TILE_ZOOMS[kind];
  return z
    .object({ z: z.int().min(min).max(max), x: z.int().min(0), y: z.int().min(0) })
    .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'No such tile at this zoom');
}

export const MAX_VIEW_SIDE = 4096;
const viewSideSchema = z.int().min(1).max(MAX_VIEW_SIDE);

export const mapEndpoints = {
  getMapStart: {
    method: 'GET',
    path: '/map/start',
    summary:
      'The camera that fits the network in a view of this size, and the defect tiles that it shows',
    access: 'view',
    query: defectFilterSchema.extend({ width: viewSideSchema, height: viewSideSchema }),
    response: z.object({
      /** Null while the organization has no roads, assets or defects. */
      camera: cameraSchema.nullable(),
      tiles: z.array(defectTileSchema.extend({ z: z.int(), x: z.int(), y: z.int() })),
    }),
  },
  getDefectTile: {
    method: 'GET',
    path: '/map/defects/:z/:x/:y',
    summary: "A tile's defects as pins, or as counted cells. Without `status`, the open ones",
    access: 'view',
    params: tileSchema('defects'),
    query: defectFilterSchema,
    response: defectTileSchema,
  },
  getRoadTile: {
    method: 'GET',
    path: '/map/roads/:z/:x/:y',
    summary: "A tile's roads, with less detail at low zoom",
    access: 'view',
    params: tileSchema('roads'),
    query: z.object({ condition: z.boolean().optional(), coverage: z.boolean().optional() }),
    response: roadTileSchema,
  },
  getAssetTile: {
    method: 'GET',
    path: '/map/assets/:z/:x/:y',
    summary: 'The assets that reach into a tile of zoom 15',
    access: 'view',
    params: tileSchema('assets'),
    response: assetTileSchema,
  },
} as const satisfies EndpointTable;
