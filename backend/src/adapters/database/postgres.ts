import { problem, SECOND_MS } from '@road-inspect/domain';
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
const LOCK_NOT_AVAILABLE = '55P03';

/** A paused process must not hold its locks for good, nor those who wait for them the whole pool. */
const TIMEOUTS_MS = { lock: 5 * SECOND_MS, idleInTransaction: 15 * SECOND_MS };
const LONG_SILENCE_MS = 300 * SECOND_MS;

/** They last for one transaction. Zero is no limit. */
async function setTimeouts(db: Queries, timeouts: typeof TIMEOUTS_MS): Promise<void> {
  await sql`select set_config('lock_timeout', ${String(timeouts.lock)}, true),
    set_config('idle_in_transaction_session_timeout', ${String(timeouts.idleInTransaction)}, true)`.execute(
    db,
  );
}

function refuseIfBusy(error: unknown): never {
  const isBusy = error instanceof pg.DatabaseError && error.code === LOCK_NOT_AVAILABLE;
  throw isBusy ? problem('busy') : error;
}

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

export function openPostgres(url: string, usualTimeouts = TIMEOUTS_MS): Database {
  let timeouts = usualTimeouts;
  // Two pools, or writers that wait for a lock could take every connection, also from a read that its holder awaits.
  const read = connect(url);
  const writer = connect(url);

  return {
    engine: 'postgres',
    read,
    write: (work) =>
      writer
        .transaction()
        .execute(async (db) => {
          await setTimeouts(db, timeouts);
          const changes: Change[] = [];
          const result = await work({
            db,
            announce: (change) => void changes.push(change),
            lock: (name) => lock(db, name),
            shouldBatchMore: () => false,
            allowLongSilence: () =>
              setTimeouts(db, { ...timeouts, idleInTransaction: LONG_SILENCE_MS }),
          });
          await notify(db, changes);
          return result;
        })
        .catch(refuseIfBusy),
    listen: (listener) => listenForNotifications(url, listener),
    async favourBulkWrites() {
      // A bulk writer uses one connection, and would rather wait than undo its work.
      timeouts = { ...timeouts, lock: 0 };
    },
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
