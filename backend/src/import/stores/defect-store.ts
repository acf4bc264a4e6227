import type { Queries } from '../../adapters/database/database';
import type { DefectRow } from '../../adapters/database/tables/defects';
import { sha256 } from '../../adapters/hash';
import {
  insertDefects,
  takeDefectNumbers,
  updateDefects,
  type DefectPatch,
} from '../../application/defects/defect-writes';
import { reviseDefect } from '../../application/defects/revise-defect';
import { loadRoadLocator } from '../../application/network/road-locator';
import type { DefectContent } from '../defect-rows';
import { DECIDED_IN_APP } from '../plans/plan';
import { defectUndoer, loadDefectRows } from './defect-undoer';
import { formerOf, referredTo, type Former, type Store } from './store';

type ImportedColumns = Pick<
  DefectRow,
  | 'type'
  | 'severity'
  | 'status'
  | 'firstSeenAt'
  | 'lastSeenAt'
  | 'resolvedAt'
  | 'note'
  | 'reference'
  | 'requestHash'
>;

/** Equal to a stored defect's `requestHash` when the file says the same as last time. */
export function fingerprintOf(content: DefectContent): string {
  const { type, severity, isClosed, reportedAt, closedAt, note } = content;
  return sha256(`${type} ${severity} ${isClosed} ${reportedAt} ${closedAt} ${note}`).slice(0, 24);
}

function columnsOf(content: DefectContent, undatedAt: number): ImportedColumns {
  const { type, severity, note, reference, isClosed, reportedAt, closedAt } = content;
  const firstSeenAt = reportedAt ?? Math.min(closedAt ?? undatedAt, undatedAt);
  return {
    type,
    severity,
    note,
    reference,
    firstSeenAt,
    lastSeenAt: firstSeenAt,
    status: isClosed ? 'resolved' : 'validated',
    // With no closing date, today's would make every old repair count as this week's work.
    resolvedAt: isClosed ? Math.max(closedAt ?? 0, firstSeenAt) : null,
    requestHash: fingerprintOf(content),
  };
}

/** Those that people have worked on in the app, which a file must not overwrite. */
export function findDecided(db: Queries, ids: string[]): Promise<Set<string>> {
  return referredTo(
    db,
    [
      ['workOrders', 'defectId'],
      ['defectHistory', 'defectId'],
    ],
    ids,
  );
}

export const defectStore: Store<DefectContent> = {
  ...defectUndoer,

  async startAdding({ database }, { run: { orgId }, now }, count) {
    let number = await database.write((transaction) =>
      takeDefectNumbers(transaction, orgId, count),
    );
    const locator = await loadRoadLocator(database.read, orgId);
    return async (transaction, entries) => {
      const defects = entries.map(({ key, at, content }) => ({
        id: key,
        number: number++,
        source: 'manual' as const,
        lat: at.lat,
        lng: at.lng,
        roadId: locator.roadIdAt(at),
        ...columnsOf(content, now),
      }));
      await insertDefects(transaction, orgId, defects, now);
      return { added: defects.map(({ id }) => id) };
    };
  },

  async change(transaction, { run, now }, changes) {
    const ids = changes.map(({ id }) => id);
    const rows = await loadDefectRows(transaction.db, ids);
    const decided = await findDecided(transaction.db, ids);
    const plain: [DefectRow, DefectPatch & { updatedAt: number }][] = [];
    const former: Former[] = [];
    const declined = [];
    for (const { id, row, content } of changes) {
      const before = rows.get(id);
      if (!before) continue;
      const columns = columnsOf(content, before.firstSeenAt);
      if (columns.requestHash === before.requestHash)
        plain.push([before, { reference: content.reference, updatedAt: now }]);
      else if (decided.has(id)) declined.push({ row, reason: DECIDED_IN_APP });
      else if (before.sightingCount === 1) plain.push([before, { ...columns, updatedAt: now }]);
      else former.push(formerOf(before, await reviseDefect(transaction, before, columns, now)));
    }
    const updated = await updateDefects(transaction, run.orgId, plain);
    former.push(...plain.map(([before], index) => formerOf(before, updated[index] ?? before)));
    return { declined, former };
  },
};
