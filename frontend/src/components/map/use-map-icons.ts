import { MAP_ICONS, type MapIconImage } from './map-icons';

export function useMapIcons(): Record<string, MapIconImage> {
  return MAP_ICONS;
}
