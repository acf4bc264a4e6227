import type { Queries } from '../../adapters/database/database';
import type { DefectRow } from '../../adapters/database/tables/defects';
import { sha256, uuidOfHash } from '../../adapters/hash';
import { deleteDefects, insertDefects } from '../../application/defects/defect-writes';
import { reviseDefect } from '../../application/defects/revise-defect';
import { loadRoadLocator } from '../../application/network/road-locator';
import type { DefectContent } from '../defect-rows';
import type { Store } from './store';

type ImportedColumns = Pick<
  DefectRow,
  'type' | 'severity' | 'status' | 'firstSeenAt' | 'resolvedAt' | 'note' | 'requestHash'
>;

/** An id from the file's key, so that importing it again finds the same defect. */
function idFor(orgId: string, keyInFile: string): string {
  return uuidOfHash(sha256(`${orgId} ${keyInFile}`));
}

function fingerprintOf(content: DefectContent): string {
  const { type, severity, isClosed, reportedAt, closedAt, note } = content;
  return sha256(`${type} ${severity} ${isClosed} ${reportedAt} ${closedAt} ${note}`).slice(0, 24);
}

function columnsOf(content: DefectContent, undatedAt: number): ImportedColumns {
  const { type, severity, note, isClosed, reportedAt, closedAt } = content;
  const firstSeenAt = reportedAt ?? closedAt ?? undatedAt;
  return {
    type,
    severity,
    note,
    firstSeenAt,
    status: isClosed ? 'resolved' : 'validated',
    // With no closing date, today's would make every old repair count as this week's work.
    resolvedAt: isClosed ? Math.max(closedAt ?? 0, firstSeenAt) : null,
    requestHash: fingerprintOf(content),
  };
}

async function referredTo(
  db: Queries,
  tables: ('workOrders' | 'defectHistory' | 'sightings' | 'scans')[],
  ids: string[],
): Promise<Set<string>> {
  const found = new Set<string>();
  for (const table of tables) {
    const rows = await db
      .selectFrom(table)
      .select('defectId')
      .where('defectId', 'in', ids)
      .execute();
    for (const { defectId } of rows) if (defectId) found.add(defectId);
  }
  return found;
}

export const defectStore: Store<DefectContent> = {
  keyFor: idFor,
  fingerprintOf,
  nameOf: () => '',
  canMove: false,

  async find(db, orgId, ids) {
    const rows = await db
      .selectFrom('defects')
      .select(['id', 'orgId', 'lat', 'lng', 'requestHash'])
      .where('id', 'in', ids)
      .execute();
    return rows
      .filter((row) => row.orgId === orgId)
      .map(({ id, lat, lng, requestHash }) => ({
        key: id,
        at: { lat, lng },
        name: '',
        fingerprint: requestHash ?? '',
      }));
  },

  findDecided: (db, ids) => referredTo(db, ['workOrders', 'defectHistory'], ids),

  async add(transaction, orgId, entries, now) {
    const locator = await loadRoadLocator(transaction.db, orgId);
    const defects = entries.map(({ key, at, content }) => ({
      id: key,
      source: 'manual' as const,
      lat: at.lat,
      lng: at.lng,
      roadId: locator.roadIdAt(at),
      ...columnsOf(content, now),
    }));
    await insertDefects(transaction, orgId, defects, now);
  },

  async change(transaction, _orgId, entries, now) {
    const contents = new Map(entries.map(({ key, content }) => [key, content]));
    const rows = await transaction.db
      .selectFrom('defects')
      .selectAll()
      .where('id', 'in', [...contents.keys()])
      .execute();
    for (const before of rows) {
      const content = contents.get(before.id);
      if (!content) continue;
      const columns = columnsOf(content, before.firstSeenAt);
      const lastSighting = before.sightingCount > 1 ? before.lastSeenAt : 0;
      await reviseDefect(
        transaction,
        before,
        { ...columns, lastSeenAt: Math.max(lastSighting, columns.firstSeenAt) },
        now,
      );
    }
  },

  async remove(transaction, orgId, ids) {
    const kept = await referredTo(
      transaction.db,
      ['workOrders', 'defectHistory', 'sightings', 'scans'],
      ids,
    );
    const recurrences = await transaction.db
      .selectFrom('defects')
      .select('failedRepairOf')
      .where('failedRepairOf', 'in', ids)
      .execute();
    for (const { failedRepairOf } of recurrences) if (failedRepairOf) kept.add(failedRepairOf);
    await deleteDefects(
      transaction,
      orgId,
      ids.filter((id) => !kept.has(id)),
    );
  },
};
