import { boundsAround, boundsOf, toPosition, type LatLng } from '@road-inspect/domain';
import type { MapHandle } from '../map/MapCanvas';

/** Keeps a vehicle that never left its yard from filling the map with one doorway. */
const MIN_RADIUS_M = 250;

/** `headroom` is the share of the places' height to leave above and below, for what floats over the map. */
export function fitPlaces(map: MapHandle | null, places: readonly LatLng[], headroom = 0): void {
  const [first] = places;
  if (!first) return;
  const least = boundsAround(first, MIN_RADIUS_M);
  const [west, south, east, north] = boundsOf({
    type: 'LineString',
    coordinates: [[least[0], least[1]], [least[2], least[3]], ...places.map(toPosition)],
  });
  const room = (north - south) * headroom;
  map?.fit([west, south - room, east, north + room]);
}
