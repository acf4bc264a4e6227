import {
  NO_HISTORY_DETAILS,
  toTimestamp,
  type DatedPhoto,
  type Defect,
  type DefectDetail,
  type DefectHistoryEntry,
  type Sighting,
} from '@road-inspect/domain';
import type { SightingRow } from '../../adapters/database/tables/defects';
import { presentPhotos } from '../media/photos';
import type { Services } from '../services';
import { historyOf } from './defect-history';
import { loadDefect } from './defect-records';
import {
  isByAi,
  oldestFirst,
  photosOf,
  ratingTimeOf,
  reportOf,
  sightingsOf,
} from './sighting-summary';

const LATEST_SIGHTINGS = 20;

export async function loadHistory(
  services: Services,
  defect: Defect,
): Promise<DefectHistoryEntry[]> {
  const entries = (await historyOf(services.database.read, defect.id)).map(
    ({
      id: _id,
      defectId: _defectId,
      actorId: _actorId,
      version: _version,
      requestHash: _requestHash,
      details: _details,
      photos,
      ...entry
    }) => ({
      ...entry,
      ...(photos && { photos: presentPhotos(services, photos).photos }),
      at: toTimestamp(entry.at),
    }),
  );
  if (entries.some(({ action }) => action === 'reported')) return entries;
  // Detections and imports come by the million, so their first entry is not stored.
  const action = defect.source === 'ai' ? 'detected' : 'reported';
  return [{ ...NO_HISTORY_DETAILS, actorName: null, action, at: defect.firstSeenAt }, ...entries];
}

/** Newest first. */
export async function loadSightings(
  services: Services,
  defectId: string,
  limit: number,
): Promise<Sighting[]> {
  const rows = await services.database.read
    .selectFrom('sightings')
    .leftJoin('users', 'users.id', 'seenBy')
    .select([
      'sightings.id',
      'seenAt',
      'severity',
      'confidence',
      'photos',
      'source',
      'displayName as byName',
    ])
    .where('defectId', '=', defectId)
    .orderBy('seenAt', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({ source, ...row }) => ({
    ...row,
    confidence: isByAi({ source }) ? row.confidence : null,
    seenAt: toTimestamp(row.seenAt),
    photos: presentPhotos(services, row.photos).photos,
  }));
}

async function loadWorsening(services: Services, id: string): Promise<DefectDetail['worsening']> {
  const db = services.database.read;
  const row = await db
    .selectFrom('defects')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const sightings = await sightingsOf(db, id);
  const report = reportOf(row, sightings);
  const pictured = oldestFirst(report ? [report, ...sightings] : sightings).filter(
    (sighting) => photosOf(sighting).length > 0,
  );
  const latest = (isWanted: (sighting: SightingRow) => boolean): DatedPhoto | null => {
    const sighting = pictured.findLast(isWanted);
    const [photo] = sighting ? presentPhotos(services, sighting.photos).photos : [];
    return sighting && photo ? { photo, seenAt: toTimestamp(sighting.seenAt) } : null;
  };
  return {
    before: latest(({ seenAt }) => seenAt <= (ratingTimeOf(row) ?? 0)),
    after: latest((sighting) => isByAi(sighting) && sighting.severity === row.worsenedTo),
  };
}

export async function loadDefectDetail(
  services: Services,
  orgId: string,
  id: string,
): Promise<DefectDetail> {
  const defect = await loadDefect(services, orgId, id);
  const [history, sightings, worsening] = await Promise.all([
    loadHistory(services, defect),
    loadSightings(services, id, LATEST_SIGHTINGS),
    defect.worsenedTo === null ? undefined : loadWorsening(services, id),
  ]);
  return { ...defect, history, sightings, worsening };
}
