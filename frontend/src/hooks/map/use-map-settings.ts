import { useStore } from 'zustand';
import { mapSettingsOf, type MapSettings } from '@/src/application/map/map-settings';
import { useSession } from '../use-session';

export function useMapSetting<Name extends keyof MapSettings>(name: Name): MapSettings[Name] {
  return useStore(mapSettingsOf(useSession()), (settings) => settings[name]);
}

export function useChangeMapSettings(): (change: Partial<MapSettings>) => void {
  return mapSettingsOf(useSession()).setState;
}
