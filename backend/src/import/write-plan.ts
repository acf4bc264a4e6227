import { setImmediate as yieldToSignals } from 'node:timers/promises';
import { mortonOf, type LatLng } from '@road-inspect/domain';
import { batchesOf } from '../adapters/database/batches';
import type { Transaction } from '../adapters/database/database';
import type { ImportRow } from '../adapters/database/tables/imports';
import type { Services } from '../application/services';
import type { SkippedRow } from './faults';
import { importStep, type WrittenBatch } from './journal';
import type { Plan } from './plans/plan';
import type { Outcome, Store, Writing } from './stores/store';

/** A phone's write waits for at most one batch, and the commit after it. */
const ROWS_PER_BATCH = { added: 2000, changed: 1000, slow: 20 };
/** A step may write this many times the batches of all before it. */
const STEP_GROWTH = 3;
/** Bounds the changed pages that wait in memory, and the time that their commit takes. */
const MAX_BATCHES_PER_STEP = 50;
/** PostgreSQL stores one step's new rows while the next step's are made ready. */
const ADDING_STEPS_AT_ONCE = { sqlite: 1, postgres: 3 };

export interface WriteControls {
  onProgress?: (written: number, total: number) => void;
  /** Stops the import, which is then undone. */
  signal?: AbortSignal;
}

interface Batch {
  rows: number;
  write(transaction: Transaction): Promise<Outcome>;
}

/** Neighbours share index pages and rollup squares. In the file's own order an import takes twice as long. */
function byPlace<Item extends { at: LatLng }>(items: Item[]): Item[] {
  const placed = items.map((item) => ({ item, place: mortonOf(item.at) }));
  return placed.sort((a, b) => a.place - b.place).map(({ item }) => item);
}

function inBatches<Item>(
  items: Item[],
  size: number,
  write: (transaction: Transaction, items: Item[]) => Promise<Outcome>,
): Batch[] {
  return batchesOf(items, size).map((batch) => ({
    rows: batch.length,
    write: (transaction) => write(transaction, batch),
  }));
}

/** Writes in steps, each a transaction, and gives the rows that were declined. No step is left running when it fails. */
export async function writePlan<Content>(
  services: Services,
  run: ImportRow,
  store: Store<Content>,
  { added, changed, retired }: Pick<Plan<Content>, 'added' | 'changed'> & { retired: string[] },
  { onProgress, signal }: WriteControls,
): Promise<SkippedRow[]> {
  const writing = { run, now: services.now() };
  const total = added.length + changed.length + retired.length;
  const declined: SkippedRow[] = [];
  let numbered = 0;
  let writtenRows = 0;

  // The larger the indexes, the more pages a commit rewrites, so steps grow with the import.
  async function writeSome(transaction: Transaction, queue: Batch[]): Promise<WrittenBatch[]> {
    const most = Math.min(1 + STEP_GROWTH * numbered, MAX_BATCHES_PER_STEP);
    const done: WrittenBatch[] = [];
    do {
      const batch = queue.shift();
      if (!batch) break;
      const number = numbered++;
      const { added = [], former = [], declined: rows = [] } = await batch.write(transaction);
      done.push({ number, written: { added, former, at: writing.now } });
      declined.push(...rows);
      writtenRows += batch.rows;
      await yieldToSignals();
      signal?.throwIfAborted();
    } while (done.length < most && transaction.shouldBatchMore());
    return done;
  }

  async function writeAll(queue: Batch[], stepsAtOnce: number): Promise<void> {
    async function takeSteps(): Promise<void> {
      try {
        while (queue.length > 0) {
          await importStep(services, run, (transaction) => writeSome(transaction, queue));
          onProgress?.(writtenRows, total);
        }
      } finally {
        // After a failure, the others stop too.
        queue.length = 0;
      }
    }
    for (const outcome of await Promise.allSettled(Array.from({ length: stepsAtOnce }, takeSteps)))
      if (outcome.status === 'rejected') throw outcome.reason;
  }

  function underLock<Item>(
    items: Item[],
    size: number,
    write: (transaction: Transaction, writing: Writing, items: Item[]) => Promise<Outcome>,
  ): Batch[] {
    return inBatches(items, size, async (transaction, batch) => {
      await transaction.lock(run.orgId);
      return write(transaction, writing, batch);
    });
  }

  await services.database.favourBulkWrites();
  // Changes go first, since they give up the external ids that new rows may take.
  await writeAll(
    [
      ...underLock(
        byPlace(changed.filter(({ isSlow }) => !isSlow)),
        ROWS_PER_BATCH.changed,
        store.change,
      ),
      ...underLock(
        changed.filter(({ isSlow }) => isSlow),
        ROWS_PER_BATCH.slow,
        store.change,
      ),
      ...(store.retire ? underLock(retired, ROWS_PER_BATCH.changed, store.retire) : []),
    ],
    1,
  );
  if (added.length > 0) {
    const add = await store.startAdding(services, writing, added.length);
    await writeAll(
      inBatches(byPlace(added), ROWS_PER_BATCH.added, add),
      ADDING_STEPS_AT_ONCE[services.database.engine],
    );
  }
  signal?.throwIfAborted();
  return declined;
}
