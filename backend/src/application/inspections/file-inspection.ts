import { problem, type Inspection, type NewInspection } from '@road-inspect/domain';
import type { Queries, Transaction } from '../../adapters/database/database';
import type { InspectionRow } from '../../adapters/database/schema/inspections';
import { requireOwnPhotos } from '../media/photos';
import { recordAssetResult } from '../network/asset-records';
import { loadRoadLocator } from '../network/road-locator';
import { isRepeatedCreate, requestHashOf } from '../repeated-create';
import type { Services } from '../services';
import { loadInspections } from './inspection-records';

export interface Author {
  orgId: string;
  userId: string;
}

function storedRequest(
  db: Queries,
  id: string,
): Promise<{ requestHash: string | null } | undefined> {
  return db.selectFrom('inspections').select('requestHash').where('id', '=', id).executeTakeFirst();
}

async function roadIdOf(
  db: Queries,
  orgId: string,
  request: NewInspection,
): Promise<string | null> {
  if (request.assetId === null) return (await loadRoadLocator(db, orgId)).roadIdAt(request);
  const asset = await db
    .selectFrom('assets')
    .select(['orgId', 'roadId'])
    .where('id', '=', request.assetId)
    .executeTakeFirst();
  if (asset?.orgId !== orgId) throw problem('not_found', 'The asset was not found');
  return asset.roadId;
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
  // A phone's clock may run ahead, and a date in the future would outrank every later result.
  const createdAt = Math.min(services.now(), capturedAt ? Date.parse(capturedAt) : Infinity);

  await services.database.write(async (transaction) => {
    const isNew = await storeInspection(transaction, {
      ...fields,
      orgId,
      roadId,
      placedByHand: placedByHand ? 1 : 0,
      photos: JSON.stringify(photoKeys.map((key) => ({ key }))),
      createdBy: userId,
      createdAt,
      requestHash,
    });
    // Another request with this id got there first.
    if (!isNew) isRepeatedCreate(await storedRequest(transaction.db, request.id), requestHash);
  });
}

export async function fileInspection(
  services: Services,
  author: Author,
  request: NewInspection,
): Promise<Inspection> {
  const requestHash = requestHashOf(author.userId, request);
  // Asked first, so that a repeat succeeds even if its asset has gone since.
  if (!isRepeatedCreate(await storedRequest(services.database.read, request.id), requestHash))
    await fileFirstTime(services, author, request, requestHash);
  const [inspection] = await loadInspections(services, author.orgId, [request.id]);
  if (!inspection) throw problem('not_found');
  return inspection;
}
