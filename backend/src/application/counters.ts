import { sql } from 'kysely';
import type { Queries } from '../adapters/database/database';
import type { Tables } from '../adapters/database/tables';

const COUNTERS = {
  defectCounters: 'lastNumber',
  workOrderCounters: 'lastNumber',
  rollupRevisions: 'revision',
} as const;

/** Reserves an organization's next `count` numbers, and returns the first. */
export async function takeNumbers(
  db: Queries,
  table: keyof typeof COUNTERS,
  orgId: string,
  count = 1,
): Promise<number> {
  const column = COUNTERS[table];
  const { last } = await db
    .insertInto(table)
    .values({ orgId, [column]: count } as Tables[typeof table])
    .onConflict((conflict) =>
      conflict
        .column('orgId')
        .doUpdateSet({ [column]: sql`${sql.ref(`${table}.${column}`)} + ${count}` }),
    )
    .returning(sql.ref<number>(column).as('last'))
    .executeTakeFirstOrThrow();
  return last - count + 1;
}
