import { PostgresIntrospector, sql } from 'kysely';
import type { Queries } from './database';
import { unnested } from './insert-many';
import type { Tables } from './tables/index';

/** Sets `columns` of each row, found by its id, in the way that is quickest on each engine. */
export async function updateMany(
  db: Queries,
  table: keyof Tables,
  columns: readonly string[],
  given: readonly { id: string }[],
): Promise<void> {
  const rows = given as readonly Record<string, unknown>[];
  if (rows.length === 0 || columns.length === 0) return;
  const bound = [...columns, 'id'];
  const target = sql.table(table);

  if (db.introspection instanceof PostgresIntrospector) {
    const arrays = bound.map(
      (column) => sql`${unnested(table, column, rows)} as ${sql.ref(column)}`,
    );
    const settings = columns.map(
      (column) => sql`${sql.ref(column)} = ${sql.ref(`given.${column}`)}`,
    );
    await sql`update ${target} set ${sql.join(settings)} from (select ${sql.join(arrays)}) as given where ${target}.id = given.id`.execute(
      db,
    );
    return;
  }
  // "Or fail" spares SQLite a copy of each page that a statement changes. An error must end the transaction.
  const settings = columns.map((column) => sql`${sql.ref(column)} = ?`);
  const statement = sql`update or fail ${target} set ${sql.join(settings)} where id = ?`.compile(
    db,
  );
  for (const row of rows)
    await db.executeQuery({ ...statement, parameters: bound.map((column) => row[column]) });
}

/** Deletes the rows that have all the values of one of `rows`, which must name the same columns. */
export async function deleteMany<Table extends keyof Tables>(
  db: Queries,
  table: Table,
  given: readonly Partial<Tables[Table]>[],
): Promise<void> {
  const rows = given as readonly Record<string, unknown>[];
  const columns = Object.keys(rows[0] ?? {});
  if (columns.length === 0) return;
  const deleting = sql`delete from ${sql.table(table)} where (${sql.join(columns.map(sql.ref))})`;

  if (db.introspection instanceof PostgresIntrospector) {
    const arrays = columns.map((column) => unnested(table, column, rows));
    await sql`${deleting} in (select ${sql.join(arrays)})`.execute(db);
    return;
  }
  const statement = sql`${deleting} = (${sql.raw(columns.map(() => '?').join())})`.compile(db);
  for (const row of rows)
    await db.executeQuery({ ...statement, parameters: columns.map((column) => row[column]) });
}
