import { NO_HISTORY_DETAILS } from '@road-inspect/domain';
import type { Transaction } from '../../adapters/database/database';
import { insertMany } from '../../adapters/database/insert-many';
import type { DefectHistoryRow, DefectRow } from '../../adapters/database/tables/defects';
import { updateDefect, type DefectPatch } from './defect-writes';

type Details = Partial<Pick<DefectHistoryRow, 'reason' | 'type' | 'severity' | 'workOrderId'>>;
export type HistoryEntry = Pick<DefectHistoryRow, 'action' | 'actorId'> & Details;
export type DatedHistoryEntry = HistoryEntry &
  Pick<DefectHistoryRow, 'defectId' | 'at'> & { version?: number };

export async function insertDefectHistory(
  { db }: Transaction,
  entries: readonly DatedHistoryEntry[],
): Promise<void> {
  const rows = entries.map((entry) => ({ version: 1, ...NO_HISTORY_DETAILS, ...entry }));
  await insertMany(db, 'defectHistory', rows);
}

/** Changes a locked defect and notes in its history who did so. */
export async function changeDefect(
  transaction: Transaction,
  before: DefectRow,
  patch: DefectPatch,
  entry: HistoryEntry,
  now: number,
): Promise<DefectRow> {
  const after = await updateDefect(transaction, before, patch, now);
  await insertDefectHistory(transaction, [
    { ...entry, defectId: after.id, version: after.version, at: now },
  ]);
  return after;
}
