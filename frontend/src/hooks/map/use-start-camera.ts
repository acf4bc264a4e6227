import type { Camera } from '@road-inspect/domain';
import { useQuery } from '@tanstack/react-query';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { networkFitQuery } from '@/src/application/map/first-view';
import { mapSettingsOf } from '@/src/application/map/map-settings';
import { useSession } from '../use-session';

export interface StartCamera {
  camera: Camera | null;
  state: 'loading' | 'ready' | 'empty' | 'failed';
  retry(): void;
}

/** Where the user left the map, or else the whole network. It does not render again as the map moves. */
export function useStartCamera(isWanted = true): StartCamera {
  const session = useSession();
  const settings = mapSettingsOf(session);
  // The window stands in for the map's own size, so that the request need not wait for layout.
  const size = useWindowDimensions();
  const isRemembered = useStore(settings, (state) => state.camera !== null);
  const fit = useQuery({ ...networkFitQuery(session, size), enabled: isWanted && !isRemembered });
  const camera = settings.getState().camera ?? fit.data ?? null;
  const waiting = fit.isError ? 'failed' : 'loading';
  return {
    camera,
    state: camera ? 'ready' : fit.isSuccess ? 'empty' : waiting,
    retry: () => void fit.refetch(),
  };
}
