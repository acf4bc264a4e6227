import { problem, type Inspection, type NewInspection } from '@road-inspect/domain';
import type { Queries } from '../../adapters/database/database';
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

async function insertInspection(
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
    const inserted = await transaction.db
      .insertInto('inspections')
      .values({
        ...fields,
        orgId,
        roadId,
        placedByHand: placedByHand ? 1 : 0,
        photos: JSON.stringify(photoKeys.map((key) => ({ key }))),
        createdBy: userId,
        createdAt,
        requestHash,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!inserted) {
      isRepeatedCreate(await storedRequest(transaction.db, request.id), requestHash);
      return;
    }
    if (request.assetId !== null)
      await recordAssetResult(transaction, orgId, request.assetId, request.result, createdAt);
    transaction.announce({ kind: 'inspection', orgId, ids: [request.id] });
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
    await insertInspection(services, author, request, requestHash);
  const [inspection] = await loadInspections(services, author.orgId, [request.id]);
  if (!inspection) throw problem('not_found');
  return inspection;
}
