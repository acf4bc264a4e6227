import { batchesOf } from '../adapters/database/batches';
import type { Transaction } from '../adapters/database/database';
import type { ImportRow } from '../adapters/database/tables/imports';
import type { Services } from '../application/services';
import type { Entry } from './entries';
import { lastStep } from './journal';
import { DECIDED_IN_APP, type Plan } from './plan';
import type { Store } from './stores/store';
import { writeAdded } from './write-added';

export interface WriteControls {
  onProgress?: (written: number, total: number) => void;
  /** Stops the import, which is then undone. */
  signal?: AbortSignal;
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
  const onWritten = (rows: number): void => onProgress?.(rows, total);
  await writeAdded(services, run, store, plan.added, { now, onWritten, signal });

  // The journal cannot roll a change back, so all changes share the final transaction.
  signal?.throwIfAborted();
  const overtaken = await lastStep(services, run, (transaction) =>
    writeChanges(transaction, run, store, plan.changed, now),
  );
  if (plan.changed.length > 0) onProgress?.(total, total);
  return {
    ...plan,
    changed: plan.changed.filter((entry) => !overtaken.has(entry)),
    skipped: plan.skipped.concat(
      [...overtaken].map(({ row }) => ({ row, reason: DECIDED_IN_APP })),
    ),
  };
}
