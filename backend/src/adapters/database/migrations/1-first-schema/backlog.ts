import { sql, type SqlBool } from 'kysely';
import type { Engine, Queries } from '../../database';
import { belongsTo, idType, required } from '../columns';

const COUNTS = ['count5', 'count4', 'count3', 'count2', 'count1'];
const AWAITS_ORDER = sql<SqlBool>`status = 'validated' and open_work_order_id is null`;

export async function createBacklogTables({ schema }: Queries, engine: Engine): Promise<void> {
  const id = idType(engine);
  await COUNTS.reduce(
    (table, count) => table.addColumn(count, 'integer', required),
    schema
      .createTable('backlogTallies')
      .addColumn('orgId', id, belongsTo('organizations'))
      .addColumn('roadId', id, required),
  )
    .addPrimaryKeyConstraint('backlogTalliesKey', ['orgId', 'roadId'])
    .execute();
  await schema
    .createIndex('worstBacklogRoads')
    .on('backlogTallies')
    .columns(['orgId', ...COUNTS, 'roadId'])
    .execute();
  await schema
    .createIndex('backlogByRoad')
    .on('defects')
    .columns(['orgId', 'roadId', 'severity', 'id'])
    .where(AWAITS_ORDER)
    .execute();
  await schema
    .createIndex('scannedBacklogByRoad')
    .on('defects')
    .columns(['orgId', 'roadId', 'scanId'])
    .where(sql<SqlBool>`${AWAITS_ORDER} and scan_id is not null`)
    .execute();
}
