import {
  boundsOf,
  foldForSearch,
  partsOf,
  type TileableRoad,
  type RoadGeometry,
} from '@road-inspect/domain';
import { PlaceIndex, type Place } from './place-index';
import { inExternalIdOrder, cachedUntilRevised, ROWS_PER_READ } from './revisions';

export type IndexedRoad = Place & TileableRoad & { ref: string | null };

export const loadRoadIndex = cachedUntilRevised(['roads'], async (db, orgId) => {
  const roads: IndexedRoad[] = [];
  const pages = inExternalIdOrder((after) =>
    db
      .selectFrom('roads')
      .selectAll()
      .where('orgId', '=', orgId)
      .where('retiredAt', 'is', null)
      .where('externalId', '>', after)
      .orderBy('externalId')
      .limit(ROWS_PER_READ)
      .execute(),
  );
  for await (const rows of pages) {
    for (const { id, name, ref, streetId, roadClass, lengthM, geometry: json } of rows) {
      const geometry = JSON.parse(json) as RoadGeometry;
      roads.push({
        id,
        name,
        ref,
        streetId,
        roadClass,
        lengthM,
        searchText: foldForSearch(name),
        bounds: boundsOf(geometry),
        lines: partsOf(geometry).map((line) => line.flat()),
      });
    }
  }
  return new PlaceIndex(roads);
});
