import type { Engine, Queries } from '../../database';
import { belongsTo, idType, primary, required } from '../columns';

export async function createReportTables({ schema }: Queries, engine: Engine): Promise<void> {
  const id = idType(engine);
  await schema
    .createTable('reports')
    .addColumn('id', id, primary)
    .addColumn('orgId', id, belongsTo('organizations'))
    .addColumn('template', 'text', required)
    .addColumn('periodFrom', 'text', required)
    .addColumn('periodTo', 'text', required)
    .addColumn('language', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('fileKey', 'text')
    .addColumn('requestedBy', id, belongsTo('users'))
    .addColumn('requestHash', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('attempts', 'integer', required)
    .addColumn('claimedUntil', 'bigint', required)
    .execute();
  await schema
    .createIndex('reportsByAge')
    .on('reports')
    .columns(['orgId', 'createdAt', 'id'])
    .execute();
  await schema.createIndex('reportQueue').on('reports').columns(['status', 'createdAt']).execute();
  // A report walks its period in an order that no later sighting changes.
  await schema
    .createIndex('defectsByFirstSeen')
    .on('defects')
    .columns(['orgId', 'firstSeenAt', 'id'])
    .execute();
}
