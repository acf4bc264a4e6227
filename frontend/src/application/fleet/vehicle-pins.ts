import { vehicleStatusOf, type Vehicle, type VehicleStatus } from '@road-inspect/domain';
import type { Feature, FeatureCollection } from 'geojson';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { collectionOf, NO_FEATURES, pointFeature } from '../map/map-source';
import type { LiveListState } from './live-list';

export interface PinChoice {
  /** Which vehicles are drawn besides the selected one. */
  shown: VehicleStatus | 'all' | 'none';
  selectedId: string | null;
}

/** The fleet as map features. They change only when a pin would look different. */
export class VehiclePins {
  readonly features: StoreApi<FeatureCollection> = createStore(() => NO_FEATURES);
  private readonly drawn = new WeakMap<Vehicle, Feature>();

  draw({ byId, now }: LiveListState<Vehicle>, { shown, selectedId }: PinChoice): void {
    const pins: Feature[] = [];
    for (const vehicle of byId?.values() ?? []) {
      const { id, name, lastPing } = vehicle;
      const isSelected = id === selectedId;
      if (!lastPing || (shown === 'none' && !isSelected)) continue;
      const status = vehicleStatusOf(lastPing, now);
      if (shown !== 'all' && shown !== status && !isSelected) continue;
      let pin = this.drawn.get(vehicle);
      if (pin?.properties?.status !== status || pin.properties.isSelected !== isSelected) {
        pin = pointFeature(lastPing, {
          vehicleId: id,
          name,
          status,
          heading: lastPing.heading,
          isSelected,
        });
        this.drawn.set(vehicle, pin);
      }
      pins.push(pin);
    }
    const before = this.features.getState().features;
    if (pins.length !== before.length || pins.some((pin, index) => pin !== before[index]))
      this.features.setState(collectionOf(pins), true);
  }
}
