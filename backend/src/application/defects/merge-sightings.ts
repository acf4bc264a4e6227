import {
  LIMITS,
  mergeDetection,
  mortonRangesCovering,
  PROBLEMS,
  SAME_SPOT_RADIUS_M,
  type Detection,
  type IngestResult,
} from '@road-inspect/domain';
import { sql } from 'kysely';
import type { Queries, Transaction } from '../../adapters/database/database';
import type { DefectRow, SightingRow } from '../../adapters/database/schema/defects';
import type { StoredPhoto } from '../media/photos';
import { loadRoadLocator } from '../network/road-locator';
import { insertDefects, updateDefect, type NewDefect } from './defect-writes';
import { boundsOfCircle } from './search/great-circle';
import { rangeTable } from './search/search';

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

async function defectsAround(
  db: Queries,
  orgId: string,
  detection: CheckedDetection,
): Promise<DefectRow[]> {
  const bounds = boundsOfCircle(detection, SAME_SPOT_RADIUS_M);
  const [west, south, east, north] = bounds;
  const { rows } =
    await sql<DefectRow>`select defects.* from ${rangeTable(mortonRangesCovering(bounds))}
    cross join defects where org_id = ${orgId} and morton >= ranges.column1 and morton < ranges.column2
      and lat between ${south} and ${north} and lng between ${west} and ${east}`.execute(db);
  return rows;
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
  orgId: string,
  rows: (CheckedDetection | IngestResult)[],
  now: number,
): Promise<IngestResult[]> {
  const { db } = transaction;
  const ids = rows.flatMap((row) => ('outcome' in row ? [] : row.id));
  if (ids.length === 0) return rows as IngestResult[];
  await transaction.lock(orgId);
  const receipts = await receiptsFor(db, ids);
  const locator = await loadRoadLocator(db, orgId);
  const stored = new Map<string, DefectRow>();
  const touched = new Map<string, Candidate>();
  const sightings: SightingRow[] = [];

  async function merge(detection: CheckedDetection): Promise<IngestResult> {
    const { id, seenAt, severity, confidence, photo, requestHash } = detection;
    const receipt = receipts.get(id);
    if (receipt?.requestHash === requestHash) return { outcome: 'duplicate', id: receipt.defectId };
    if (receipt) return { outcome: 'refused', reason: PROBLEMS.id_conflict[1] };

    const untouched = (await defectsAround(db, orgId, detection)).filter(
      (row) => !touched.has(row.id),
    );
    for (const row of untouched) stored.set(row.id, row);
    const merged = mergeDetection(detection, [...untouched, ...touched.values()]);
    const defect = merged.sightingOf
      ? { ...merged.sightingOf, ...seenAgain(merged.sightingOf, detection) }
      : {
          ...newFinding(detection),
          failedRepairOf: merged.failedRepairOf,
          roadId: locator.roadIdAt(detection),
        };
    touched.set(defect.id, defect);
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

  const results: IngestResult[] = [];
  for (const row of rows) results.push('outcome' in row ? row : await merge(row));

  const created = [...touched.values()].filter(({ id }) => !stored.has(id));
  if (created.length > 0) await insertDefects(transaction, orgId, created, now);
  for (const { id, firstSeenAt, lastSeenAt, sightingCount, photos } of touched.values()) {
    const before = stored.get(id);
    if (before)
      await updateDefect(
        transaction,
        before,
        { firstSeenAt, lastSeenAt, sightingCount, photos },
        now,
      );
  }
  if (sightings.length > 0) await db.insertInto('sightings').values(sightings).execute();
  return results;
}
