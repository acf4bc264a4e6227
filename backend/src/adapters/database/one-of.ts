import { PostgresIntrospector, sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Queries } from './database';

/** `column in (…ids)` with the ids as one value, since there may be more than a statement can bind. */
export function isOneOf(db: Queries, column: string, ids: readonly string[]): RawBuilder<SqlBool> {
  return db.introspection instanceof PostgresIntrospector
    ? sql`${sql.ref(column)} = any(${ids}::uuid[])`
    : sql`${sql.ref(column)} in (select value from json_each(${JSON.stringify(ids)}))`;
}
