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
