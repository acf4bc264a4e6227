import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Database } from '../../adapters/database/database';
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

/** The key of every file that a record uses, a page at a time. A key may come more than once. */
export async function* usedMediaKeys({ engine, read }: Database): AsyncGenerator<string[]> {
  // SQLite reads a table many times faster in the order in which it stores it.
  const order = sql.ref(engine === 'sqlite' ? 'rowid' : 'id');
  for (const [table, column] of Object.entries(MEDIA_COLUMNS)) {
    let after: string | number | undefined;
    do {
      const { rows } = await sql<{ place: string | number; value: string | null }>`
        select ${order} as place, ${sql.ref(column)} as value from ${sql.table(table)}
        ${after === undefined ? sql`` : sql`where ${order} > ${after}`}
        order by ${order} limit ${ROWS_PER_READ}`.execute(read);
      yield rows.flatMap(({ value }) => keysIn(column, value));
      await yieldToRequests();
      after = rows.at(-1)?.place;
    } while (after !== undefined);
  }
}
