import { mortonOf, type LatLng } from '@road-inspect/domain';
import { batchesOf } from '../../adapters/database/batches';
import type { Transaction } from '../../adapters/database/database';
import { insertMany } from '../../adapters/database/insert-many';
import type { DefectRow } from '../../adapters/database/schema/defects';
import { recount, type CountedDefect } from '../map/rollup-writes';
import { tallyBacklog } from '../work-orders/backlog-tallies';
import { announceDefects } from './announce-defects';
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

async function keepCountsInStep(
  transaction: Transaction,
  orgId: string,
  before: readonly CountedDefect[],
  after: readonly CountedDefect[],
): Promise<void> {
  await recount(transaction.db, orgId, before, after);
  await tallyBacklog(transaction, orgId, before, after);
}

export async function insertDefects(
  transaction: Transaction,
  orgId: string,
  defects: readonly NewDefect[],
  now: number,
): Promise<void> {
  const rows = defects.map((defect) => toRow(orgId, defect, now));
  await insertMany(transaction.db, 'defects', rows);
  // No one sees the rows yet, so other writers need wait only for the counts.
  await transaction.lock(orgId);
  await keepCountsInStep(transaction, orgId, [], rows);
  await announceDefects(transaction, orgId, rows);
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
    .set({
      ...patch,
      facet: facetOf({ ...before, ...patch }),
      updatedAt: now,
      version: before.version + 1,
    })
    .where('id', '=', before.id)
    .where('version', '=', before.version)
    .returningAll()
    .executeTakeFirstOrThrow();
  await keepCountsInStep(transaction, before.orgId, [before], [after]);
  await announceDefects(transaction, before.orgId, [after], [before]);
  return after;
}

/** `defects` are as read under the organization's lock. It announces nothing. */
export async function moveDefectsToRoads(
  transaction: Transaction,
  orgId: string,
  defects: readonly (CountedDefect & { id: string })[],
  roadIdAt: (point: LatLng) => string | null,
): Promise<void> {
  const moves = defects
    .map((before) => ({ before, after: { ...before, roadId: roadIdAt(before) } }))
    .filter(({ before, after }) => before.roadId !== after.roadId);
  const idsByRoad = new Map<string | null, string[]>();
  for (const { after } of moves) {
    const ids = idsByRoad.get(after.roadId) ?? [];
    ids.push(after.id);
    idsByRoad.set(after.roadId, ids);
  }
  for (const [roadId, ids] of idsByRoad) {
    for (const batch of batchesOf(ids))
      await transaction.db
        .updateTable('defects')
        .set((eb) => ({ roadId, version: eb('version', '+', 1) }))
        .where('id', 'in', batch)
        .execute();
  }
  await keepCountsInStep(
    transaction,
    orgId,
    moves.map(({ before }) => before),
    moves.map(({ after }) => after),
  );
}

/** Takes back defects that were just inserted, with their history and sightings. It announces nothing. */
export async function deleteDefects(
  transaction: Transaction,
  orgId: string,
  ids: readonly string[],
): Promise<void> {
  const { db } = transaction;
  await transaction.lock(orgId);
  for (const batch of batchesOf(ids)) {
    const found = await db.selectFrom('defects').selectAll().where('id', 'in', batch).execute();
    const own = found.filter((row) => row.orgId === orgId);
    const ownIds = own.map(({ id }) => id);
    if (own.length === 0) continue;
    await db.deleteFrom('defectHistory').where('defectId', 'in', ownIds).execute();
    await db.deleteFrom('sightings').where('defectId', 'in', ownIds).execute();
    await db.deleteFrom('defects').where('id', 'in', ownIds).execute();
    await keepCountsInStep(transaction, orgId, own, []);
  }
}
