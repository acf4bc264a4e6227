import {
  assetSchema,
  defectTypeSchema,
  inspectionResultSchema,
  isRealPosition,
  LIMITS,
  severitySchema,
  type DefectType,
  type KnownAssetType,
  type LatLng,
} from '@road-inspect/domain';
import { z } from 'zod';
import type { Draft, DraftForm } from '../outbox/draft';
import { placedByHand, placeSchema, type Place } from './place';

const defectFieldsSchema = z.object({
  type: defectTypeSchema.nullable(),
  severity: severitySchema.nullable(),
  note: z.string(),
  place: placeSchema.nullable(),
  /** The asset whose inspection led to it, or else that inspection. */
  assetId: z.string().optional(),
  inspectionId: z.string().optional(),
});
const photosSchema = z.array(z.string()).min(1);
/** What Save needs, in the order of the form. */
export const completeDefectSchema = z.object({
  photos: photosSchema,
  type: defectTypeSchema,
  severity: severitySchema,
  place: placeSchema,
  note: z.string(),
});
type DefectFields = z.infer<typeof defectFieldsSchema>;
export type DefectDraft = Draft<'defect', DefectFields>;

/** Kept in the draft, so that the form needs no connection to show it. 1.0.0's drafts hold all of these. */
const chosenAssetSchema = assetSchema.pick({
  id: true,
  type: true,
  name: true,
  lat: true,
  lng: true,
  roadName: true,
});
export type ChosenAsset = z.infer<typeof chosenAssetSchema>;

const inspectionFieldsSchema = z.object({
  subject: z.union([chosenAssetSchema, z.literal('free')]).nullable(),
  result: inspectionResultSchema.nullable(),
  notes: z.string(),
  /** Only for a free location. */
  place: placeSchema.nullable(),
});
export const completeInspectionSchema = z
  .object({ ...inspectionFieldsSchema.shape, photos: photosSchema })
  .extend({
    subject: inspectionFieldsSchema.shape.subject.unwrap(),
    result: inspectionResultSchema,
  })
  .refine(({ subject, place }) => subject !== 'free' || place !== null, {
    path: ['place'],
    when: () => true,
  });
type InspectionFields = z.infer<typeof inspectionFieldsSchema>;
export type InspectionDraft = Draft<'inspection', InspectionFields>;

const coordinate = (limit: number): z.ZodType<number> =>
  z.string().trim().min(1).transform(Number).pipe(z.number().min(-limit).max(limit));
const pointParamsSchema = z
  .object({ lat: coordinate(90), lng: coordinate(180) })
  .refine(isRealPosition);

/** A link may carry anything; what does not parse is left for the user to fill in. */
const formParamsSchema = z.object({
  type: defectTypeSchema.optional().catch(undefined),
  note: z.string().max(LIMITS.noteLength).optional().catch(undefined),
  inspectionId: z.guid().optional().catch(undefined),
  assetId: z.guid().optional().catch(undefined),
});
export type FormParams = z.infer<typeof formParamsSchema> & { point?: LatLng | undefined };

export function parseFormParams(params: object): FormParams {
  return { ...formParamsSchema.parse(params), point: pointParamsSchema.safeParse(params).data };
}

function hrefOf(path: string, query: Record<string, string | number | undefined>): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

export function defectForm({
  point,
  type,
  note,
  inspectionId,
}: FormParams): DraftForm<'defect', DefectFields> {
  return {
    kind: 'defect',
    href: hrefOf('/defects/new', { ...point, type, note, inspectionId }),
    schema: defectFieldsSchema,
    initial: {
      type: type ?? null,
      severity: null,
      note: note ?? '',
      place: point ? placedByHand(point) : null,
    },
    maxPhotos: LIMITS.defectPhotos,
  };
}

export function inspectionForm({
  point,
  assetId,
}: FormParams): DraftForm<'inspection', InspectionFields> {
  const hrefOfAsset = (id: string | undefined): string =>
    hrefOf('/inspections/new', { ...point, assetId: id });
  return {
    kind: 'inspection',
    href: hrefOfAsset(assetId),
    // One that was begun for an asset is filed under whatever it is about by now.
    hrefFor: ({ subject }) =>
      hrefOfAsset(assetId && subject ? (subject === 'free' ? undefined : subject.id) : assetId),
    schema: inspectionFieldsSchema,
    initial: { subject: null, result: null, notes: '', place: point ? placedByHand(point) : null },
    maxPhotos: LIMITS.inspectionPhotos,
  };
}

const DEFECT_TYPE_OF_ASSET: Record<string, DefectType | undefined> = {
  sign: 'sign_damage',
  crossing: 'marking_wear',
} satisfies Partial<Record<KnownAssetType, DefectType>>;

/** The defect that a failed inspection leads to. How severe it is stays the inspector's to say. */
export function defectFormAfter(inspection: {
  id: string;
  asset: Pick<ChosenAsset, 'id' | 'type'> | null;
  place: Place;
  note: string;
}): DraftForm<'defect', DefectFields> {
  const { id, asset, place, note } = inspection;
  const type = asset && (DEFECT_TYPE_OF_ASSET[asset.type] ?? 'other');
  return {
    ...defectForm({ inspectionId: id }),
    initial: {
      type,
      severity: null,
      note: note.slice(0, LIMITS.noteLength),
      place: { ...place, fixedAt: null },
      ...(asset ? { assetId: asset.id } : { inspectionId: id }),
    },
  };
}
