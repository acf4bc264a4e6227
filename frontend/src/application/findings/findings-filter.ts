import { defectQuerySchema, type DefectQuery, type LatLng } from '@road-inspect/domain';
import type { z } from 'zod';

/** What the user chose. The position that `radiusM` and a sort by distance need is added when it is known. */
export const findingsFilterSchema = defectQuerySchema.omit({ lat: true, lng: true }).extend({
  bounds: defectQuerySchema.shape.bounds.refine(
    ([west = 0, south = 0, east = 0, north = 0] = []) => west <= east && south <= north,
  ),
});
export type FindingsFilter = z.infer<typeof findingsFilterSchema>;

export function needsPosition({ sort, radiusM }: FindingsFilter): boolean {
  return sort === 'distance' || radiusM !== undefined;
}

/** With no position, what depends on one is left out. */
export function toDefectQuery(filter: FindingsFilter, position: LatLng | null): DefectQuery {
  const query = { ...filter, sort: filter.sort ?? 'last_seen' };
  if (!needsPosition(filter)) return query;
  if (position) return { ...query, lat: position.lat, lng: position.lng };
  return {
    ...query,
    radiusM: undefined,
    sort: query.sort === 'distance' ? 'last_seen' : query.sort,
  };
}
