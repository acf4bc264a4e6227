import { randomUUID } from 'node:crypto';
import { endOf, problem } from '@road-inspect/domain';
import type { Transaction } from '../../adapters/database/database';
import type { DefectRow } from '../../adapters/database/tables/defects';
import { insertDefectHistory, type DatedHistoryEntry } from './defect-history';
import { lockDefect, updateDefect } from './defect-writes';
import { reviseDefect } from './revise-defect';
import { SightingBatch, type NewSighting } from './sighting-batch';
import { oldestFirst, reportOf, sightingsOf } from './sighting-summary';

// The kept defect gains copies of its duplicate's sightings, so that restoring the duplicate undoes it exactly.

type Deed = Pick<DatedHistoryEntry, 'actorId' | 'at'>;

/** The defect that stands for this one: itself, or the one kept in its place. */
export async function lockKeptDefect(
  transaction: Transaction,
  orgId: string,
  id: string,
): Promise<DefectRow> {
  const named = await lockDefect(transaction, orgId, id);
  const kept = named?.duplicateOf ? await lockDefect(transaction, orgId, named.duplicateOf) : named;
  if (!kept) throw problem('not_found');
  return kept;
}

/** Gives sightings to a defect. Those from after its end make a new finding. Returns where the last went. */
export async function addSightings(
  transaction: Transaction,
  defect: DefectRow,
  sightings: readonly NewSighting[],
  now: number,
): Promise<DefectRow> {
  const { type, lat, lng } = defect;
  const batch = await SightingBatch.around(transaction, defect.orgId, [defect], now);
  let last = defect;
  for (const sighting of sightings)
    last = await (sighting.seenAt <= endOf(defect)
      ? batch.add(defect.id, sighting)
      : batch.place(sighting, { type, lat, lng }, randomUUID()));
  await batch.save();
  return last;
}

function note(
  transaction: Transaction,
  kept: DefectRow,
  action: 'merged' | 'unmerged',
  { id, number }: DefectRow,
  deed: Deed,
): Promise<void> {
  return insertDefectHistory(transaction, [
    { ...deed, action, defectId: kept.id, version: kept.version + 1, other: { id, number } },
  ]);
}

export async function mergeInto(
  transaction: Transaction,
  kept: DefectRow,
  duplicate: DefectRow,
  deed: Deed,
  now: number,
): Promise<void> {
  const { db } = transaction;
  if (kept.status === 'rejected' || kept.withdrawn === 'mistake')
    throw problem('not_allowed_now', 'The defect to keep has been rejected or withdrawn');
  const sightings = await sightingsOf(db, duplicate.id);
  const report = reportOf(duplicate, sightings);
  const copies = oldestFirst(report ? [report, ...sightings] : sightings).map((sighting) => ({
    ...sighting,
    id: randomUUID(),
    requestHash: null,
    copiedFrom: sighting.copiedFrom ?? duplicate.id,
  }));
  await addSightings(transaction, kept, copies, now);
  await note(transaction, kept, 'merged', duplicate, deed);

  // Its own duplicates follow it, so that no chain of them forms.
  const followers = await db
    .selectFrom('defects')
    .selectAll()
    .where('duplicateOf', '=', duplicate.id)
    .execute();
  for (const follower of followers)
    await updateDefect(transaction, follower, { duplicateOf: kept.id }, now);
  const ids = new Set<unknown>(followers.map(({ id }) => id));
  if (ids.size > 0)
    await reviseDefect(transaction, duplicate, {}, now, ({ copiedFrom }) => ids.has(copiedFrom));
}

export async function unmerge(
  transaction: Transaction,
  duplicate: DefectRow,
  deed: Deed,
  now: number,
): Promise<void> {
  const kept = await lockKeptDefect(transaction, duplicate.orgId, duplicate.id);
  await reviseDefect(transaction, kept, {}, now, ({ copiedFrom }) => copiedFrom === duplicate.id);
  await note(transaction, kept, 'unmerged', duplicate, deed);
}
