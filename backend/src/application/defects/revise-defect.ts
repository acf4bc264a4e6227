import { randomUUID } from 'node:crypto';
import { endOf } from '@road-inspect/domain';
import { batchesOf } from '../../adapters/database/batches';
import type { Database, Transaction } from '../../adapters/database/database';
import type { DefectRow, SightingRow } from '../../adapters/database/tables/defects';
import { insertDefectHistory, type HistoryEntry } from './defect-history';
import { lockDefect, updateDefect, type DefectPatch } from './defect-writes';
import { SightingBatch } from './sighting-batch';
import { oldestFirst, sightingsOf, summarize } from './sighting-summary';

/** Sightings from after a defect ended go where they would have gone, had its end been known first. */
async function handOn(
  transaction: Transaction,
  ended: DefectRow,
  sightings: readonly SightingRow[],
  now: number,
): Promise<void> {
  const { type, lat, lng } = ended;
  const batch = await SightingBatch.around(transaction, ended.orgId, [ended], now);
  const firstSeen = new Map<string, { number: number; at: number }>();
  for (const sighting of oldestFirst(sightings)) {
    const { id, number } = await batch.place(sighting, { type, lat, lng }, randomUUID());
    if (!firstSeen.has(id)) firstSeen.set(id, { number, at: sighting.seenAt });
  }
  await batch.save();
  await insertDefectHistory(
    transaction,
    [...firstSeen].map(([id, { number, at }]) => ({
      defectId: ended.id,
      version: ended.version,
      action: 'seen_since',
      actorId: null,
      at,
      other: { id, number },
    })),
  );
}

/**
 * Changes a locked defect, and brings what follows from its sightings into step: its rating, and,
 * when a repair turns out to predate some of them, a new finding. `drops` names sightings to take away.
 */
export async function reviseDefect(
  transaction: Transaction,
  before: DefectRow,
  patch: DefectPatch,
  now: number,
  drops: (sighting: SightingRow) => boolean = () => false,
): Promise<DefectRow> {
  const { db } = transaction;
  if (before.sightingCount === 1)
    return updateDefect(transaction, before, { ...patch, worsenedTo: null }, now);
  // An import may correct the date of the report.
  const revised = { ...before, ...patch, reportedAt: patch.firstSeenAt ?? before.reportedAt };
  const sightings = await sightingsOf(db, before.id);
  const isLater = ({ seenAt }: SightingRow): boolean => seenAt > endOf(revised);
  const leaves = (sighting: SightingRow): boolean => drops(sighting) || isLater(sighting);
  for (const batch of batchesOf(sightings.filter(leaves).map(({ id }) => id)))
    await db.deleteFrom('sightings').where('id', 'in', batch).execute();
  const summary = summarize(
    revised,
    sightings,
    sightings.filter((sighting) => !leaves(sighting)),
  );
  const after = await updateDefect(transaction, before, { ...patch, ...summary }, now);
  const later = sightings.filter((sighting) => isLater(sighting) && !drops(sighting));
  if (later.length > 0) await handOn(transaction, after, later, now);
  return after;
}

/** Changes a locked defect and notes in its history who did so. */
export async function changeDefect(
  transaction: Transaction,
  before: DefectRow,
  patch: DefectPatch,
  entry: HistoryEntry,
  now: number,
): Promise<DefectRow> {
  const after = await reviseDefect(transaction, before, patch, now);
  const at = (entry.action === 'resolved' && after.resolvedAt) || now;
  await insertDefectHistory(transaction, [
    { at, ...entry, defectId: after.id, version: after.version },
  ]);
  return after;
}

/** Release 1.0.0 kept a finding's first severity, whatever was seen later. Its upgrade lists those to rate again. */
export async function rateUnderratedDefects(database: Database, now: number): Promise<void> {
  const listed = await database.read
    .selectFrom('underratedDefects')
    .innerJoin('defects', 'defects.id', 'underratedDefects.id')
    .select(['defects.id', 'orgId'])
    .orderBy('orgId')
    .execute();
  for (const batch of batchesOf(listed))
    await database.write(async (transaction) => {
      for (const { id, orgId } of batch) {
        const row = await lockDefect(transaction, orgId, id);
        if (row) await reviseDefect(transaction, row, {}, now);
        await transaction.db.deleteFrom('underratedDefects').where('id', '=', id).execute();
      }
    });
}
