import { sql, type SqlBool } from 'kysely';
import type { Engine, Queries } from '../database';
import { belongsTo, idType, primary, required } from './columns';

async function addJobs({ schema }: Queries, engine: Engine): Promise<void> {
  const id = idType(engine);
  await schema
    .createTable('jobs')
    .addColumn('id', id, primary)
    .addColumn('orgId', id, belongsTo('organizations'))
    .addColumn('name', 'text', required)
    .addColumn('orderCount', 'integer', required)
    .addColumn('createdBy', id, belongsTo('users'))
    .addColumn('createdAt', 'bigint', required)
    .addColumn('requestHash', 'text')
    .execute();
  const orders = schema.alterTable('workOrders');
  await orders.addColumn('jobId', id, (column) => column.references('jobs.id')).execute();
  await orders.addColumn('assetId', id, (column) => column.references('assets.id')).execute();
  await orders.addColumn('streetId', id, (column) => column.references('streets.id')).execute();
  const indexes = {
    workOrdersByJob: 'jobId',
    workOrdersByAsset: 'assetId',
    workOrdersByStreet: 'streetId',
  };
  for (const [name, column] of Object.entries(indexes))
    await schema
      .createIndex(name)
      .on('workOrders')
      .columns([column, 'orgId', 'rank', 'number'])
      .where(sql.ref(column), 'is not', null)
      .execute();
}

async function addAssetUpkeep({ schema }: Queries, engine: Engine): Promise<void> {
  const id = idType(engine);
  const assets = schema.alterTable('assets');
  await assets
    .addColumn('properties', 'text', (column) => column.notNull().defaultTo('{}'))
    .execute();
  await assets.addColumn('retiredAt', 'bigint').execute();
  await assets.addColumn('editedAt', 'bigint').execute();
  await schema
    .createIndex('failedAssets')
    .on('assets')
    .columns(['orgId', 'lastResult', 'lastInspectedAt'])
    .where(sql<SqlBool>`last_result <> 'pass'`)
    .execute();
  await schema
    .createIndex('assetsByInspectionDate')
    .on('assets')
    .columns(['orgId', 'type', 'retiredAt', 'lastInspectedAt', 'lat', 'lng', 'id'])
    .execute();

  await schema
    .createTable('assetChanges')
    .addColumn('id', id, primary)
    .addColumn('assetId', id, belongsTo('assets'))
    .addColumn('action', 'text', required)
    .addColumn('details', 'text', required)
    .addColumn('note', 'text', required)
    .addColumn('authorId', id, belongsTo('users'))
    .addColumn('createdAt', 'bigint', required)
    .addColumn('requestHash', 'text')
    .execute();
  await schema
    .createIndex('assetChangesByAsset')
    .on('assetChanges')
    .columns(['assetId', 'createdAt'])
    .execute();

  await schema
    .alterTable('defects')
    .addColumn('assetId', id, (column) => column.references('assets.id'))
    .execute();
  await schema
    .createIndex('defectsByAsset')
    .on('defects')
    .column('assetId')
    .where(sql<SqlBool>`asset_id is not null`)
    .execute();
}

export async function addJobsAndAssets(db: Queries, engine: Engine): Promise<void> {
  await addJobs(db, engine);
  await addAssetUpkeep(db, engine);
}
