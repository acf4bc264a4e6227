import { mortonOf } from '@road-inspect/domain';
import { batchesOf } from '../../adapters/database/batches';
import type { Transaction } from '../../adapters/database/database';
import type { DefectRow } from '../../adapters/database/schema/defects';
import { facetOf } from './facets';

// Every write to the defects table goes through this file, which keeps what derives from it in step.

type Essentials = 'id' | 'type' | 'severity' | 'source' | 'status' | 'lat' | 'lng' | 'firstSeenAt';
export type NewDefect = Pick<DefectRow, Essentials> &
  Partial<Omit<DefectRow, 'orgId' | 'morton' | 'facet' | 'version'>>;
export type DefectPatch = Partial<
  Omit<DefectRow, 'id' | 'orgId' | 'lat' | 'lng' | 'morton' | 'facet' | 'version' | 'updatedAt'>
>;

function toRow(orgId: string, defect: NewDefect, now: number): DefectRow {
  return {
    confidence: null,
    rejectReason: null,
    accuracyM: null,
    placedByHand: 0,
    roadId: null,
    lastSeenAt: defect.firstSeenAt,
    sightingCount: 1,
    aiType: null,
    aiSeverity: null,
    failedRepairOf: null,
    resolvedAt: null,
    decidedBy: null,
    decidedAt: null,
    reportedBy: null,
    note: '',
    photos: '[]',
    scanId: null,
    openWorkOrderId: null,
    requestHash: null,
    updatedAt: now,
    ...defect,
    orgId,
    morton: mortonOf(defect),
    facet: facetOf(defect),
    version: 1,
  };
}

export async function insertDefects(
  transaction: Transaction,
  orgId: string,
  defects: readonly NewDefect[],
  now: number,
): Promise<void> {
  await transaction.lock(orgId);
  const rows = defects.map((defect) => toRow(orgId, defect, now));
  for (const batch of batchesOf(rows))
    await transaction.db.insertInto('defects').values(batch).execute();
  transaction.announce({ kind: 'defect', orgId, ids: rows.map(({ id }) => id) });
}

/** A defect's row, which no one else can change until the transaction ends. */
export async function lockDefect(
  transaction: Transaction,
  orgId: string,
  id: string,
): Promise<DefectRow | undefined> {
  await transaction.lock(orgId);
  return transaction.db
    .selectFrom('defects')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .executeTakeFirst();
}

/** `before` is the row as read under the organization's lock. */
export async function updateDefect(
  transaction: Transaction,
  before: DefectRow,
  patch: DefectPatch,
  now: number,
): Promise<DefectRow> {
  const after = await transaction.db
    .updateTable('defects')
    .set({ ...patch, facet: facetOf({ ...before, ...patch }), updatedAt: now, version: before.version + 1 })
    .where('id', '=', before.id)
    .where('version', '=', before.version)
    .returningAll()
    .executeTakeFirstOrThrow();
  transaction.announce({ kind: 'defect', orgId: before.orgId, ids: [before.id] });
  return after;
}
