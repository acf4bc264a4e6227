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

/** 1.0.0 put a defect that came of an inspection on that inspection's spot, and kept no other link. */
async function linkDefectsToInspections(db: Queries): Promise<void> {
  await db.schema.alterTable('inspections').addColumn('reportedAt', 'bigint').execute();
  await db.schema
    .createIndex('failedPlaces')
    .on('inspections')
    .columns(['orgId', 'createdAt'])
    .where(sql<SqlBool>`asset_id is null and result <> 'pass' and reported_at is null`)
    .execute();
  // Materialized, so that SQLite joins by position and not through an organization's whole index.
  const links = sql`with
    faults as materialized (select * from inspections where result <> 'pass'),
    reports as materialized (select id, org_id, lat, lng, first_seen_at from defects where reported_by is not null),
    links as materialized (
      select reports.id as defect_id, faults.id as inspection_id, faults.asset_id, first_seen_at
      from reports join faults using (org_id, lat, lng) where first_seen_at >= faults.created_at)`;
  await sql`${links} update defects set asset_id = links.asset_id from links
    where defects.id = defect_id and links.asset_id in (select id from assets)`.execute(db);
  await sql`${links} update inspections set reported_at = first_seen_at from links
    where inspections.id = inspection_id and links.asset_id is null`.execute(db);
}

export async function addJobsAndAssets(db: Queries, engine: Engine): Promise<void> {
  await addJobs(db, engine);
  await addAssetUpkeep(db, engine);
  await linkDefectsToInspections(db);
}
