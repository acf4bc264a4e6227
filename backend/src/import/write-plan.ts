import { mortonOf } from '@road-inspect/domain';
import { batchesOf } from '../adapters/database/batches';
import type { Transaction } from '../adapters/database/database';
import type { ImportRow } from '../adapters/database/schema/imports';
import type { Services } from '../application/services';
import type { Entry } from './entries';
import { keepAdded, noteAdded, writeStep } from './journal';
import { DECIDED_IN_APP, type Plan } from './plan';
import type { Store } from './stores/store';

/** A phone's write waits for at most one step. Smaller ones rewrite the same index pages more often. */
const ROWS_PER_STEP = 5000;

export interface WriteControls {
  onProgress?: (written: number, total: number) => void;
  /** Stops the import, which is then undone. */
  signal?: AbortSignal;
}

/** Neighbours share index pages and rollup cells, so each step writes far fewer of both. */
function inPlaceOrder<Content>(entries: Entry<Content>[]): Entry<Content>[] {
  return entries
    .map((entry) => ({ entry, morton: mortonOf(entry.at) }))
    .sort((first, second) => first.morton - second.morton)
    .map(({ entry }) => entry);
}

/** Returns the entries that someone decided on in the app after the plan was made. */
async function writeChanges<Content>(
  transaction: Transaction,
  { orgId }: ImportRow,
  store: Store<Content>,
  entries: Entry<Content>[],
  now: number,
): Promise<Set<Entry<Content>>> {
  const overtaken = new Set<Entry<Content>>();
  for (const batch of batchesOf(entries)) {
    const decided = await store.findDecided(
      transaction.db,
      batch.map(({ key }) => key),
    );
    for (const entry of batch) if (decided.has(entry.key)) overtaken.add(entry);
    const undecided = batch.filter((entry) => !overtaken.has(entry));
    if (undecided.length > 0) await store.change(transaction, orgId, undecided, now);
  }
  return overtaken;
}

/** Gives the plan as it was carried out. */
export async function writePlan<Content>(
  services: Services,
  run: ImportRow,
  store: Store<Content>,
  plan: Plan<Content>,
  { onProgress, signal }: WriteControls,
): Promise<Plan<Content>> {
  await services.database.favourBulkWrites();
  const now = services.now();
  const total = plan.added.length + plan.changed.length;
  for (const [number, batch] of batchesOf(inPlaceOrder(plan.added), ROWS_PER_STEP).entries()) {
    signal?.throwIfAborted();
    await writeStep(services, run, async (transaction) => {
      await store.add(transaction, run.orgId, batch, now);
      await noteAdded(
        transaction,
        run,
        number,
        batch.map(({ key }) => key),
      );
    });
    onProgress?.(number * ROWS_PER_STEP + batch.length, total);
  }

  // The journal cannot take a change back, so all changes share the step that makes the import stand.
  signal?.throwIfAborted();
  const overtaken = await writeStep(services, run, async (transaction) => {
    await keepAdded(transaction, run);
    return writeChanges(transaction, run, store, plan.changed, now);
  });
  if (plan.changed.length > 0) onProgress?.(total, total);
  return {
    ...plan,
    changed: plan.changed.filter((entry) => !overtaken.has(entry)),
    skipped: plan.skipped.concat(
      [...overtaken].map(({ row }) => ({ row, reason: DECIDED_IN_APP })),
    ),
  };
}
