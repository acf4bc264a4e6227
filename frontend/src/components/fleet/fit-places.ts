import {
  boundsAround,
  boundsOf,
  cameraFitting,
  toPosition,
  type LatLng,
} from '@road-inspect/domain';
import { movedOnScreen } from '@/src/application/map/hit-test';
import type { MapHandle } from '../map/MapCanvas';

/** Keeps a vehicle that never left its yard from filling the map with one doorway. */
const MIN_RADIUS_M = 250;
/** Room for a pin and its name. */
const PIN_ROOM = 32;

/** How many points of the map lie under what floats over it. */
export interface Covered {
  top: number;
  bottom: number;
}

export function fitPlaces(
  map: MapHandle | null,
  places: readonly LatLng[],
  covered?: Covered,
): void {
  const [first] = places;
  if (!first || !map) return;
  const least = boundsAround(first, MIN_RADIUS_M);
  const bounds = boundsOf({
    type: 'LineString',
    coordinates: [[least[0], least[1]], [least[2], least[3]], ...places.map(toPosition)],
  });
  const size = map.view()?.size;
  if (!covered || !size) return map.fit(bounds);
  const { zoom, ...centre } = cameraFitting(bounds, {
    width: size.width - 2 * PIN_ROOM,
    height: Math.max(PIN_ROOM, size.height - covered.top - covered.bottom - 2 * PIN_ROOM),
  });
  map.moveTo({
    ...movedOnScreen(centre, { x: 0, y: (covered.bottom - covered.top) / 2 }, zoom),
    zoom,
  });
}
