import { randomUUID } from 'node:crypto';
import { hostname } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, problem, SECOND_MS } from '@road-inspect/domain';
import type { Transaction } from '../adapters/database/database';
import type { ImportKind, ImportRow } from '../adapters/database/tables/imports';
import { relinkToRoads } from '../application/network/relink';
import { repeatingJob } from '../application/repeating-job';
import type { Services } from '../application/services';
import { defectStore } from './stores/defect-store';
import { assetStore, roadStore } from './stores/network-stores';

// One long transaction would hold up every phone's writes. So an import adds its rows in short ones,
// and notes each batch in a journal from which any process can roll the whole import back.

const STORES = { roads: roadStore, assets: assetStore, defects: defectStore };
const LONGEST_SILENCE_MS = 5 * MINUTE_MS;
const CHECK_EVERY_MS = 2 * SECOND_MS;
/** Longer than the wait between a SQLite writer's tries, so that a waiting server gets its turn. */
const PAUSE_MS = 8;

/** Announces nothing: one `bulk` change at the end avoids an event for each row. */
async function writeWithoutEvents<Result>(
  { database }: Services,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const result = await database.write((transaction) =>
    work({ ...transaction, announce: () => undefined }),
  );
  await sleep(PAUSE_MS);
  return result;
}

export async function beginImport(
  services: Services,
  orgId: string,
  kind: ImportKind,
): Promise<ImportRow> {
  const begun = await services.database.write(({ db }) =>
    db
      .insertInto('imports')
      .values({
        id: randomUUID(),
        orgId,
        kind,
        host: hostname(),
        pid: process.pid,
        aliveAt: services.now(),
        abandoned: 0,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst(),
  );
  if (!begun)
    throw problem(
      'busy',
      'Another import into this organization is running. Try again when it has ended.',
    );
  return begun;
}

/** Fails if another process has given the import up, which none can then do before the commit. */
async function confirmRunning(
  { now }: Services,
  { db, lock }: Transaction,
  run: ImportRow,
): Promise<void> {
  await lock(run.orgId);
  await db
    .updateTable('imports')
    .set({ aliveAt: now() })
    .where('id', '=', run.id)
    .where('abandoned', '=', 0)
    .returning('id')
    .executeTakeFirstOrThrow(() =>
      problem('busy', 'The import stalled for too long and was undone.'),
    );
}

export interface AddedBatch {
  number: number;
  keys: string[];
}

/** A step that can be rolled back. `add` takes the organization's lock when it needs it. */
export function addingStep(
  services: Services,
  run: ImportRow,
  add: (transaction: Transaction) => Promise<AddedBatch[]>,
): Promise<AddedBatch[]> {
  return writeWithoutEvents(services, async (transaction) => {
    const batches = await add(transaction);
    await confirmRunning(services, transaction, run);
    for (const { number, keys } of batches)
      await transaction.db
        .insertInto('importBatches')
        .values({ importId: run.id, number, keys: JSON.stringify(keys) })
        .execute();
    return batches;
  });
}

/** Once this commits, the import can no longer be rolled back. */
export function lastStep<Result>(
  services: Services,
  run: ImportRow,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return writeWithoutEvents(services, async (transaction) => {
    await confirmRunning(services, transaction, run);
    await transaction.db.deleteFrom('importBatches').where('importId', '=', run.id).execute();
    return work(transaction);
  });
}

export async function endImport(services: Services, { id, orgId, kind }: ImportRow): Promise<void> {
  if (kind === 'roads') await relinkToRoads(services, orgId);
  await services.database.write(async ({ db, announce }) => {
    await db.deleteFrom('imports').where('id', '=', id).execute();
    announce({ kind: 'bulk', orgId });
  });
}

async function undoOneBatch(
  transaction: Transaction,
  { id, orgId, kind }: ImportRow,
): Promise<boolean> {
  const { db } = transaction;
  await transaction.lock(orgId);
  await db.updateTable('imports').set({ abandoned: 1 }).where('id', '=', id).execute();
  const batch = await db
    .selectFrom('importBatches')
    .selectAll()
    .where('importId', '=', id)
    .limit(1)
    .executeTakeFirst();
  if (!batch) return false;
  await STORES[kind].remove(transaction, orgId, JSON.parse(batch.keys) as string[]);
  await db
    .deleteFrom('importBatches')
    .where('importId', '=', id)
    .where('number', '=', batch.number)
    .execute();
  return true;
}

/** Safe to run in several processes at once, and to stop half-way. */
export async function undoImport(
  services: Services,
  run: ImportRow,
  signal?: AbortSignal,
): Promise<void> {
  while (await writeWithoutEvents(services, (transaction) => undoOneBatch(transaction, run)))
    if (signal?.aborted) return;
  await endImport(services, run);
}

function hasExited(pid: number): boolean {
  try {
    // Signal 0 only asks whether the process exists.
    process.kill(pid, 0);
    return false;
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'ESRCH';
  }
}

/** Rolls back each import whose process was killed or whose machine went down. */
export async function undoAbandonedImports(
  services: Services,
  signal?: AbortSignal,
): Promise<void> {
  for (const run of await services.database.read.selectFrom('imports').selectAll().execute()) {
    const isSilent = services.now() - run.aliveAt > LONGEST_SILENCE_MS;
    if (run.abandoned === 1 || isSilent || (run.host === hostname() && hasExited(run.pid)))
      await undoImport(services, run, signal);
  }
}

export const abandonedImportUndoing = repeatingJob(CHECK_EVERY_MS, undoAbandonedImports);
