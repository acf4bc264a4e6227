import { sql } from 'kysely';
import type { Engine, Queries } from '../../database';
import { belongsTo, idType, primary, required } from '../columns';

export async function createDefectTables(db: Queries, engine: Engine): Promise<void> {
  const { schema } = db;
  const id = idType(engine);
  await schema
    .createTable('defects')
    .addColumn('id', id, primary)
    // No foreign key: organizations are never deleted, and checking it for each row slows an import.
    .addColumn('orgId', id, required)
    .addColumn('type', 'text', required)
    .addColumn('severity', 'integer', required)
    .addColumn('source', 'text', required)
    .addColumn('confidence', 'double precision')
    .addColumn('status', 'text', required)
    .addColumn('rejectReason', 'text')
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('morton', 'bigint', required)
    .addColumn('facet', 'integer', required)
    .addColumn('accuracyM', 'double precision')
    .addColumn('placedByHand', 'integer', required)
    .addColumn('roadId', id)
    .addColumn('firstSeenAt', 'bigint', required)
    .addColumn('lastSeenAt', 'bigint', required)
    .addColumn('sightingCount', 'integer', required)
    .addColumn('aiType', 'text')
    .addColumn('aiSeverity', 'integer')
    .addColumn('failedRepairOf', id)
    .addColumn('resolvedAt', 'bigint')
    .addColumn('decidedBy', id)
    .addColumn('decidedAt', 'bigint')
    .addColumn('reportedBy', id)
    .addColumn('note', 'text', required)
    .addColumn('photos', 'text', required)
    .addColumn('scanId', id)
    .addColumn('openWorkOrderId', id)
    .addColumn('requestHash', 'text')
    .addColumn('updatedAt', 'bigint', required)
    .addColumn('version', 'integer', required)
    .execute();

  // Those that end in every column a list filters or sorts by let a search read no rows at all.
  const byTime = ['orgId', 'facet', 'lastSeenAt', 'id', 'lat', 'lng'];
  const indexes = {
    defectsByPlace: ['orgId', 'morton', 'facet', 'lastSeenAt', 'lat', 'lng', 'id'],
    defectsByRoad: ['roadId', ...byTime],
    defectsByFacetAndTime: byTime,
    defectsByFacetAndPlace: ['orgId', 'facet', 'morton', 'lastSeenAt', 'lat', 'lng', 'id'],
  };
  for (const [name, columns] of Object.entries(indexes))
    await schema.createIndex(name).on('defects').columns(columns).execute();
  await schema
    .createIndex('defectsAfterRepair')
    .on('defects')
    .columns([...byTime, 'failedRepairOf'])
    .where(sql.ref('failedRepairOf'), 'is not', null)
    .execute();
  // PostgreSQL reads the rows all the same on pages that have changed since the last vacuum.
  if (engine === 'postgres')
    await sql`alter table defects set (autovacuum_vacuum_scale_factor = 0.005, autovacuum_vacuum_insert_scale_factor = 0.005)`.execute(
      db,
    );

  await schema
    .createTable('defectHistory')
    .addColumn('defectId', id, belongsTo('defects'))
    .addColumn('version', 'integer', required)
    .addColumn('action', 'text', required)
    .addColumn('actorId', id)
    .addColumn('at', 'bigint', required)
    .addColumn('reason', 'text')
    .addColumn('type', 'text')
    .addColumn('severity', 'integer')
    .addColumn('workOrderId', id)
    .execute();
  await schema
    .createIndex('defectHistoryByDefect')
    .on('defectHistory')
    .column('defectId')
    .execute();
  await schema
    .createIndex('defectHistoryByActor')
    .on('defectHistory')
    .columns(['actorId', 'at'])
    .execute();

  await schema
    .createTable('sightings')
    .addColumn('id', id, primary)
    .addColumn('defectId', id, belongsTo('defects'))
    .addColumn('seenAt', 'bigint', required)
    .addColumn('severity', 'integer', required)
    .addColumn('confidence', 'double precision', required)
    .addColumn('photos', 'text', required)
    .addColumn('requestHash', 'text')
    .execute();
  await schema
    .createIndex('sightingsByDefect')
    .on('sightings')
    .columns(['defectId', 'seenAt'])
    .execute();
}
