import { sql } from 'kysely';
import type { Engine, Queries } from '../../database';
import { belongsTo, idType, primary, required } from '../columns';

export async function createNetworkTables({ schema }: Queries, engine: Engine): Promise<void> {
  const id = idType(engine);
  await schema
    .createTable('roads')
    .addColumn('id', id, primary)
    .addColumn('orgId', id, belongsTo('organizations'))
    .addColumn('externalId', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('roadClass', 'text', required)
    .addColumn('lengthM', 'double precision', required)
    .addColumn('geometry', 'text', required)
    .addUniqueConstraint('roadsByExternalId', ['orgId', 'externalId'])
    .execute();
  await schema
    .createTable('assets')
    .addColumn('id', id, primary)
    .addColumn('orgId', id, belongsTo('organizations'))
    .addColumn('externalId', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('geometry', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('roadId', id)
    .addColumn('lastResult', 'text')
    .addColumn('lastInspectedAt', 'bigint')
    .addColumn('version', 'integer', required)
    .addUniqueConstraint('assetsByExternalId', ['orgId', 'externalId'])
    .execute();
  await schema
    .createTable('networkRevisions')
    .addColumn('orgId', id, belongsTo('organizations'))
    .addColumn('part', 'text', required)
    .addColumn('revision', 'text', required)
    .addPrimaryKeyConstraint('networkRevisionsKey', ['orgId', 'part'])
    .execute();
  await schema
    .createTable('roadTallies')
    .addColumn('orgId', id, required)
    .addColumn('roadId', id, required)
    .addColumn('open1', 'integer', required)
    .addColumn('open2', 'integer', required)
    .addColumn('open3', 'integer', required)
    .addColumn('open4', 'integer', required)
    .addColumn('open5', 'integer', required)
    .addPrimaryKeyConstraint('roadTalliesKey', ['orgId', 'roadId'])
    // An overview reads every row, which SQLite would otherwise look up one by one.
    .$call((table) => (engine === 'sqlite' ? table.modifyEnd(sql`without rowid`) : table))
    .execute();
}
