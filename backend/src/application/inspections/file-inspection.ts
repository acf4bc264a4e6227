import { captureTimeOf, type Inspection, type NewInspection } from '@road-inspect/domain';
import type { Queries, Transaction } from '../../adapters/database/database';
import type { InspectionRow } from '../../adapters/database/tables/inspections';
import { recordAssetResult, requireAsset } from '../assets/asset-records';
import { requireOwnPhotos, storedPhotosOf } from '../media/photos';
import { loadRoadLocator } from '../network/road-locator';
import { firstOrNotFound } from '../own-records';
import { isRepeatedCreate, requestHashOf } from '../repeated-create';
import type { Services } from '../services';
import { loadInspections } from './inspection-records';

export interface Author {
  orgId: string;
  userId: string;
}

async function roadIdOf(
  db: Queries,
  orgId: string,
  request: NewInspection,
): Promise<string | null> {
  if (request.assetId === null) return (await loadRoadLocator(db, orgId)).roadIdAt(request);
  return (await requireAsset(db, orgId, request.assetId)).roadId;
}

/** False, with nothing changed, if the id is taken. */
export async function storeInspection(
  transaction: Transaction,
  row: InspectionRow,
): Promise<boolean> {
  const inserted = await transaction.db
    .insertInto('inspections')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) return false;
  const { id, orgId, assetId, result, createdAt } = row;
  if (assetId !== null) await recordAssetResult(transaction, orgId, assetId, result, createdAt);
  transaction.announce({ kind: 'inspection', orgId, ids: [id] });
  return true;
}

async function fileFirstTime(
  services: Services,
  { orgId, userId }: Author,
  request: NewInspection,
  requestHash: string,
): Promise<void> {
  const { photoKeys, capturedAt, placedByHand, ...fields } = request;
  await requireOwnPhotos(services, orgId, photoKeys);
  const roadId = await roadIdOf(services.database.read, orgId, request);
  const createdAt = captureTimeOf(capturedAt, services.now());

  await services.database.write(async (transaction) => {
    const isNew = await storeInspection(transaction, {
      ...fields,
      orgId,
      roadId,
      placedByHand: placedByHand ? 1 : 0,
      photos: storedPhotosOf(photoKeys),
      createdBy: userId,
      createdAt,
      requestHash,
    });
    // Another request with this id got there first.
    if (!isNew) await isRepeatedCreate(transaction.db, 'inspections', request.id, requestHash);
  });
}

export async function fileInspection(
  services: Services,
  author: Author,
  request: NewInspection,
): Promise<Inspection> {
  const requestHash = requestHashOf(author.userId, request);
  // Asked first, so that a repeat succeeds even if its asset has gone since.
  if (!(await isRepeatedCreate(services.database.read, 'inspections', request.id, requestHash)))
    await fileFirstTime(services, author, request, requestHash);
  return firstOrNotFound(await loadInspections(services, author.orgId, [request.id]));
}
