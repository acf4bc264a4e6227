import {
  LIMITS,
  mergeDetection,
  PROBLEMS,
  SAME_SPOT_RADIUS_M,
  type Detection,
  type IngestResult,
} from '@road-inspect/domain';
import type { Engine, Queries, Transaction } from '../../adapters/database/database';
import type { DefectRow, SightingRow } from '../../adapters/database/tables/defects';
import type { StoredPhoto } from '../media/photos';
import { loadRoadLocator } from '../network/road-locator';
import { insertDefects, updateDefect, type NewDefect } from './defect-writes';
import { defectsAround } from './search';

export interface CheckedDetection extends Pick<
  Detection,
  'type' | 'severity' | 'confidence' | 'lat' | 'lng'
> {
  id: string;
  seenAt: number;
  photo: StoredPhoto;
  requestHash: string;
}

type Seen = Pick<DefectRow, 'firstSeenAt' | 'lastSeenAt' | 'sightingCount' | 'photos'>;
type Candidate = NewDefect & Seen & Pick<DefectRow, 'aiType' | 'resolvedAt'>;
type Receipt = Pick<SightingRow, 'defectId' | 'requestHash'>;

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

/** A full set of photos keeps its first, and makes room by dropping the next. A person's photos all stay. */
function withPhoto({ photos, source }: Candidate, photo: StoredPhoto): string {
  const stored = JSON.parse(photos) as StoredPhoto[];
  const isFull = stored.length >= LIMITS.defectPhotos;
  if (stored.some(({ key }) => key === photo.key) || (isFull && source === 'manual')) return photos;
  if (isFull) stored.splice(1, 1);
  return JSON.stringify([...stored, photo]);
}

function seenAgain(defect: Candidate, { seenAt, photo }: CheckedDetection): Seen {
  return {
    firstSeenAt: Math.min(defect.firstSeenAt, seenAt),
    lastSeenAt: Math.max(defect.lastSeenAt, seenAt),
    sightingCount: defect.sightingCount + 1,
    photos: withPhoto(defect, photo),
  };
}

function newFinding({
  seenAt,
  photo,
  requestHash: _requestHash,
  ...finding
}: CheckedDetection): Candidate {
  return {
    ...finding,
    source: 'ai',
    status: 'pending',
    aiType: finding.type,
    aiSeverity: finding.severity,
    firstSeenAt: seenAt,
    lastSeenAt: seenAt,
    sightingCount: 1,
    photos: JSON.stringify([photo]),
    resolvedAt: null,
  };
}

/** Merges detections in the order given, each seeing those before it. Refused rows pass through. */
export async function mergeSightings(
  transaction: Transaction,
  engine: Engine,
  orgId: string,
  rows: (CheckedDetection | IngestResult)[],
  now: number,
): Promise<IngestResult[]> {
  const { db } = transaction;
  const detections = rows.flatMap((row) => ('outcome' in row ? [] : row));
  if (detections.length === 0) return rows as IngestResult[];
  await transaction.lock(orgId);
  const receipts = await receiptsFor(
    db,
    detections.map(({ id }) => id),
  );
  const locator = await loadRoadLocator(db, orgId);
  const stored = await defectsAround({ db, engine, orgId }, detections, SAME_SPOT_RADIUS_M);
  const current = new Map<string, Candidate>(stored.map((row) => [row.id, row]));
  const sightings: SightingRow[] = [];

  function merge(detection: CheckedDetection): IngestResult {
    const { id, seenAt, severity, confidence, photo, requestHash } = detection;
    const receipt = receipts.get(id);
    if (receipt?.requestHash === requestHash) return { outcome: 'duplicate', id: receipt.defectId };
    if (receipt) return { outcome: 'refused', reason: PROBLEMS.id_conflict[1] };

    const merged = mergeDetection(detection, [...current.values()]);
    const defect = merged.sightingOf
      ? { ...merged.sightingOf, ...seenAgain(merged.sightingOf, detection) }
      : {
          ...newFinding(detection),
          failedRepairOf: merged.failedRepairOf,
          roadId: locator.roadIdAt(detection),
        };
    current.set(defect.id, defect);
    receipts.set(id, { defectId: defect.id, requestHash });
    sightings.push({
      id,
      defectId: defect.id,
      seenAt,
      severity,
      confidence,
      photos: JSON.stringify([photo]),
      requestHash,
    });
    return { outcome: merged.sightingOf ? 'updated' : 'created', id: defect.id };
  }

  const results = rows.map((row) => ('outcome' in row ? row : merge(row)));
  for (const before of stored) {
    const { firstSeenAt, lastSeenAt, sightingCount, photos } = current.get(before.id) ?? before;
    current.delete(before.id);
    if (sightingCount > before.sightingCount)
      await updateDefect(
        transaction,
        before,
        { firstSeenAt, lastSeenAt, sightingCount, photos },
        now,
      );
  }
  if (current.size > 0) await insertDefects(transaction, orgId, [...current.values()], now);
  if (sightings.length > 0) await db.insertInto('sightings').values(sightings).execute();
  return results;
}
