import type { Engine, Queries } from '../../database';
import { belongsTo, idType, primary, required } from '../columns';

export async function createScanTables({ schema }: Queries, engine: Engine): Promise<void> {
  const id = idType(engine);
  await schema
    .createTable('scans')
    .addColumn('id', id, primary)
    .addColumn('orgId', id, belongsTo('organizations'))
    .addColumn('defectId', id, belongsTo('defects'))
    .addColumn('meshKey', 'text', required)
    .addColumn('depthMm', 'integer', required)
    .addColumn('areaCm2', 'integer', required)
    .addColumn('volumeL', 'double precision', required)
    .addColumn('scannedAt', 'bigint', required)
    .addColumn('requestHash', 'text', required)
    .execute();
  await schema.createIndex('scansByDefect').on('scans').column('defectId').execute();
}
