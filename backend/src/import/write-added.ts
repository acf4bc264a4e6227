import { setImmediate as yieldToSignals } from 'node:timers/promises';
import { mortonOf } from '@road-inspect/domain';
import { batchesOf } from '../adapters/database/batches';
import type { Transaction } from '../adapters/database/database';
import type { ImportRow } from '../adapters/database/tables/imports';
import type { Services } from '../application/services';
import type { Entry } from './entries';
import { addingStep, type AddedBatch } from './journal';
import type { Store } from './stores/store';

/** A phone's write waits for at most one batch, and the commit after it. */
const ROWS_PER_BATCH = 2000;
/** A step may add this many times the rows of all before it. */
const STEP_GROWTH = 3;
/** Bounds the changed pages that wait in memory, and the time that their commit takes. */
const MAX_BATCHES_PER_STEP = 50;
/** PostgreSQL stores one step's rows while the next step's are made ready. */
const STEPS_AT_ONCE = { sqlite: 1, postgres: 3 };

export interface Adding {
  now: number;
  onWritten: (rows: number) => void;
  signal: AbortSignal | undefined;
}

/** Adds the entries in steps, each a transaction. No step is left running when it fails. */
export async function writeAdded<Content>(
  services: Services,
  run: ImportRow,
  store: Store<Content>,
  entries: Entry<Content>[],
  { now, onWritten, signal }: Adding,
): Promise<void> {
  // Neighbours share index pages and rollup squares. In the file's own order an import takes twice as long.
  const placed = entries.map((entry) => ({ entry, place: mortonOf(entry.at) }));
  const byPlace = placed.sort((a, b) => a.place - b.place).map(({ entry }) => entry);
  const batches = batchesOf(byPlace, ROWS_PER_BATCH);
  let next = 0;
  let written = 0;

  // The larger the indexes, the more pages a commit rewrites, so steps grow with the import.
  async function addBatches(transaction: Transaction): Promise<AddedBatch[]> {
    const most = Math.min(1 + STEP_GROWTH * next, MAX_BATCHES_PER_STEP);
    const added: AddedBatch[] = [];
    do {
      const number = next++;
      const batch = batches[number];
      if (!batch) break;
      await store.add(transaction, run.orgId, batch, now);
      added.push({ number, keys: batch.map(({ key }) => key) });
      await yieldToSignals();
      signal?.throwIfAborted();
    } while (added.length < most && transaction.shouldBatchMore());
    return added;
  }

  async function takeSteps(): Promise<void> {
    try {
      while (next < batches.length) {
        for (const { keys } of await addingStep(services, run, addBatches)) written += keys.length;
        onWritten(written);
      }
    } finally {
      // After a failure, the others stop too.
      next = batches.length;
    }
  }

  const length = STEPS_AT_ONCE[services.database.engine];
  for (const outcome of await Promise.allSettled(Array.from({ length }, takeSteps)))
    if (outcome.status === 'rejected') throw outcome.reason;
}
