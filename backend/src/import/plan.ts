import { distanceM, idSchema } from '@road-inspect/domain';
import { batchesOf } from '../adapters/database/batches';
import type { Queries } from '../adapters/database/database';
import type { Entry } from './entries';
import type { SkippedRow } from './faults';
import type { Store, StoredRecord } from './stores/store';

/** A record under the same id but further away than this, and not of the same name, is another thing. */
const SAME_PLACE_M = 100;
export const DECIDED_IN_APP = 'differs from what was decided in the app, which is kept';

export interface Plan<Content> {
  added: Entry<Content>[];
  changed: Entry<Content>[];
  unchanged: number;
  skipped: SkippedRow[];
}

export interface Destination<Content> {
  db: Queries;
  orgId: string;
  store: Store<Content>;
}

/** The keys of a file's entries under one set of ids, beside the records that have them now. */
interface Comparison {
  idSet: number;
  keys: string[];
  stored: Map<string, StoredRecord>;
  agreeing: number;
  clashing: number;
}

async function findStored<Content>(
  { db, orgId, store }: Destination<Content>,
  keys: string[],
): Promise<Map<string, StoredRecord>> {
  const stored = new Map<string, StoredRecord>();
  for (const batch of batchesOf(keys))
    for (const record of await store.find(db, orgId, batch)) stored.set(record.key, record);
  return stored;
}

function isSameThing<Content>(
  store: Store<Content>,
  entry: Entry<Content>,
  record: StoredRecord,
): boolean {
  return (
    distanceM(entry.at, record.at) <= SAME_PLACE_M ||
    (record.name !== '' && record.name === store.nameOf(entry.content))
  );
}

async function compare<Content>(
  destination: Destination<Content>,
  entries: Entry<Content>[],
  idSet: number,
): Promise<Comparison> {
  const { orgId, store } = destination;
  const keys = entries.map(({ key, hasId }) =>
    store.keyFor(orgId, hasId && idSet > 1 ? `${idSet}\t\t${key}` : key),
  );
  const stored = await findStored(destination, keys);
  const comparison = { idSet, keys, stored, agreeing: 0, clashing: 0 };
  for (const [index, entry] of entries.entries()) {
    const record = entry.hasId ? stored.get(keys[index] ?? '') : undefined;
    if (record) comparison[isSameThing(store, entry, record) ? 'agreeing' : 'clashing']++;
  }
  return comparison;
}

/**
 * Unrelated files often use the same ids: signs 1 to 900, then lamps 1 to 400. So ids are kept in
 * numbered sets, and a file takes the set whose records it agrees with, or else one where its ids are free.
 */
async function chooseIdSet<Content>(
  destination: Destination<Content>,
  entries: Entry<Content>[],
  setCount: number,
): Promise<Comparison> {
  let free: Comparison | undefined;
  for (let idSet = 1; idSet <= setCount; idSet++) {
    const comparison = await compare(destination, entries, idSet);
    if (comparison.agreeing > comparison.clashing) return comparison;
    if (comparison.clashing === 0) free ??= comparison;
  }
  return free ?? compare(destination, entries, setCount + 1);
}

/** Rows that `export` wrote carry the app's own ids. */
async function findExported<Content>(
  destination: Destination<Content>,
  entries: Entry<Content>[],
): Promise<Set<string>> {
  const { orgId, store } = destination;
  const ids = entries
    .map(({ key }) => key)
    .filter(
      (key) =>
        key.length === 36 && idSchema.safeParse(key).success && store.keyFor(orgId, key) !== key,
    );
  return new Set((await findStored(destination, ids)).keys());
}

/**
 * Sorts a file's entries into new, changed and unchanged, and writes nothing. Each entry is given
 * the store's key in place, since a large file's entries are most of the memory.
 */
export async function planImport<Content>(
  destination: Destination<Content>,
  fileEntries: Entry<Content>[],
  idSetCount: number,
): Promise<Plan<Content> & { idSet: number }> {
  const { db, store } = destination;
  const plan: Plan<Content> = { added: [], changed: [], unchanged: 0, skipped: [] };
  const exported = await findExported(destination, fileEntries);
  const foreign = fileEntries.filter(({ row, key }) => {
    if (exported.has(key))
      plan.skipped.push({ row, reason: 'was exported from this organization' });
    return !exported.has(key);
  });
  const { idSet, keys, stored } = await chooseIdSet(destination, foreign, idSetCount);

  const differing: Entry<Content>[] = [];
  for (const [index, entry] of foreign.entries()) {
    entry.key = keys[index] ?? '';
    const record = stored.get(entry.key);
    if (!record) plan.added.push(entry);
    else if (!store.canMove && !isSameThing(store, entry, record)) {
      const metres = Math.round(distanceM(entry.at, record.at));
      plan.skipped.push({
        row: entry.row,
        reason: `has the id of an earlier record ${metres} m away`,
      });
    } else if (record.fingerprint === store.fingerprintOf(entry.content)) plan.unchanged++;
    else differing.push(entry);
  }
  for (const batch of batchesOf(differing)) {
    const decided = await store.findDecided(
      db,
      batch.map(({ key }) => key),
    );
    for (const entry of batch) {
      if (decided.has(entry.key)) plan.skipped.push({ row: entry.row, reason: DECIDED_IN_APP });
      else plan.changed.push(entry);
    }
  }
  return { ...plan, idSet };
}
