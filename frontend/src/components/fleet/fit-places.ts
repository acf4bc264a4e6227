import { boundsAround, boundsOf, toPosition, type LatLng } from '@road-inspect/domain';
import type { MapHandle } from '../map/MapCanvas';

/** Keeps a vehicle that never left its yard from filling the map with one doorway. */
const LEAST_RADIUS_M = 250;

export function fitPlaces(map: MapHandle | null, places: readonly LatLng[]): void {
  const [first] = places;
  if (!first) return;
  const [west, south, east, north] = boundsAround(first, LEAST_RADIUS_M);
  map?.fit(
    boundsOf({
      type: 'LineString',
      coordinates: [[west, south], [east, north], ...places.map(toPosition)],
    }),
  );
}
