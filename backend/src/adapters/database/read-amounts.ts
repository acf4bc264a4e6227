import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Tables } from './tables/index';

/** A number for each key, read as two texts, since the cost of a row lies in handing it to JavaScript. */
export async function readAmounts<Table extends keyof Tables>(
  rows: SelectQueryBuilder<Tables, Table, object>,
  key: RawBuilder<unknown>,
  amount: RawBuilder<unknown>,
): Promise<Map<string, number>> {
  const { keys, amounts } = (await rows
    .select([
      sql`string_agg(cast(${key} as text), ',')`.as('keys'),
      sql`string_agg(cast(${amount} as text), ',')`.as('amounts'),
    ])
    .executeTakeFirstOrThrow()) as Record<'keys' | 'amounts', string | null>;
  const numbers = JSON.parse(`[${amounts ?? ''}]`) as number[];
  const found = new Map<string, number>();
  keys?.split(',').forEach((each, index) => found.set(each, numbers[index] ?? 0));
  return found;
}
