import { NO_HISTORY_DETAILS, type HistoryDetails } from '@road-inspect/domain';
import type { Queries, Transaction } from '../../adapters/database/database';
import { insertMany } from '../../adapters/database/insert-many';
import type { DefectHistoryRow } from '../../adapters/database/tables/defects';

export type HistoryEntry = Pick<DefectHistoryRow, 'action' | 'actorId'> &
  Partial<Omit<DefectHistoryRow, 'details' | 'defectId'>> &
  HistoryDetails;
export type DatedHistoryEntry = HistoryEntry & Pick<DefectHistoryRow, 'defectId' | 'at'>;
export type StoredHistoryEntry = DefectHistoryRow & HistoryDetails & { actorName: string | null };

function toRow({
  note,
  position,
  before,
  other,
  superseded,
  ...entry
}: DatedHistoryEntry): DefectHistoryRow {
  const details = JSON.stringify({ note: note || undefined, position, before, other, superseded });
  return {
    ...NO_HISTORY_DETAILS,
    version: 1,
    id: null,
    requestHash: null,
    photos: null,
    ...entry,
    details: details === '{}' ? null : details,
  };
}

export async function insertDefectHistory(
  { db }: Transaction,
  entries: readonly DatedHistoryEntry[],
): Promise<void> {
  await insertMany(db, 'defectHistory', entries.map(toRow));
}

/** Oldest first, by when each thing happened. */
export async function historyOf(db: Queries, defectId: string): Promise<StoredHistoryEntry[]> {
  const rows = await db
    .selectFrom('defectHistory')
    .leftJoin('users', 'users.id', 'actorId')
    .selectAll('defectHistory')
    .select('displayName as actorName')
    .where('defectId', '=', defectId)
    .orderBy('at')
    .orderBy('version')
    .execute();
  return rows.map((row) => ({ ...row, ...(JSON.parse(row.details ?? '{}') as HistoryDetails) }));
}
