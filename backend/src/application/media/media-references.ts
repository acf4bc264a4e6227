import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Database, Engine } from '../../adapters/database/database';
import type { Tables } from '../../adapters/database/tables/index';
import { thumbnailKeyOf } from '../../adapters/media/media-store';
import type { StoredPhoto } from './photos';

const ROWS_PER_READ = 1000;

type MediaColumn = 'photos' | 'meshKey' | 'fileKey';

/** A file that none of these names is removed in time, so the type demands every table with such a column. */
const MEDIA_COLUMNS: {
  [
    Table in keyof Tables as keyof Tables[Table] & MediaColumn extends never ? never : Table
  ]: keyof Tables[Table] & MediaColumn;
} = {
  defects: 'photos',
  defectHistory: 'photos',
  sightings: 'photos',
  inspections: 'photos',
  milestones: 'photos',
  scans: 'meshKey',
  reports: 'fileKey',
};

function keysIn(column: MediaColumn, value: string | null): string[] {
  if (value === null) return [];
  if (column !== 'photos') return [value];
  return (JSON.parse(value) as StoredPhoto[]).flatMap(({ key }) => [key, thumbnailKeyOf(key)]);
}

function rowKeyOf(engine: Engine, table: string): string[] {
  // SQLite reads a table many times faster in the order in which it stores it.
  if (engine === 'sqlite') return ['rowid'];
  return table === 'defectHistory' ? ['defectId', 'version'] : ['id'];
}

/** The key of every file that a record uses, a page at a time. A key may come more than once. */
export async function* usedMediaKeys({ engine, read }: Database): AsyncGenerator<string[]> {
  for (const [table, column] of Object.entries(MEDIA_COLUMNS)) {
    const rowKey = rowKeyOf(engine, table);
    const order = sql.join(rowKey.map((name) => sql.ref(name)));
    let last: Record<string, unknown> | undefined;
    do {
      const after =
        last && sql`where (${order}) > (${sql.join(rowKey.map((name) => last?.[name]))})`;
      const { rows } = await sql<{ value: string | null }>`
        select ${order}, ${sql.ref(column)} as value from ${sql.table(table)} ${after ?? sql``}
        order by ${order} limit ${ROWS_PER_READ}`.execute(read);
      yield rows.flatMap(({ value }) => keysIn(column, value));
      await yieldToRequests();
      last = rows.at(-1);
    } while (last);
  }
}
