import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Change } from '../events/change';
import { listenForNotifications, notify } from '../events/postgres-notify';
import type { Database, Queries } from './database';
import { migrateToLatest } from './migrate';
import type { Tables } from './tables/index';

// Counts, epoch milliseconds and Morton codes all fit in a JavaScript number, as SQLite returns them.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const CONNECTIONS_PER_POOL = 10;

async function lock(db: Queries, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
}

function connect(url: string): Queries {
  const pool = new pg.Pool({ connectionString: url, max: CONNECTIONS_PER_POOL });
  // A connection that breaks, idle or in use, fails only its own query; the next one opens another.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
}

export function openPostgres(url: string): Database {
  // Two pools, or writers that wait for a lock could take every connection, also from a read that its holder awaits.
  const read = connect(url);
  const writer = connect(url);

  return {
    engine: 'postgres',
    read,
    write: (work) =>
      writer.transaction().execute(async (db) => {
        const changes: Change[] = [];
        const result = await work({
          db,
          announce: (change) => void changes.push(change),
          lock: (name) => lock(db, name),
          shouldBatchMore: () => false,
        });
        await notify(db, changes);
        return result;
      }),
    listen: (listener) => listenForNotifications(url, listener),
    favourBulkWrites: () => Promise.resolve(),
    migrate: () =>
      writer.transaction().execute(async (db) => {
        await lock(db, 'migrations');
        await migrateToLatest(db, 'postgres');
      }),
    async close() {
      await read.destroy();
      await writer.destroy();
    },
  };
}
