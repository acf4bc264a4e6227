import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { inject, onTestFinished } from 'vitest';

declare module 'vitest' {
  interface ProvidedContext {
    postgresUrl?: string;
  }
}

/** A folder that goes when the test ends. */
export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'road-inspect-test-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

async function administer(clusterUrl: string, statement: string) {
  const client = new pg.Client({ connectionString: clusterUrl });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new PostgreSQL database in the `postgres` suite; undefined, which means SQLite, in the others. */
export async function scratchDatabaseUrl() {
  const clusterUrl = inject('postgresUrl');
  if (!clusterUrl) return undefined;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(clusterUrl, `create database ${name}`);
  onTestFinished(() => administer(clusterUrl, `drop database ${name} with (force)`));
  return clusterUrl.replace('/postgres?', `/${name}?`);
}
