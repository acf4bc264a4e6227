import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { EndpointName, Role } from '@road-inspect/domain';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { extract } from 'tar';
import { createFirstSchema } from '../../src/adapters/database/migrations/1-first-schema';
import { openPostgres } from '../../src/adapters/database/postgres';
import { SQLITE_FILE_NAME } from '../../src/application/services';
import { scratchDatabaseUrl, scratchFolder } from './scratch';
import { startTestServer } from './test-server';

// `releases/1.0.0` was written by that release: a backup with every kind of record, and its API's replies.
const fileOf = (name: string) =>
  fileURLToPath(new URL(`../releases/1.0.0/${name}`, import.meta.url));

export const RELEASED: {
  takenAt: number;
  apiKey: string;
  replies: { role: Role; name: EndpointName; input?: never; reply: object }[];
} = JSON.parse(readFileSync(fileOf('replies.json'), 'utf8'));

export type Rows = Record<string, Record<string, unknown>[]>;

/** The released install, not yet opened by this version, on the suite's engine. `edit` is SQL to run on it first. */
export async function releasedInstall(edit = '') {
  const [dataFolder, databaseUrl] = [await scratchFolder(), await scratchDatabaseUrl()];
  await extract({ file: fileOf('backup.tgz'), cwd: dataFolder });
  const file = new Sqlite(join(dataFolder, SQLITE_FILE_NAME)).exec(edit);
  const schema = file.prepare('select type, name, sql from sqlite_master').all() as Record<
    string,
    string
  >[];
  const tables = schema.filter(({ type, name }) => type === 'table' && name !== 'change_log');
  const rows = Object.fromEntries(
    tables.map(({ name }) => [name, file.prepare(`select * from ${name}`).all()]),
  ) as Rows;
  file.close();
  if (databaseUrl) await copyToPostgres(databaseUrl, rows);
  return { dataFolder, databaseUrl, schema, rows, backup: fileOf('backup.tgz') };
}

/** The tables come in the order of their creation, which satisfies their foreign keys. */
async function copyToPostgres(url: string, rows: Rows) {
  const database = openPostgres(url);
  await database.write(async ({ db }) => {
    await sql`create table migrations (version integer primary key)`.execute(db);
    await createFirstSchema(db, 'postgres');
    for (const [table, values] of Object.entries(rows))
      if (values.length > 0)
        await db
          .insertInto(table as never)
          .values(values as never)
          .execute();
  });
  await database.close();
}

/** A server on the released install, with its clock at the time of the backup. */
export function serveReleased({
  dataFolder,
  databaseUrl,
}: {
  dataFolder: string;
  databaseUrl?: string;
}) {
  const offsetMs = RELEASED.takenAt - Date.now();
  return startTestServer({ dataFolder, databaseUrl, now: () => Date.now() + offsetMs });
}
