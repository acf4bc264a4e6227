import { defectNumberText } from '@road-inspect/domain';
import type { Queries } from '../../adapters/database/database';
import { isOneOf } from '../../adapters/database/one-of';
import type { DefectRow } from '../../adapters/database/tables/defects';
import {
  deleteDefects,
  updateDefects,
  type DefectPatch,
} from '../../application/defects/defect-writes';
import { referredTo, type Former, type Undoer } from './store';

const REFERENCES = [
  ['workOrders', 'defectId'],
  ['defectHistory', 'defectId'],
  ['sightings', 'defectId'],
  ['scans', 'defectId'],
  ['defects', 'failedRepairOf'],
  ['defects', 'duplicateOf'],
] as const;

export async function loadDefectRows(db: Queries, ids: string[]): Promise<Map<string, DefectRow>> {
  const rows = await db
    .selectFrom('defects')
    .selectAll()
    .where(isOneOf(db, 'id', ids))
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}

/** The findings made at the place of these defects after the repair that an import told of. */
function recurrencesOf(db: Queries, former: Former[]): Promise<DefectRow[]> {
  const ids = former.filter((columns) => 'resolvedAt' in columns).map(({ id }) => id);
  return db
    .selectFrom('defects')
    .selectAll()
    .where(isOneOf(db, 'failedRepairOf', ids))
    .execute();
}

/** A closing hands later sightings to a new finding. While no one has touched either, they can go back. */
function isAsWritten(
  row: DefectRow,
  former: Former,
  recurrences: DefectRow[],
  at: number,
): boolean {
  const own = recurrences.filter(({ failedRepairOf }) => failedRepairOf === row.id);
  const sightings = own.reduce((sum, { sightingCount }) => sum + sightingCount, row.sightingCount);
  return (
    [row, ...own].every(({ updatedAt }) => updatedAt === at) &&
    sightings === (former.sightingCount ?? row.sightingCount)
  );
}

export const defectUndoer: Undoer = {
  async findWorkedOn(db, { added, former, at }) {
    const changed = await loadDefectRows(
      db,
      former.map(({ id }) => id),
    );
    const recurrences = await recurrencesOf(db, former);
    const used = await loadDefectRows(db, [...(await referredTo(db, REFERENCES, added))]);
    const overtaken = former.flatMap((columns) => {
      const row = changed.get(columns.id);
      return row && !isAsWritten(row, columns, recurrences, at) ? row : [];
    });
    return [...used.values(), ...overtaken].map(({ id, number, reference }) => ({
      id,
      label: `${defectNumberText(number)}${reference ? ` (${reference})` : ''}`,
    }));
  },

  async takeBack(transaction, orgId, written, kept) {
    const { db } = transaction;
    const former = written.former.filter(({ id }) => !kept.has(id));
    const findings = await recurrencesOf(db, former);
    for (const { id, failedRepairOf: defectId } of findings) {
      if (!defectId) continue;
      await db.updateTable('sightings').set({ defectId }).where('defectId', '=', id).execute();
      await db
        .deleteFrom('defectHistory')
        .where('defectId', '=', defectId)
        .where('action', '=', 'seen_since')
        .execute();
    }
    const added = written.added.filter((id) => !kept.has(id));
    await deleteDefects(transaction, orgId, [...findings.map(({ id }) => id), ...added]);

    const rows = await loadDefectRows(
      db,
      former.map(({ id }) => id),
    );
    const changes = former.flatMap(({ id, ...columns }): [DefectRow, DefectPatch][] => {
      const row = rows.get(id);
      return row ? [[row, columns]] : [];
    });
    await updateDefects(transaction, orgId, changes);
  },
};
