import type {
  Compilable,
  CompiledQuery,
  Insertable,
  InsertQueryBuilder,
  InsertResult,
} from 'kysely';
import { batchesOf } from './batches';
import type { Queries } from './database';
import type { Tables } from './tables';

/** Few enough for the statement to stay in the cache of prepared ones. */
const VALUES_PER_STATEMENT = 1600;

/**
 * Builds one statement and runs it again for each batch, which halves the cost of a large insert.
 * Every row must give a value, or null, for the same columns. `finish` adds clauses, which must bind no values.
 */
export async function insertMany<Table extends keyof Tables, Returned = InsertResult>(
  db: Queries,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
  finish?: (insert: InsertQueryBuilder<Tables, Table, InsertResult>) => Compilable<Returned>,
): Promise<Returned[]> {
  const [first] = rows;
  if (!first) return [];
  const columns = Object.keys(first) as (keyof Insertable<Tables[Table]>)[];
  const returned: Returned[] = [];
  let statement: CompiledQuery | undefined;
  for (const batch of batchesOf(rows, Math.floor(VALUES_PER_STATEMENT / columns.length))) {
    const parameters: unknown[] = [];
    for (const row of batch) for (const column of columns) parameters.push(row[column]);
    if (statement?.parameters.length !== parameters.length) {
      // Copies of one row, so that the columns are in its order whatever order the others have.
      const insert = db.insertInto(table).values(batch.map(() => first));
      statement = (finish?.(insert) ?? insert).compile();
    }
    returned.push(...(await db.executeQuery<Returned>({ ...statement, parameters })).rows);
  }
  return returned;
}
