import {
  PostgresIntrospector,
  sql,
  type Compilable,
  type CompiledQuery,
  type Insertable,
  type InsertQueryBuilder,
  type InsertResult,
  type RawBuilder,
} from 'kysely';
import { batchesOf } from './batches';
import type { Queries } from './database';
import type { Tables } from './tables/index';

/** Few enough for the statement to stay in the cache of prepared ones. */
const VALUES_PER_STATEMENT = 800;

type Insert<Table extends keyof Tables> = InsertQueryBuilder<Tables, Table, InsertResult>;
type Row = Readonly<Record<string, unknown>>;

interface Shape {
  table: string;
  columns: string[];
  rows: readonly Row[];
}

/** PostgreSQL parses and plans each value of a list, but takes a column as one array. */
export function unnested(table: string, column: string, rows: readonly Row[]): RawBuilder<unknown> {
  // The second argument only tells PostgreSQL the array's type.
  return sql`unnest(coalesce(${rows.map((row) => row[column])}, array[(null::${sql.table(table)}).${sql.ref(column)}]))`;
}

function asArrays({ table, columns, rows }: Shape): RawBuilder<unknown> {
  return sql`select ${sql.join(columns.map((column) => unnested(table, column, rows)))}`;
}

/** One statement for SQLite, run again for each batch, since building it costs as much as running it. */
function* asLists(
  { columns, rows }: Shape,
  compile: (values: RawBuilder<unknown>) => CompiledQuery,
): Generator<CompiledQuery> {
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  let statement: { query: CompiledQuery; rows: number } | undefined;
  for (const batch of batchesOf(rows, Math.floor(VALUES_PER_STATEMENT / columns.length))) {
    if (statement?.rows !== batch.length) {
      const values = sql.raw(`values ${batch.map(() => placeholders).join(', ')}`);
      statement = { query: compile(values), rows: batch.length };
    }
    const parameters: unknown[] = [];
    for (const row of batch) for (const column of columns) parameters.push(row[column]);
    yield { ...statement.query, parameters };
  }
}

/**
 * Inserts rows in the way that is quickest on each engine. Every row must give a value, or null, for
 * the same columns. `finish` adds clauses, which must bind no values. An error must end the transaction.
 */
export async function insertMany<Table extends keyof Tables, Returned = InsertResult>(
  db: Queries,
  table: Table,
  rows: readonly (Insertable<Tables[Table]> & object)[],
  finish?: (insert: Insert<Table>) => Compilable<Returned>,
): Promise<Returned[]> {
  const [first] = rows;
  if (!first) return [];
  const records = rows as readonly Row[];
  // No column has a default, so one that is null throughout need not be sent.
  const columns = Object.keys(first).filter((column) =>
    records.some((row) => row[column] !== null),
  );
  const shape = { table, columns, rows: records };
  const into = db.insertInto(table).columns(columns as (keyof Tables[Table] & string)[]);
  const compile = (insert: Insert<Table>): CompiledQuery => (finish?.(insert) ?? insert).compile();
  const statements =
    db.introspection instanceof PostgresIntrospector
      ? [compile(into.expression(asArrays(shape)))]
      : // To roll back a failed statement alone, SQLite would first copy each page that it changes.
        asLists(shape, (values) => compile(into.orFail().expression(values)));

  let returned: Returned[] = [];
  for (const statement of statements)
    returned = returned.concat((await db.executeQuery<Returned>(statement)).rows);
  return returned;
}
