import type { Engine, Queries } from '../../database';
import { belongsTo, idType, primary, required } from '../columns';

export async function createAccountTables({ schema }: Queries, engine: Engine): Promise<void> {
  const id = idType(engine);
  await schema
    .createTable('organizations')
    .addColumn('id', id, primary)
    .addColumn('name', 'text', (column) => column.notNull().unique())
    .addColumn('accessEndsAt', 'bigint')
    .addColumn('timeZone', 'text', required)
    .addColumn('simulated', 'integer', required)
    .execute();
  await schema
    .createTable('teams')
    .addColumn('id', id, primary)
    .addColumn('orgId', id, belongsTo('organizations'))
    .addColumn('name', 'text', required)
    .addUniqueConstraint('teamNames', ['orgId', 'name'])
    .execute();
  await schema
    .createTable('users')
    .addColumn('id', id, primary)
    .addColumn('orgId', id, belongsTo('organizations'))
    .addColumn('teamId', id, belongsTo('teams'))
    .addColumn('displayName', 'text', required)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('role', 'text', required)
    .addColumn('language', 'text')
    .addColumn('passwordHash', 'text', required)
    .addColumn('suspended', 'integer', required)
    .execute();
  await schema
    .createTable('sessions')
    .addColumn('id', id, primary)
    .addColumn('userId', id, belongsTo('users'))
    .addColumn('refreshTokenHash', 'text', (column) => column.notNull().unique())
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();
  await schema
    .createTable('passwordAttempts')
    .addColumn('email', 'text', required)
    .addColumn('address', 'text', required)
    .addColumn('at', 'bigint', required)
    .execute();
  for (const column of ['email', 'address', 'at']) {
    await schema
      .createIndex(`password_attempts_by_${column}`)
      .on('passwordAttempts')
      .column(column)
      .execute();
  }
  await schema
    .createTable('apiKeys')
    .addColumn('id', id, primary)
    .addColumn('orgId', id, belongsTo('organizations'))
    .addColumn('name', 'text', required)
    .addColumn('keyHash', 'text', (column) => column.notNull().unique())
    .addColumn('createdAt', 'bigint', required)
    .addColumn('revokedAt', 'bigint')
    .execute();
}
