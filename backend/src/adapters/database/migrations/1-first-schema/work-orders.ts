import { sql, type SqlBool } from 'kysely';
import type { Engine, Queries } from '../../database';
import { belongsTo, idType, primary, required } from '../columns';

/** With these in an index, a search reads the index alone until it has a page. */
const LISTED_COLUMNS = [
  'rank',
  'number',
  'orgId',
  'status',
  'priority',
  'dueDate',
  'searchText',
  'id',
];

export async function createWorkOrderTables({ schema }: Queries, engine: Engine): Promise<void> {
  const id = idType(engine);
  await schema
    .createTable('workOrders')
    .addColumn('id', id, primary)
    .addColumn('orgId', id, belongsTo('organizations'))
    .addColumn('number', 'integer', required)
    .addColumn('title', 'text', required)
    .addColumn('searchText', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('defectId', id, (column) => column.references('defects.id'))
    .addColumn('priority', 'text', required)
    .addColumn('dueDate', 'text')
    .addColumn('assigneeId', id, (column) => column.references('users.id'))
    .addColumn('teamId', id, belongsTo('teams'))
    .addColumn('status', 'text', required)
    .addColumn('rank', 'bigint', required)
    .addColumn('createdBy', id, belongsTo('users'))
    .addColumn('createdAt', 'bigint', required)
    .addColumn('updatedAt', 'bigint', required)
    .addColumn('closedAt', 'bigint')
    .addColumn('requestHash', 'text')
    .addColumn('version', 'integer', required)
    .addUniqueConstraint('workOrderNumbers', ['orgId', 'number'])
    .execute();
  const index = (name: string, ...columns: string[]) =>
    schema.createIndex(name).on('workOrders').columns(columns);
  await index('oneOpenOrderPerDefect', 'defectId')
    .unique()
    .where(sql<SqlBool>`closed_at is null`)
    .execute();
  await index('workOrdersByDefect', 'defectId', 'orgId', 'rank', 'number').execute();
  await index('workOrdersByTeam', 'teamId', ...LISTED_COLUMNS, 'assigneeId').execute();
  await index('workOrdersByAssignee', 'assigneeId', ...LISTED_COLUMNS).execute();

  await schema
    .createTable('workOrderCounters')
    .addColumn('orgId', id, (column) => belongsTo('organizations')(column).primaryKey())
    .addColumn('lastNumber', 'integer', required)
    .execute();
  await schema
    .createTable('milestones')
    .addColumn('id', id, primary)
    .addColumn('workOrderId', id, belongsTo('workOrders'))
    .addColumn('orderVersion', 'integer', required)
    .addColumn('previousStatus', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('arrivedAfterClosing', 'integer', required)
    .addColumn('note', 'text', required)
    .addColumn('photos', 'text', required)
    .addColumn('edits', 'text', required)
    .addColumn('authorId', id, belongsTo('users'))
    .addColumn('createdAt', 'bigint', required)
    .addColumn('requestHash', 'text')
    .addUniqueConstraint('milestoneSequence', ['workOrderId', 'orderVersion'])
    .execute();
}
