import type { Engine, Queries } from '../../database';
import { belongsTo, idType, primary, required } from '../columns';

export async function createImportTables({ schema }: Queries, engine: Engine): Promise<void> {
  const id = idType(engine);
  await schema
    .createTable('imports')
    .addColumn('id', id, primary)
    .addColumn('orgId', id, (column) => belongsTo('organizations')(column).unique())
    .addColumn('kind', 'text', required)
    .addColumn('host', 'text', required)
    .addColumn('pid', 'integer', required)
    .addColumn('aliveAt', 'bigint', required)
    .addColumn('abandoned', 'integer', required)
    .execute();
  await schema
    .createTable('importBatches')
    .addColumn('importId', id, belongsTo('imports'))
    .addColumn('number', 'integer', required)
    .addColumn('keys', 'text', required)
    .addPrimaryKeyConstraint('importBatchesKey', ['importId', 'number'])
    .execute();
}
