import type { InspectionResult } from '@road-inspect/domain';
import type { Engine, Queries } from '../database';
import { belongsTo, idType, primary, required, type Flag } from './columns';

export interface InspectionRow {
  id: string;
  orgId: string;
  assetId: string | null;
  roadId: string | null;
  lat: number;
  lng: number;
  accuracyM: number | null;
  placedByHand: Flag;
  result: InspectionResult;
  notes: string;
  /** JSON of `StoredPhoto[]`. */
  photos: string;
  createdBy: string;
  /** When it was made in the field. */
  createdAt: number;
  requestHash: string | null;
}

export interface InspectionTables {
  inspections: InspectionRow;
}

export async function createInspectionTables({ schema }: Queries, engine: Engine): Promise<void> {
  const id = idType(engine);
  await schema
    .createTable('inspections')
    .addColumn('id', id, primary)
    .addColumn('orgId', id, belongsTo('organizations'))
    .addColumn('assetId', id)
    .addColumn('roadId', id)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('accuracyM', 'double precision')
    .addColumn('placedByHand', 'integer', required)
    .addColumn('result', 'text', required)
    .addColumn('notes', 'text', required)
    .addColumn('photos', 'text', required)
    .addColumn('createdBy', id, belongsTo('users'))
    .addColumn('createdAt', 'bigint', required)
    .addColumn('requestHash', 'text')
    .execute();
  const indexes = {
    inspectionsByTime: ['orgId', 'createdAt', 'id'],
    inspectionsByAsset: ['orgId', 'assetId', 'createdAt', 'id'],
    inspectionsByAuthor: ['orgId', 'createdBy', 'createdAt', 'id'],
  };
  for (const [name, columns] of Object.entries(indexes))
    await schema.createIndex(name).on('inspections').columns(columns).execute();
}
