import { randomUUID } from 'node:crypto';
import {
  captureTimeOf,
  effectOfUpdate,
  may,
  problem,
  type Defect,
  type DefectUpdate,
  type ParsedInputOf,
  type UpdateEffect,
  type User,
} from '@road-inspect/domain';
import type { Transaction } from '../../adapters/database/database';
import type { DefectRow } from '../../adapters/database/tables/defects';
import { requireOwnPhotos, storedPhotosOf } from '../media/photos';
import { loadRoadLocator } from '../network/road-locator';
import { isRepeatedCreate, requestHashOf } from '../repeated-create';
import type { Services } from '../services';
import { historyOf, insertDefectHistory, type HistoryEntry } from './defect-history';
import { loadDefect } from './defect-records';
import { lockDefect, type DefectPatch } from './defect-writes';
import { addSightings, lockKeptDefect, mergeInto, unmerge } from './duplicates';
import { changeDefect } from './revise-defect';

/** What every entry that an update makes has in common. */
type Deed = Omit<HistoryEntry, 'action'> & { actorId: string; at: number; photos: string };

/** "Still there" is a sighting by a person. Its entry goes with it, to whichever defect that is of. */
async function confirm(
  transaction: Transaction,
  named: DefectRow,
  deed: Deed,
  now: number,
): Promise<void> {
  const defect = await lockKeptDefect(transaction, named.orgId, named.id);
  const sighting = {
    id: randomUUID(),
    seenAt: deed.at,
    severity: defect.severity,
    confidence: 1,
    photos: deed.photos,
    requestHash: null,
    source: 'manual' as const,
    seenBy: deed.actorId,
  };
  const { id, version } = await addSightings(transaction, defect, [sighting], now);
  await insertDefectHistory(transaction, [
    { ...deed, action: 'confirmed', defectId: id, version: version + 1 },
  ]);
}

async function patchOf(
  { db }: Transaction,
  defect: DefectRow,
  { corrected, withdrawn }: UpdateEffect,
  { actorId, at }: Deed,
): Promise<DefectPatch> {
  const { severity, lat, lng } = corrected;
  const patch: DefectPatch = { ...corrected };
  if (severity !== undefined) patch.ratedAt = at;
  if (lat !== undefined && lng !== undefined) {
    const roadId = (await loadRoadLocator(db, defect.orgId)).roadIdAt({ lat, lng });
    Object.assign(patch, { roadId, placedByHand: 1, accuracyM: null } satisfies DefectPatch);
  }
  if (withdrawn === undefined) return patch;
  return {
    withdrawn,
    withdrawnBy: withdrawn && actorId,
    withdrawnAt: withdrawn && at,
    duplicateOf: null,
  };
}

/** An order carries its defect's type, severity and position, which the crew navigates by. */
async function refreshOrder(
  { db, announce }: Transaction,
  orgId: string,
  id: string,
  now: number,
): Promise<void> {
  await db
    .updateTable('workOrders')
    .set((eb) => ({ version: eb('version', '+', 1), updatedAt: now }))
    .where('id', '=', id)
    .execute();
  announce({ kind: 'work_order', orgId, ids: [id] });
}

async function amend(
  transaction: Transaction,
  defect: DefectRow,
  update: DefectUpdate,
  deed: Deed,
  now: number,
): Promise<void> {
  const { orgId, id } = defect;
  const later = (await historyOf(transaction.db, id)).filter(({ at }) => at > deed.at);
  const effect = effectOfUpdate(defect, update, later);
  const kept = update.duplicateOf
    ? await lockKeptDefect(transaction, orgId, update.duplicateOf)
    : null;
  const { entry } = effect;
  const other = kept ? { id: kept.id, number: kept.number } : undefined;
  const author = { actorId: deed.actorId, at: deed.at };

  // Two people may each have named the other's defect as the one to keep.
  if (kept?.id === id) {
    await changeDefect(transaction, defect, {}, { ...deed, ...entry, superseded: true }, now);
    return;
  }
  const patch = await patchOf(transaction, defect, effect, deed);
  if (effect.withdrawn === null && defect.duplicateOf)
    await unmerge(transaction, defect, author, now);
  if (effect.withdrawn && kept) patch.duplicateOf = kept.id;
  const after = await changeDefect(transaction, defect, patch, { ...deed, ...entry, other }, now);
  if (effect.withdrawn && kept) await mergeInto(transaction, kept, after, author, now);
  if (entry.before && after.openWorkOrderId)
    await refreshOrder(transaction, orgId, after.openWorkOrderId, now);
}

export async function addDefectUpdate(
  services: Services,
  { orgId, user }: { orgId: string; user: Pick<User, 'id' | 'role'> },
  request: ParsedInputOf<'addDefectUpdate'>,
): Promise<Defect> {
  const { defectId, ...update } = request;
  if (update.kind === 'restore' && !may(user.role, 'restore_defect')) throw problem('forbidden');
  if (update.duplicateOf === defectId)
    throw problem('invalid_input', 'duplicateOf: a defect cannot be a duplicate of itself');
  await requireOwnPhotos(services, orgId, update.photoKeys);
  const requestHash = requestHashOf(user.id, { defectId, update });

  await services.database.write(async (transaction) => {
    const defect = await lockDefect(transaction, orgId, defectId);
    if (!defect) throw problem('not_found');
    if (await isRepeatedCreate(transaction.db, 'defectHistory', update.id, requestHash)) return;
    const now = services.now();
    const deed = {
      id: update.id,
      requestHash,
      actorId: user.id,
      // No one updates a defect before it exists, whatever their phone's clock says.
      at: Math.max(defect.firstSeenAt, captureTimeOf(update.capturedAt, now)),
      note: update.note,
      photos: storedPhotosOf(update.photoKeys),
    };
    await (update.kind === 'confirm'
      ? confirm(transaction, defect, deed, now)
      : amend(transaction, defect, update, deed, now));
  });
  return loadDefect(services, orgId, defectId);
}
