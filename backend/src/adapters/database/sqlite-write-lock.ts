import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { problem, SECOND_MS } from '@road-inspect/domain';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import type { Queries } from './database';

const TIMEOUT_MS = 30 * SECOND_MS;
const RETRY_MS = 5;

async function tryToBegin(db: Queries): Promise<boolean> {
  try {
    await sql`begin immediate`.execute(db);
    return true;
  } catch (error) {
    if (error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY')) return false;
    throw error;
  }
}

/** SQLite does not tell its writer that another process waits, so one that waits leaves an empty file. */
export class SqliteWriteLock {
  private readonly marker: string;

  constructor(databaseFile: string) {
    this.marker = `${databaseFile}-waiting`;
  }

  /** Waits by sleeping, since SQLite's own wait would freeze the event loop. */
  async begin(db: Queries): Promise<void> {
    if (await tryToBegin(db)) return;
    const deadline = Date.now() + TIMEOUT_MS;
    try {
      do {
        if (Date.now() > deadline) throw problem('busy');
        // Each time, since another waiting process may have removed it.
        writeFileSync(this.marker, '');
        await sleep(RETRY_MS);
      } while (!(await tryToBegin(db)));
    } finally {
      rmSync(this.marker, { force: true });
    }
  }

  /** Removes the marker file, so that one left by a killed process counts only once. */
  isAwaited(): boolean {
    if (!existsSync(this.marker)) return false;
    rmSync(this.marker, { force: true });
    return true;
  }
}
