import { sql } from 'kysely';
import type { Engine, Queries } from '../database';
import { belongsTo, idType, primary, required } from './columns';

/** Passes are evidence, so no foreign key lets a removed vehicle or road take them along. */
export async function addCoverage(db: Queries, engine: Engine): Promise<void> {
  const { schema } = db;
  const id = idType(engine);
  await schema
    .createTable('tracks')
    .addColumn('id', id, primary)
    .addColumn('orgId', id, belongsTo('organizations'))
    .addColumn('vehicleId', id)
    .addColumn('userId', id, (column) => column.references('users.id'))
    .addColumn('name', 'text', required)
    .addColumn('startAt', 'bigint', required)
    .addColumn('passedM', 'integer', required)
    .addColumn('isDue', 'integer', required)
    .addColumn('readAt', 'bigint', required)
    .addColumn('runs', 'text', required)
    .execute();
  await schema
    .createIndex('tracksByTime')
    .on('tracks')
    .columns(['orgId', 'startAt', 'id'])
    .execute();
  await schema
    .createIndex('dueTracks')
    .on('tracks')
    .columns(['orgId', 'startAt'])
    .where(sql.ref('isDue'), '=', sql.lit(1))
    .execute();
  await schema
    .createTable('passes')
    .addColumn('roadId', id, required)
    .addColumn('passedAt', 'bigint', required)
    .addColumn('trackId', id, required)
    .addColumn('extents', 'text', required)
    .addPrimaryKeyConstraint('passesByRoad', ['roadId', 'passedAt', 'trackId'])
    .modifyEnd(engine === 'sqlite' ? sql`without rowid` : sql``)
    .execute();
  await schema.createIndex('passesByTrack').on('passes').column('trackId').execute();
  await schema
    .createTable('patrols')
    .addColumn('id', id, primary)
    .addColumn('orgId', id, belongsTo('organizations'))
    .addColumn('userId', id, belongsTo('users'))
    .addColumn('requestHash', 'text', required)
    .execute();
  await schema
    .createTable('unmatchedPings')
    .addColumn('id', id, primary)
    .addColumn('windows', 'text', required)
    .execute();
  await schema
    .createTable('matchedNetworks')
    .addColumn('orgId', id, (column) => belongsTo('organizations')(column).primaryKey())
    .addColumn('squares', 'text', required)
    .execute();
  await schema
    .createTable('cameraFaults')
    .addColumn('deviceId', id, required)
    .addColumn('fromAt', 'bigint', required)
    .addColumn('toAt', 'bigint')
    .addPrimaryKeyConstraint('faultsByDevice', ['deviceId', 'fromAt'])
    .execute();
  await sql`insert into camera_faults (device_id, from_at)
    select id, 0 from devices where health = 'fault'`.execute(db);

  await schema
    .createIndex('roadLengthsBySurvey')
    .on('roads')
    .columns(['orgId', 'roadClass', 'lastSurveyedAt', 'lengthM', 'retiredAt'])
    .execute();
  await schema.alterTable('defects').addColumn('missedAt', 'bigint').execute();
  await schema
    .createIndex('defectsNotSeenLately')
    .on('defects')
    .columns(['orgId', 'facet', 'lastSeenAt', 'id', 'lat', 'lng', 'missedAt'])
    .where(sql.ref('missedAt'), 'is not', null)
    .execute();
}
