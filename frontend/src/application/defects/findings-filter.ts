import {
  defectQuerySchema,
  typeUrlValues,
  type DefectQuery,
  type LatLng,
} from '@road-inspect/domain';

/** What the user chose. The position that `radiusM` and a sort by distance need is added when it is known. */
export type FindingsFilter = Omit<DefectQuery, 'lat' | 'lng'>;

const { lat: _lat, lng: _lng, ...FIELDS } = defectQuerySchema.shape;

function isUnset(value: unknown): boolean {
  return value === undefined || value === false || (Array.isArray(value) && value.length === 0);
}

function isOrderedBounds([west = 0, south = 0, east = 0, north = 0]: number[] = []): boolean {
  return west <= east && south <= north;
}

/** Reads a link's parameters, leaving out any that make no sense. */
export function filterFromParams(params: object): FindingsFilter {
  const typed = typeUrlValues(defectQuerySchema, params);
  const entries = Object.entries(FIELDS).map(([name, field]) => [
    name,
    field.safeParse(typed[name]).data,
  ]);
  const filter: FindingsFilter = Object.fromEntries(entries.filter(([, value]) => !isUnset(value)));
  return isOrderedBounds(filter.bounds) ? filter : { ...filter, bounds: undefined };
}

/** Names every filter, so that setting these also takes away those no longer chosen. */
export function filterToParams(filter: FindingsFilter): Record<string, string | undefined> {
  const names = Object.keys(FIELDS) as (keyof FindingsFilter)[];
  return Object.fromEntries(
    names.map((name) => [name, isUnset(filter[name]) ? undefined : String(filter[name])]),
  );
}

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
