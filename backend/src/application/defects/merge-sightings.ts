import { PROBLEMS, type Detection, type IngestResult } from '@road-inspect/domain';
import type { Queries, Transaction } from '../../adapters/database/database';
import type { SightingRow } from '../../adapters/database/tables/defects';
import { uuidOfHash } from '../../adapters/hash';
import type { StoredPhoto } from '../media/photos';
import { SightingBatch } from './sighting-batch';

export interface CheckedDetection extends Pick<
  Detection,
  'id' | 'type' | 'severity' | 'confidence' | 'lat' | 'lng'
> {
  seenAt: number;
  photo: StoredPhoto;
  /** The first is stored. The others are what 1.0.0 made of other spellings of the same time. */
  requestHashes: [string, ...string[]];
}

type Receipt = Pick<SightingRow, 'defectId' | 'requestHash'>;

function idsOf({ id, requestHashes }: CheckedDetection): string[] {
  return id ? [id] : requestHashes.map(uuidOfHash);
}

/** What each id was used for before. A defect that took the id some other way matches no request. */
async function receiptsFor(db: Queries, ids: string[]): Promise<Map<string, Receipt>> {
  const defects = await db.selectFrom('defects').select('id').where('id', 'in', ids).execute();
  const sightings = await db
    .selectFrom('sightings')
    .select(['id', 'defectId', 'requestHash'])
    .where('id', 'in', ids)
    .execute();
  return new Map<string, Receipt>([
    ...defects.map(({ id }) => [id, { defectId: id, requestHash: null }] as const),
    ...sightings.map((sighting) => [sighting.id, sighting] as const),
  ]);
}

/** Merges detections in the order given, each seeing those before it. Refused rows pass through. */
export async function mergeSightings(
  transaction: Transaction,
  orgId: string,
  rows: (CheckedDetection | IngestResult)[],
  now: number,
): Promise<IngestResult[]> {
  const detections = rows.flatMap((row) => ('outcome' in row ? [] : row));
  if (detections.length === 0) return rows as IngestResult[];
  const batch = await SightingBatch.around(transaction, orgId, detections, now);
  const receipts = await receiptsFor(transaction.db, detections.flatMap(idsOf));

  async function merge(detection: CheckedDetection): Promise<IngestResult> {
    const { type, lat, lng, seenAt, severity, confidence, photo, requestHashes } = detection;
    const [receipt] = idsOf(detection).flatMap((id) => receipts.get(id) ?? []);
    if (receipt)
      return requestHashes.includes(receipt.requestHash ?? '')
        ? { outcome: 'duplicate', id: receipt.defectId }
        : { outcome: 'refused', reason: PROBLEMS.id_conflict[1] };

    const [requestHash] = requestHashes;
    const id = detection.id ?? uuidOfHash(requestHash);
    const sighting = {
      id,
      seenAt,
      severity,
      confidence,
      photos: JSON.stringify([photo]),
      requestHash,
    };
    const defect = await batch.place(sighting, { type, lat, lng }, id);
    receipts.set(id, { defectId: defect.id, requestHash });
    return { outcome: defect.id === id ? 'created' : 'updated', id: defect.id };
  }

  const results: IngestResult[] = [];
  for (const row of rows) results.push('outcome' in row ? row : await merge(row));
  await batch.save();
  return results;
}
