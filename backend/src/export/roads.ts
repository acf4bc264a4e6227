import { toTimestamp, type RoadGeometry } from '@road-inspect/domain';
import type { RoadRow } from '../adapters/database/tables/network';
import { sourceIdOf } from '../application/network/source-id';
import type { Services } from '../application/services';

export interface ExportedRoad extends Pick<
  RoadRow,
  'id' | 'name' | 'ref' | 'roadClass' | 'lengthM' | 'streetId'
> {
  externalId: string | null;
  street: string | null;
  lastSurveyedAt: string | null;
  geometry: RoadGeometry;
}

export async function loadExportedRoads(
  { database }: Services,
  orgId: string,
  ids: string[],
): Promise<ExportedRoad[]> {
  const rows = await database.read
    .selectFrom('roads')
    .leftJoin('streets', 'streets.id', 'roads.streetId')
    .selectAll('roads')
    .select('streets.name as street')
    .where('roads.id', 'in', ids)
    .orderBy('externalId')
    .execute();
  return rows
    .filter((row) => row.orgId === orgId)
    .map((row) => ({
      ...row,
      externalId: sourceIdOf(row),
      lengthM: Math.round(row.lengthM * 100) / 100,
      lastSurveyedAt: toTimestamp(row.lastSurveyedAt),
      geometry: JSON.parse(row.geometry) as RoadGeometry,
    }));
}
