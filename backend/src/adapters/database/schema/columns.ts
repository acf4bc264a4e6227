import type { ColumnDefinitionBuilder } from 'kysely';
import type { Engine } from '../database';

type Modifier = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

/** Times are epoch milliseconds, dates are YYYY-MM-DD text and flags are 0 or 1, alike on both engines. */
export type Flag = 0 | 1;

export function idType(engine: Engine): 'uuid' | 'text' {
  return engine === 'postgres' ? 'uuid' : 'text';
}

export const required: Modifier = (column) => column.notNull();
export const primary: Modifier = (column) => column.notNull().primaryKey();

export function belongsTo(table: string): Modifier {
  return (column) => column.notNull().references(`${table}.id`);
}
