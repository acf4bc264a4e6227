import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Change } from '../events/change';
import { listenForNotifications, notify } from '../events/postgres-notify';
import type { Database, Queries } from './database';
import { migrateToLatest } from './migrate';
import type { Tables } from './tables';

// Counts, epoch milliseconds and Morton codes all fit in a JavaScript number, as SQLite returns them.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

async function lock(db: Queries, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
}

export function openPostgres(url: string): Database {
  const pool = new pg.Pool({ connectionString: url, max: 16 });
  // An idle connection that breaks is dropped from the pool; the next query opens another.
  pool.on('error', () => undefined);
  const read = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });

  return {
    engine: 'postgres',
    read,
    write: (work) =>
      read.transaction().execute(async (db) => {
        const changes: Change[] = [];
        const result = await work({
          db,
          announce: (change) => void changes.push(change),
          lock: (name) => lock(db, name),
        });
        await notify(db, changes);
        return result;
      }),
    listen: (listener) => listenForNotifications(url, listener),
    migrate: () =>
      read.transaction().execute(async (db) => {
        await lock(db, 'migrations');
        await migrateToLatest(db, 'postgres');
      }),
    close: () => read.destroy(),
  };
}
