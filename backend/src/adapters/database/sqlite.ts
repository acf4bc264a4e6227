import { closeSync, openSync } from 'node:fs';
import { SECOND_MS } from '@road-inspect/domain';
import Sqlite from 'better-sqlite3';
import { CamelCasePlugin, Kysely, sql, SqliteDialect, type SqliteDatabase } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Change } from '../events/change';
import { appendToChangeLog, ChangeLogReader } from '../events/sqlite-change-log';
import type { Database, Queries } from './database';
import { migrateToLatest } from './migrate';
import { SqliteWriteLock } from './sqlite-write-lock';
import type { Tables } from './tables/index';

/** Holds the pages of the indexes that a large import writes all over. */
const BULK_CACHE_KIB = 256 * 1024;
/** About 100 MB of log, so that a page written in several steps is copied to the database once. */
const BULK_CHECKPOINT_PAGES = 25_000;
const LONGEST_CACHED_STATEMENT = 8000;

function openConnection(file: string, busyTimeoutMs: number): SqliteDatabase {
  const connection = new Sqlite(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // Each insert of many rows keeps a journal of its own, which would otherwise go to a file.
  connection.pragma('temp_store = MEMORY');
  // A page that a large transaction changes many times is then written once.
  connection.pragma('cache_spill = OFF');
  connection.pragma(`busy_timeout = ${busyTimeoutMs}`);
  const statements = new LRUCache<string, Sqlite.Statement<unknown[]>>({
    max: 300,
    memoMethod: (text) => connection.prepare(text),
  });
  return {
    close: () => void connection.close(),
    prepare: (text: string) =>
      text.length > LONGEST_CACHED_STATEMENT ? connection.prepare(text) : statements.memo(text),
  };
}

function connect(file: string, busyTimeoutMs: number): Queries {
  return new Kysely<Tables>({
    // Opened on first use, since Kysely closes only a connection that it has used.
    dialect: new SqliteDialect({ database: async () => openConnection(file, busyTimeoutMs) }),
    plugins: [new CamelCasePlugin()],
  });
}

export function openSqlite(file: string): Database {
  // The file holds password hashes and the signing secret; SQLite gives its side files the same mode.
  closeSync(openSync(file, 'a', 0o600));
  const writer = connect(file, 0);
  const read = connect(file, 5 * SECOND_MS);
  const writeLock = new SqliteWriteLock(file);
  const changeLog = new ChangeLogReader(read);

  function inTransaction<Result>(work: (db: Queries) => Promise<Result>): Promise<Result> {
    return writer.connection().execute(async (db) => {
      await writeLock.begin(db);
      try {
        const result = await work(db);
        await sql`commit`.execute(db);
        return result;
      } catch (error) {
        // After some errors, such as a full disk, SQLite has rolled back already.
        await sql`rollback`.execute(db).catch(() => undefined);
        throw error;
      }
    });
  }

  return {
    engine: 'sqlite',
    read,
    async write(work) {
      const changes: Change[] = [];
      const result = await inTransaction(async (db) => {
        const outcome = await work({
          db,
          announce: (change) => void changes.push(change),
          lock: () => Promise.resolve(),
          allowLongSilence: () => Promise.resolve(),
          shouldBatchMore: () => !writeLock.isAwaited(),
        });
        await appendToChangeLog(db, changes);
        return outcome;
      });
      if (changes.length > 0) changeLog.catchUp();
      return result;
    },
    listen: (listener) => changeLog.listen(listener),
    async favourBulkWrites() {
      await sql`pragma cache_size = ${sql.lit(-BULK_CACHE_KIB)}`.execute(writer);
      await sql`pragma wal_autocheckpoint = ${sql.lit(BULK_CHECKPOINT_PAGES)}`.execute(writer);
    },
    async migrate() {
      // A migration may rebuild a table that others refer to, so the keys are checked once at the end.
      await sql`pragma foreign_keys = off`.execute(writer);
      await inTransaction(async (db) => {
        if (!(await migrateToLatest(db, 'sqlite'))) return;
        const [broken] = (await sql`pragma foreign_key_check`.execute(db)).rows;
        if (broken) throw new Error(`A row refers to a missing one: ${JSON.stringify(broken)}`);
      });
      await sql`pragma foreign_keys = on`.execute(writer);
    },
    async close() {
      await read.destroy();
      await writer.destroy();
    },
  };
}
