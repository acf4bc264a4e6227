import { randomUUID } from 'node:crypto';
import { hostname } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, problem, SECOND_MS } from '@road-inspect/domain';
import type { Queries, Transaction } from '../adapters/database/database';
import type { FinishedImportRow, ImportKind, ImportRow } from '../adapters/database/tables/imports';
import { hasExited } from '../adapters/processes';
import { relinkToRoads } from '../application/network/relink';
import { repeatingJob } from '../application/repeating-job';
import type { Services } from '../application/services';
import { defectUndoer } from './stores/defect-undoer';
import { assetStore, roadStore } from './stores/network-store';
import type { Former, KeptRecord, Undoer, Written } from './stores/store';

// One long transaction would hold up every phone's writes. So an import writes in short ones, and
// notes each batch in a journal from which any process can take the whole import back, then or later.

export const UNDOERS: Record<ImportKind, Undoer> = {
  roads: roadStore,
  assets: assetStore,
  defects: defectUndoer,
};
const IMPORTS_KEPT = 10;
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

/** Takes the organization's one place for a running import. */
export async function claimImport(
  { now }: Services,
  { db }: Transaction,
  run: Pick<ImportRow, 'id' | 'orgId' | 'kind'>,
): Promise<ImportRow> {
  const { id, orgId, kind } = run;
  return db
    .insertInto('imports')
    .values({ id, orgId, kind, host: hostname(), pid: process.pid, aliveAt: now(), abandoned: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() =>
      problem(
        'busy',
        'Another import into this organization is running. Try again when it has ended.',
      ),
    );
}

export function beginImport(
  services: Services,
  orgId: string,
  kind: ImportKind,
): Promise<ImportRow> {
  return services.database.write((transaction) =>
    claimImport(services, transaction, { id: randomUUID(), orgId, kind }),
  );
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

export interface WrittenBatch {
  number: number;
  written: Written;
}

/** A transaction that can be taken back. `write` takes the organization's lock when it needs it. */
export function importStep(
  services: Services,
  run: ImportRow,
  write: (transaction: Transaction) => Promise<WrittenBatch[]>,
): Promise<void> {
  return writeWithoutEvents(services, async (transaction) => {
    const batches = await write(transaction);
    await confirmRunning(services, transaction, run);
    for (const {
      number,
      written: { added, former, at },
    } of batches)
      await transaction.db
        .insertInto('importBatches')
        .values({
          importId: run.id,
          number,
          keys: JSON.stringify(added),
          former: JSON.stringify(former),
          at,
        })
        .execute();
  });
}

/** Once this commits, only `import undo` takes the import back. */
export function finishImport(services: Services, run: ImportRow, fileName: string): Promise<void> {
  const { id, orgId, kind } = run;
  return services.database.write(async (transaction) => {
    const { db } = transaction;
    await confirmRunning(services, transaction, run);
    const earlier = await finishedImportsOf(db, orgId);
    // Their order must hold even if the clock is put back.
    const finishedAt = Math.max(services.now(), (earlier[0]?.finishedAt ?? 0) + 1);
    await db
      .insertInto('finishedImports')
      .values({ id, orgId, kind, fileName, finishedAt })
      .execute();
    for (const old of earlier.slice(IMPORTS_KEPT - 1)) {
      await db.deleteFrom('importBatches').where('importId', '=', old.id).execute();
      await db.deleteFrom('finishedImports').where('id', '=', old.id).execute();
    }
  });
}

/** The last first. */
export function finishedImportsOf(db: Queries, orgId: string): Promise<FinishedImportRow[]> {
  return db
    .selectFrom('finishedImports')
    .selectAll()
    .where('orgId', '=', orgId)
    .orderBy('finishedAt', 'desc')
    .execute();
}

export async function endImport(services: Services, { id, orgId, kind }: ImportRow): Promise<void> {
  if (kind === 'roads') await relinkToRoads(services, orgId);
  await services.database.write(async ({ db, announce }) => {
    await db.deleteFrom('imports').where('id', '=', id).execute();
    announce({ kind: 'bulk', orgId });
  });
}

/** The batch that was written last, of those numbered below `below`. */
export async function lastBatch(
  db: Queries,
  importId: string,
  below = 2 ** 31 - 1,
): Promise<WrittenBatch | undefined> {
  const step = await db
    .selectFrom('importBatches')
    .selectAll()
    .where('importId', '=', importId)
    .where('number', '<', below)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!step) return undefined;
  const [added, former] = [JSON.parse(step.keys) as string[], JSON.parse(step.former) as Former[]];
  return { number: step.number, written: { added, former, at: step.at } };
}

export interface UndoControls {
  /** Marks the import as given up, so that its own process, should it wake, writes no more. */
  abandon?: boolean;
  signal?: AbortSignal | undefined;
  onBatch?: (written: Written, kept: KeptRecord[]) => void;
}

async function undoLastBatch(
  { now }: Services,
  transaction: Transaction,
  run: ImportRow,
  { abandon, onBatch }: UndoControls,
): Promise<boolean> {
  const { db } = transaction;
  await transaction.lock(run.orgId);
  const finished = await db
    .selectFrom('finishedImports')
    .select('id')
    .where('id', '=', run.id)
    .executeTakeFirst();
  if (finished) return false;
  await db
    .updateTable('imports')
    .set(abandon ? { abandoned: 1 } : { aliveAt: now() })
    .where('id', '=', run.id)
    .execute();
  const batch = await lastBatch(db, run.id);
  if (!batch) return false;
  const undoer = UNDOERS[run.kind];
  const kept = await undoer.findWorkedOn(db, batch.written);
  await undoer.takeBack(transaction, run.orgId, batch.written, new Set(kept.map(({ id }) => id)));
  await db
    .deleteFrom('importBatches')
    .where('importId', '=', run.id)
    .where('number', '=', batch.number)
    .execute();
  onBatch?.(batch.written, kept);
  return true;
}

/** Takes back what an unfinished import wrote, and ends it. Safe to run in several processes at once, and to stop half-way. */
export async function undoImport(
  services: Services,
  run: ImportRow,
  controls: UndoControls = {},
): Promise<void> {
  while (
    await writeWithoutEvents(services, (transaction) =>
      undoLastBatch(services, transaction, run, controls),
    )
  )
    if (controls.signal?.aborted) return;
  await endImport(services, run);
}

/** Rolls back each import whose process was killed or whose machine went down. */
export async function undoAbandonedImports(
  services: Services,
  signal?: AbortSignal,
): Promise<void> {
  for (const run of await services.database.read.selectFrom('imports').selectAll().execute()) {
    const isSilent = services.now() - run.aliveAt > LONGEST_SILENCE_MS;
    if (run.abandoned === 1 || isSilent || (run.host === hostname() && hasExited(run.pid)))
      await undoImport(services, run, { abandon: true, signal });
  }
}

export const abandonedImportUndoing = repeatingJob(CHECK_EVERY_MS, undoAbandonedImports);
