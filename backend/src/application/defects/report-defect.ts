import { captureTimeOf, type Defect, type DefectReport } from '@road-inspect/domain';
import type { Caller } from '../accounts/callers';
import { requireAsset } from '../assets/asset-records';
import { markReported } from '../inspections/failed-places';
import { requireOwnPhotos, storedPhotosOf } from '../media/photos';
import { loadRoadLocator } from '../network/road-locator';
import { isRepeatedCreate, requestHashOf } from '../repeated-create';
import type { Services } from '../services';
import { insertDefectHistory } from './defect-history';
import { loadDefect } from './defect-records';
import { insertDefects } from './defect-writes';

export async function reportDefect(
  services: Services,
  { orgId, user }: Caller,
  report: DefectReport,
): Promise<Defect> {
  const { id, photoKeys, capturedAt, placedByHand, inspectionId, ...fields } = report;
  await requireOwnPhotos(services, orgId, photoKeys);
  const requestHash = requestHashOf(user.id, report);
  // Built here if need be, and not under the lock.
  await loadRoadLocator(services.database.read, orgId);

  await services.database.write(async (transaction) => {
    await transaction.lock(orgId);
    if (await isRepeatedCreate(transaction.db, 'defects', id, requestHash)) return;
    if (report.assetId) await requireAsset(transaction.db, orgId, report.assetId);
    const now = services.now();
    const firstSeenAt = captureTimeOf(capturedAt, now);
    if (inspectionId) await markReported(transaction.db, orgId, inspectionId, now);
    await insertDefects(
      transaction,
      orgId,
      [
        {
          ...fields,
          id,
          source: 'manual',
          status: 'validated',
          placedByHand: placedByHand ? 1 : 0,
          reportedBy: user.id,
          firstSeenAt,
          photos: storedPhotosOf(photoKeys),
          roadId: (await loadRoadLocator(transaction.db, orgId)).roadIdAt(report),
          requestHash,
        },
      ],
      now,
    );
    await insertDefectHistory(transaction, [
      { defectId: id, action: 'reported', actorId: user.id, at: firstSeenAt },
    ]);
  });
  return loadDefect(services, orgId, id);
}
