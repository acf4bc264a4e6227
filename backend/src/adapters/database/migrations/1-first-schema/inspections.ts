import type { Engine, Queries } from '../../database';
import { belongsTo, idType, primary, required } from '../columns';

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
