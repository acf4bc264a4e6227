import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import type { Queries, Transaction } from '../../adapters/database/database';
import type { Tables } from '../../adapters/database/tables/index';
import type { NetworkPart } from '../../adapters/database/tables/network';
import type { Services } from '../services';

const ORGANIZATIONS_IN_MEMORY = 32;
/** Indexing this many takes well under a tenth of a second. */
const ROWS_WORTH_WAITING_FOR = 5000;
export const ROWS_PER_READ = 2000;

type RevisedPart = Tables['networkRevisions']['part'];

/** Call this in the transaction that adds, moves, renames or removes roads or assets. */
export async function markRevised(
  { db }: Pick<Transaction, 'db'>,
  orgId: string,
  part: RevisedPart,
): Promise<void> {
  const revision = randomUUID();
  await db
    .insertInto('networkRevisions')
    .values({ orgId, part, revision })
    .onConflict((conflict) => conflict.columns(['orgId', 'part']).doUpdateSet({ revision }))
    .execute();
}

type Loader<Index> = (db: Queries, orgId: string) => Promise<Index>;

/** Says that an organization's readers were given an old index, and should now ask again. */
export const indexEvents = new EventEmitter<{ caughtUp: [orgId: string] }>().setMaxListeners(0);

const originalsOfViews = new WeakMap<Queries, Queries>();

/** For a request that only shows data: it takes the old index rather than wait for a long build. */
export function acceptingOldIndexes(services: Services): Services {
  const { database } = services;
  const view = database.read.withTables() as Queries;
  originalsOfViews.set(view, database.read);
  return { ...services, database: { ...database, read: view } };
}

export async function revisionOf(
  db: Queries,
  orgId: string,
  parts: RevisedPart[],
): Promise<string> {
  const rows = await db
    .selectFrom('networkRevisions')
    .select('revision')
    .where('orgId', '=', orgId)
    .where('part', 'in', parts)
    .orderBy('part')
    .execute();
  return rows.map((row) => row.revision).join();
}

/** Each step of an import is a revision, and its end tells the phones to ask again. */
async function isBeingImported(db: Queries, orgId: string, parts: NetworkPart[]): Promise<boolean> {
  const running = db.selectFrom('imports').select('id').where('orgId', '=', orgId);
  return (await running.where('kind', 'in', parts).executeTakeFirst()) !== undefined;
}

async function isSlowToIndex(db: Queries, orgId: string, parts: NetworkPart[]): Promise<boolean> {
  for (const part of parts) {
    const rows = db.selectFrom(part).select('orgId').where('orgId', '=', orgId);
    if (await rows.limit(1).offset(ROWS_WORTH_WAITING_FOR).executeTakeFirst()) return true;
  }
  return false;
}

interface Slot<Index> {
  built?: { revision: string; index: Index };
  building?: Promise<Index> | undefined;
  wasOldServed?: boolean;
}

/**
 * Keeps what `build` makes for an organization until one of `parts` is revised, by any process.
 * It builds one at a time.
 */
export function cachedUntilRevised<Index>(
  parts: NetworkPart[],
  build: Loader<Index>,
): Loader<Index> {
  const slots = new LRUCache<string, Slot<Index>>({
    max: ORGANIZATIONS_IN_MEMORY,
    memoMethod: () => ({}),
  });

  async function rebuild(db: Queries, orgId: string, slot: Slot<Index>): Promise<Index> {
    try {
      const revision = await revisionOf(db, orgId, parts);
      const index = await build(db, orgId);
      slot.built = { revision, index };
      if (slot.wasOldServed) indexEvents.emit('caughtUp', orgId);
      slot.wasOldServed = false;
      return index;
    } finally {
      slot.building = undefined;
    }
  }

  return async function load(asker, orgId): Promise<Index> {
    const db = originalsOfViews.get(asker) ?? asker;
    const slot = slots.memo(orgId);
    const building = (): Promise<Index> => (slot.building ??= rebuild(db, orgId, slot));
    const revision = await revisionOf(db, orgId, parts);
    const { built } = slot;
    if (built?.revision === revision) return built.index;

    if (db !== asker) {
      if (await isBeingImported(db, orgId, parts)) return built?.index ?? building();
      if (built && (await isSlowToIndex(db, orgId, parts)) && slot.built === built) {
        slot.wasOldServed = true;
        // If it fails, the next request starts it again.
        building().catch(() => undefined);
        return built.index;
      }
    }
    if (slot.built?.revision === revision) return slot.built.index;
    if (!slot.building) return building();
    // The build under way may have begun before this revision, or in another transaction.
    await slot.building.catch(() => undefined);
    return load(asker, orgId);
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
