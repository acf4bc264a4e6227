import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import type { Queries, Transaction } from '../../adapters/database/database';
import type { NetworkPart } from '../../adapters/database/tables/network';

const ORGANIZATIONS_IN_MEMORY = 32;
export const ROWS_PER_READ = 2000;

/** Call this in the transaction that adds, moves, renames or removes roads or assets. */
export async function markRevised(
  { db }: Transaction,
  orgId: string,
  part: NetworkPart,
): Promise<void> {
  const revision = randomUUID();
  await db
    .insertInto('networkRevisions')
    .values({ orgId, part, revision })
    .onConflict((conflict) => conflict.columns(['orgId', 'part']).doUpdateSet({ revision }))
    .execute();
}

type Loader<Index> = (db: Queries, orgId: string) => Promise<Index>;

/** Keeps what `build` makes for an organization until one of `parts` is revised, by any process. */
export function cachedUntilRevised<Index>(
  parts: NetworkPart[],
  build: Loader<Index>,
): Loader<Index> {
  const kept = new LRUCache<string, { revision: string; index: Promise<Index> }>({
    max: ORGANIZATIONS_IN_MEMORY,
  });
  return async (db, orgId) => {
    const rows = await db
      .selectFrom('networkRevisions')
      .select('revision')
      .where('orgId', '=', orgId)
      .where('part', 'in', parts)
      .orderBy('part')
      .execute();
    const revision = rows.map((row) => row.revision).join();
    const current = kept.get(orgId);
    if (current?.revision === revision) return current.index;
    const index = build(db, orgId);
    kept.set(orgId, { revision, index });
    index.catch(() => kept.delete(orgId));
    return index;
  };
}

/** Reads a whole table in pieces, so that a large network never holds up other requests for long. */
export async function* inExternalIdOrder<Row extends { externalId: string }>(
  readAfter: (externalId: string) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  let rows = await readAfter('');
  for (let last = rows.at(-1); last; last = rows.at(-1)) {
    yield rows;
    await yieldToRequests();
    rows = await readAfter(last.externalId);
  }
}
