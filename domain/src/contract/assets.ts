import { z } from 'zod';
import { LIMITS } from '../limits';
import { defectSchema } from './defect';
import { isRealPosition, UNREAL_POSITION } from './detection';
import type { EndpointTable } from './endpoint';
import {
  byIdSchema,
  idSchema,
  latSchema,
  lngSchema,
  noteSchema,
  pageOf,
  pageQuerySchema,
  timestampSchema,
  titleSchema,
  typedText,
} from './fields';
import { inspectionSchema } from './inspections';
import { assetSchema } from './network';

const ASSET_ACTIONS = ['added', 'corrected', 'retired', 'restored'] as const;
export type AssetAction = (typeof ASSET_ACTIONS)[number];

const assetNameSchema = typedText(LIMITS.titleLength);
const positionSchema = z
  .object({ lat: latSchema, lng: lngSchema })
  .refine(isRealPosition, UNREAL_POSITION);

/** What a person in the field may say of an asset. */
const assetFactsSchema = z
  .object({ type: titleSchema, name: assetNameSchema, position: positionSchema })
  .partial();
export type AssetFacts = z.infer<typeof assetFactsSchema>;

const assetChangeSchema = z.object({
  id: idSchema,
  action: z.enum(ASSET_ACTIONS),
  /** The facts that a correction named, before and after it. */
  from: assetFactsSchema,
  to: assetFactsSchema,
  note: z.string(),
  authorName: z.string(),
  createdAt: timestampSchema,
});
export type AssetChange = z.infer<typeof assetChangeSchema>;

const assetDetailSchema = assetSchema.extend({
  /** The imported file's other columns. */
  properties: z.record(z.string(), z.string()),
  /** True while its last inspection found a fault, and no order or defect has followed. */
  awaitsAction: z.boolean(),
  /** The latest fifty of each, newest first. Its inspections and orders are listed by `assetId`. */
  defects: z.array(defectSchema),
  changes: z.array(assetChangeSchema),
});
export type AssetDetail = z.infer<typeof assetDetailSchema>;

const failedAssetSchema = assetSchema.extend({ inspection: inspectionSchema });
export type FailedAsset = z.infer<typeof failedAssetSchema>;

/** Failed inspections of free locations that no defect has followed: how many, and the newest. */
const failedPlacesSchema = z.object({ count: z.int(), items: z.array(inspectionSchema) });
export type FailedPlaces = z.infer<typeof failedPlacesSchema>;

export const assetsTodaySchema = z.object({
  /** For engineers: the first few that await one, and how many there are. */
  failed: z.object({ count: z.int(), items: z.array(failedAssetSchema) }).nullable(),
  failedPlaces: failedPlacesSchema.nullable(),
  /** For inspectors: those due for inspection, nearest first, or else longest unseen. */
  due: z.object({ count: z.int(), items: z.array(assetSchema) }).nullable(),
});
export type AssetsToday = z.infer<typeof assetsTodaySchema>;

const fieldNoteShape = {
  note: noteSchema.default(''),
  /** When it was seen, if it waited for a connection. */
  capturedAt: timestampSchema.optional(),
};

export const newAssetSchema = z
  .object({
    id: idSchema,
    type: titleSchema,
    name: assetNameSchema.default(''),
    lat: latSchema,
    lng: lngSchema,
    ...fieldNoteShape,
  })
  .refine(isRealPosition, UNREAL_POSITION);
export type AddedAsset = z.output<typeof newAssetSchema>;

export const assetCorrectionSchema = z.object({
  id: idSchema,
  ...assetFactsSchema.shape,
  ...fieldNoteShape,
});

export const assetEndpoints = {
  getAsset: {
    method: 'GET',
    path: '/assets/:id',
    summary: 'An asset with its latest result, imported columns, defects and corrections',
    access: 'view',
    params: byIdSchema,
    response: assetDetailSchema,
  },
  listFailedAssets: {
    method: 'GET',
    path: '/backlog/assets',
    summary:
      'Assets whose last inspection found a fault that no order or defect has followed: failed ones first, then newest',
    access: 'manage_work_order',
    query: pageQuerySchema,
    response: pageOf(failedAssetSchema).extend({ total: z.int(), places: failedPlacesSchema }),
  },
  createAsset: {
    method: 'POST',
    path: '/assets',
    summary: 'Add an asset that was found in the field. Sending it again changes nothing',
    access: 'edit_asset',
    body: newAssetSchema,
    response: assetSchema,
  },
  correctAsset: {
    method: 'POST',
    path: '/assets/:assetId/corrections',
    summary: "Correct an asset's type, name or position. One that arrives late undoes no newer one",
    access: 'edit_asset',
    params: z.object({ assetId: idSchema }),
    body: assetCorrectionSchema.refine(
      ({ type, name, position }) => (type ?? name ?? position) !== undefined,
      'Give a type, a name or a position',
    ),
    response: assetSchema,
  },
  retireAsset: {
    method: 'POST',
    path: '/assets/:id/retire',
    summary: 'Take an asset off the map and the lists. Its history stays',
    access: 'retire_asset',
    params: byIdSchema,
    body: z.object({ note: noteSchema.default('') }),
    response: assetSchema,
  },
  restoreAsset: {
    method: 'POST',
    path: '/assets/:id/restore',
    summary: 'Bring a retired asset back',
    access: 'retire_asset',
    params: byIdSchema,
    response: assetSchema,
  },
} as const satisfies EndpointTable;
