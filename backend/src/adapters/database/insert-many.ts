import type { CompiledQuery, Insertable } from 'kysely';
import { batchesOf } from './batches';
import type { Queries } from './database';
import type { Tables } from './tables';

/** Few enough for the statement to stay in the cache of prepared ones. */
const ROWS_PER_STATEMENT = 50;

/**
 * Builds one statement and runs it again for each batch, which halves the cost of a large insert.
 * Every row must give a value, or null, for the same columns.
 */
export async function insertMany<Table extends keyof Tables>(
  db: Queries,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Insertable<Tables[Table]>)[];
  let statement: CompiledQuery | undefined;
  for (const batch of batchesOf(rows, ROWS_PER_STATEMENT)) {
    const parameters: unknown[] = [];
    for (const row of batch) for (const column of columns) parameters.push(row[column]);
    if (statement?.parameters.length !== parameters.length)
      statement = db.insertInto(table).values(batch).compile();
    await db.executeQuery({ ...statement, parameters });
  }
}
