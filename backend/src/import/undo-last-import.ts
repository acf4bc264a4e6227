import { problem, toTimestamp } from '@road-inspect/domain';
import type { Queries } from '../adapters/database/database';
import type { FinishedImportRow, ImportKind } from '../adapters/database/tables/imports';
import type { Services } from '../application/services';
import { claimImport, finishedImportsOf, lastBatch, UNDOERS, undoImport } from './journal';
import type { KeptRecord, Written } from './stores/store';

export interface UndoResult {
  kind: ImportKind;
  file: string;
  importedAt: string;
  /** Of the records that the import added. */
  removed: number;
  /** Of those that it changed or retired. */
  restored: number;
  kept: KeptRecord[];
}

async function lastImportOf(db: Queries, orgId: string): Promise<FinishedImportRow> {
  const [last] = await finishedImportsOf(db, orgId);
  if (!last) throw problem('not_found', 'There is no import to undo.');
  return last;
}

/** Takes back the organization's last import, except the records that have been worked on since. */
export async function undoLastImport(
  services: Services,
  orgId: string,
  { dryRun = false } = {},
): Promise<UndoResult> {
  const { database } = services;
  const [added, changed] = [new Set<string>(), new Set<string>()];
  const kept = new Map<string, KeptRecord>();
  function onBatch(written: Written, workedOn: KeptRecord[]): void {
    for (const id of written.added) added.add(id);
    for (const { id } of written.former) changed.add(id);
    for (const record of workedOn) kept.set(record.id, record);
  }

  let last: FinishedImportRow;
  if (dryRun) {
    last = await lastImportOf(database.read, orgId);
    let batch = await lastBatch(database.read, last.id);
    for (; batch; batch = await lastBatch(database.read, last.id, batch.number))
      onBatch(batch.written, await UNDOERS[last.kind].findWorkedOn(database.read, batch.written));
  } else {
    // From here it is an unfinished import again, so a server finishes an undo that is killed.
    const reopened = await database.write(async (transaction) => {
      await transaction.lock(orgId);
      const finished = await lastImportOf(transaction.db, orgId);
      await transaction.db.deleteFrom('finishedImports').where('id', '=', finished.id).execute();
      return { finished, run: await claimImport(services, transaction, finished) };
    });
    last = reopened.finished;
    await database.favourBulkWrites();
    await undoImport(services, reopened.run, { onBatch });
  }

  const takenBack = (ids: Set<string>): number => [...ids].filter((id) => !kept.has(id)).length;
  return {
    kind: last.kind,
    file: last.fileName,
    importedAt: toTimestamp(last.finishedAt),
    removed: takenBack(added),
    restored: takenBack(changed),
    kept: [...kept.values()],
  };
}
