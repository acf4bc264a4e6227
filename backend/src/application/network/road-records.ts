import { problem, SEVERITIES, type Road, type RoadGeometry } from '@road-inspect/domain';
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
  const ownRows = new Map(rows.filter((row) => row.orgId === orgId).map((row) => [row.id, row]));
  return ids.flatMap((id) => {
    const row = ownRows.get(id);
    if (!row) return [];
    return {
      id,
      orgId,
      name: row.name,
      roadClass: row.roadClass,
      lengthM: row.lengthM,
      geometry: JSON.parse(row.geometry) as RoadGeometry,
      openBySeverity: SEVERITIES.map((severity) => row[`open${severity}`] ?? 0),
    };
  });
}

export async function loadRoad(services: Services, orgId: string, id: string): Promise<Road> {
  const [road] = await loadRoads(services, orgId, [id]);
  if (!road) throw problem('not_found');
  return road;
}
