import {
  NO_HISTORY_DETAILS,
  toTimestamp,
  type Defect,
  type DefectDetail,
  type DefectHistoryEntry,
  type Sighting,
} from '@road-inspect/domain';
import { presentPhotos } from '../media/photos';
import type { Services } from '../services';
import { loadDefect } from './defect-records';

const LATEST_SIGHTINGS = 20;

async function loadHistory({ database }: Services, defect: Defect): Promise<DefectHistoryEntry[]> {
  const rows = await database.read
    .selectFrom('defectHistory')
    .leftJoin('users', 'users.id', 'actorId')
    .select([
      'action',
      'displayName as actorName',
      'at',
      'reason',
      'type',
      'severity',
      'workOrderId',
    ])
    .where('defectId', '=', defect.id)
    .orderBy('version')
    .orderBy('at')
    .execute();
  const entries = rows.map((row) => ({ ...row, at: toTimestamp(row.at) }));
  if (entries[0]?.action === 'reported') return entries;
  // Detections and imports come by the million, so their first entry is not stored.
  const action = defect.source === 'ai' ? 'detected' : 'reported';
  return [{ ...NO_HISTORY_DETAILS, actorName: null, action, at: defect.firstSeenAt }, ...entries];
}

async function loadSightings(services: Services, defectId: string): Promise<Sighting[]> {
  const rows = await services.database.read
    .selectFrom('sightings')
    .select(['id', 'seenAt', 'severity', 'confidence', 'photos'])
    .where('defectId', '=', defectId)
    .orderBy('seenAt', 'desc')
    .limit(LATEST_SIGHTINGS)
    .execute();
  return rows.map((row) => ({
    ...row,
    seenAt: toTimestamp(row.seenAt),
    photos: presentPhotos(services, row.photos).photos,
  }));
}

export async function loadDefectDetail(
  services: Services,
  orgId: string,
  id: string,
): Promise<DefectDetail> {
  const defect = await loadDefect(services, orgId, id);
  const [history, sightings] = await Promise.all([
    loadHistory(services, defect),
    loadSightings(services, id),
  ]);
  return { ...defect, history, sightings };
}
