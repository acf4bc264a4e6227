import type { RefObject } from 'react';
import type { MapHandle } from '../MapCanvas';
import type { MapModeParts } from './map-mode';

export interface FleetModeOptions {
  isActive: boolean;
  map: RefObject<MapHandle | null>;
  /** From the link that opened the map. */
  vehicleId: string | undefined;
}

const nothing = (): void => undefined;
const EMPTY: MapModeParts = {
  sources: [],
  header: null,
  panel: null,
  legend: null,
  onPress: nothing,
  onClosePanel: nothing,
  onSearch: nothing,
};

export function useFleetMode(_options: FleetModeOptions): MapModeParts {
  return EMPTY;
}
