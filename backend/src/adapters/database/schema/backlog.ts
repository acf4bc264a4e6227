import { sql, type SqlBool } from 'kysely';
import type { Engine, Queries } from '../database';
import { belongsTo, idType, required } from './columns';

/** A count for each severity. Sorting roads by these, in this order, puts the worst first. */
export const BACKLOG_COUNTS = ['count5', 'count4', 'count3', 'count2', 'count1'] as const;
export type BacklogCounts = Record<(typeof BACKLOG_COUNTS)[number], number>;

/** Stands for "on no road" in the tallies' key. */
export const NO_ROAD = '00000000-0000-0000-0000-000000000000';

/** `awaitsWorkOrder` in SQL. It binds no values, or a partial index would not be chosen. */
export const AWAITS_WORK_ORDER = sql<SqlBool>`status = 'validated' and open_work_order_id is null`;

export interface BacklogTables {
  /** Each road's defects that await an order, kept in step with every defect write. No row is all zeros. */
  backlogTallies: { orgId: string; roadId: string } & BacklogCounts;
}

export async function createBacklogTables({ schema }: Queries, engine: Engine): Promise<void> {
  const id = idType(engine);
  await BACKLOG_COUNTS.reduce(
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
    .columns(['orgId', ...BACKLOG_COUNTS, 'roadId'])
    .execute();
  await schema
    .createIndex('backlogByRoad')
    .on('defects')
    .columns(['orgId', 'roadId', 'severity', 'id'])
    .where(AWAITS_WORK_ORDER)
    .execute();
  await schema
    .createIndex('scannedBacklogByRoad')
    .on('defects')
    .columns(['orgId', 'roadId', 'scanId'])
    .where(sql<SqlBool>`${AWAITS_WORK_ORDER} and scan_id is not null`)
    .execute();
}
