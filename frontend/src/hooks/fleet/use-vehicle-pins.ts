import type { Vehicle } from '@road-inspect/domain';
import type { FeatureCollection } from 'geojson';
import { useEffect, useState } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import { VehiclePins, type PinChoice } from '@/src/application/fleet/vehicle-pins';
import type { Watched } from './use-live-list';

/** Pins that follow the fleet straight into the map, with no screen rendered on the way. */
export function useVehiclePins(
  { store }: Watched<Vehicle>,
  { shown, selectedId }: PinChoice,
): StoreApi<FeatureCollection> {
  const [pins] = useState(() => new VehiclePins());
  useEffect(() => {
    const draw = (): void => pins.draw(store.getState(), { shown, selectedId });
    draw();
    return store.subscribe(draw);
  }, [pins, store, shown, selectedId]);
  return pins.features;
}
