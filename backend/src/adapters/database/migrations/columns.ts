import type { ColumnDefinitionBuilder } from 'kysely';
import type { Engine } from '../database';

type Modifier = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export function idType(engine: Engine): 'uuid' | 'text' {
  return engine === 'postgres' ? 'uuid' : 'text';
}

export const required: Modifier = (column) => column.notNull();
export const primary: Modifier = (column) => column.notNull().primaryKey();

export function belongsTo(table: string): Modifier {
  return (column) => column.notNull().references(`${table}.id`);
}
