import { SEVERITIES, toTimestamp, type Road, type RoadGeometry } from '@road-inspect/domain';
import { firstOrNotFound, ownRowsInOrder } from '../own-records';
import type { Services } from '../services';

/** Roads as the API shows them, in the order of `ids`. Unknown ids are left out. */
export async function loadRoads(
  { database }: Services,
  orgId: string,
  ids: readonly string[],
): Promise<Road[]> {
  if (ids.length === 0) return [];
  const rows = await database.read
    .selectFrom('roads')
    .leftJoin('roadTallies', (join) =>
      join
        .onRef('roadTallies.orgId', '=', 'roads.orgId')
        .onRef('roadTallies.roadId', '=', 'roads.id'),
    )
    .selectAll('roads')
    .select(['open1', 'open2', 'open3', 'open4', 'open5'])
    .where('roads.id', 'in', ids)
    .execute();
  return ownRowsInOrder(rows, orgId, ids).map((row) => ({
    id: row.id,
    orgId,
    name: row.name,
    streetId: row.streetId,
    lastSurveyedAt: toTimestamp(row.lastSurveyedAt),
    roadClass: row.roadClass,
    lengthM: row.lengthM,
    geometry: JSON.parse(row.geometry) as RoadGeometry,
    openBySeverity: SEVERITIES.map((severity) => row[`open${severity}`] ?? 0),
  }));
}

export async function loadRoad(services: Services, orgId: string, id: string): Promise<Road> {
  return firstOrNotFound(await loadRoads(services, orgId, [id]));
}
