import {
  isOpenDefect,
  mortonOf,
  NEW_DEFECT,
  searchWordsOf,
  type LatLng,
} from '@road-inspect/domain';
import { batchesOf } from '../../adapters/database/batches';
import type { Transaction } from '../../adapters/database/database';
import { insertMany } from '../../adapters/database/insert-many';
import type { DefectRow } from '../../adapters/database/tables/defects';
import { updateMany } from '../../adapters/database/change-many';
import { takeNumbers } from '../counters';
import { announceDefects } from './announce-defects';
import { updateCounts, type CountedDefect } from './counts';
import { facetOf } from './facets';
import { updateSearchWords } from './search-words';

// Every write to the defects table goes through this file, which also updates the counts and announces the change.

type Essentials = 'id' | 'type' | 'severity' | 'source' | 'status' | 'lat' | 'lng' | 'firstSeenAt';
export type NewDefect = Pick<DefectRow, Essentials> &
  Partial<Omit<DefectRow, 'orgId' | 'morton' | 'facet' | 'version'>>;
export type DefectPatch = Partial<
  Omit<DefectRow, 'id' | 'orgId' | 'number' | 'morton' | 'facet' | 'version' | 'updatedAt'>
>;

export function toDefectRow(
  orgId: string,
  defect: NewDefect,
  number: number,
  now: number,
): DefectRow {
  // V8 is fifty times slower at this when a spread comes first, which cost an import a third of its time.
  return {
    placedByHand: 0,
    lastSeenAt: defect.firstSeenAt,
    resolvedAt: null,
    missedAt: null,
    ratedAt: null,
    reportedAt: null,
    withdrawnBy: null,
    withdrawnAt: null,
    duplicateOf: null,
    photos: '[]',
    requestHash: null,
    updatedAt: now,
    ...NEW_DEFECT,
    ...defect,
    orgId,
    number,
    searchWords: searchWordsOf(defect),
    morton: mortonOf(defect),
    facet: facetOf(defect),
    version: 1,
  };
}

/** Reserves the organization's next `count` numbers, and returns the first. */
export async function takeDefectNumbers(
  transaction: Transaction,
  orgId: string,
  count: number,
): Promise<number> {
  await transaction.lock(orgId);
  return takeNumbers(transaction.db, 'defectCounters', orgId, count);
}

/** Defects that all come with numbers, reserved in an earlier transaction, let other writers wait only for the counts. */
export async function insertDefects(
  transaction: Transaction,
  orgId: string,
  defects: readonly NewDefect[],
  now: number,
): Promise<void> {
  const unnumbered = defects.filter(({ number }) => !number).length;
  let next = unnumbered > 0 ? await takeDefectNumbers(transaction, orgId, unnumbered) : 0;
  const rows = defects.map((defect) => toDefectRow(orgId, defect, defect.number || next++, now));
  await insertMany(transaction.db, 'defects', rows);
  await updateSearchWords(transaction.db, [], rows);
  await transaction.lock(orgId);
  await updateCounts(transaction.db, orgId, [], rows);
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

function standingMiss({ missedAt, ...defect }: DefectRow): number | null {
  return missedAt !== null && defect.lastSeenAt < missedAt && isOpenDefect(defect)
    ? missedAt
    : null;
}

/** `before` is the row as read under the organization's lock. A new status or rating goes through `reviseDefect`. */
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
      searchWords: searchWordsOf({ ...before, ...patch }),
      missedAt: standingMiss({ ...before, ...patch }),
      morton: mortonOf({ ...before, ...patch }),
      facet: facetOf({ ...before, ...patch }),
      updatedAt: now,
      version: before.version + 1,
    })
    .where('id', '=', before.id)
    .where('version', '=', before.version)
    .returningAll()
    .executeTakeFirstOrThrow();
  await updateSearchWords(transaction.db, [before], [after]);
  await updateCounts(transaction.db, before.orgId, [before], [after]);
  await announceDefects(transaction, before.orgId, [after], [before]);
  return after;
}

/** `updateDefect` for many at once, with rows as read under the organization's lock. It announces nothing. */
export async function updateDefects(
  { db }: Transaction,
  orgId: string,
  changes: readonly [before: DefectRow, patch: DefectPatch & { updatedAt?: number }][],
): Promise<DefectRow[]> {
  const columns = new Set<string>();
  const rows = changes.map(([before, patch]) => {
    const after = { ...before, ...patch, version: before.version + 1 };
    after.morton = mortonOf(after);
    after.facet = facetOf(after);
    if (after.note !== before.note || after.reference !== before.reference)
      after.searchWords = searchWordsOf(after);
    after.missedAt = standingMiss(after);
    // An index is rewritten for any column that is set, changed or not.
    for (const column of Object.keys(after) as (keyof DefectRow)[])
      if (after[column] !== before[column]) columns.add(column);
    return after;
  });
  const formerRows = changes.map(([before]) => before);
  await updateMany(db, 'defects', [...columns], rows);
  await updateSearchWords(db, formerRows, rows);
  await updateCounts(db, orgId, formerRows, rows);
  return rows;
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
  await updateCounts(
    transaction.db,
    orgId,
    moves.map(({ before }) => before),
    moves.map(({ after }) => after),
  );
}

/** Deletes defects that were just inserted, with their history and sightings. It announces nothing. */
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
    await updateSearchWords(db, own, []);
    await updateCounts(transaction.db, orgId, own, []);
  }
}
