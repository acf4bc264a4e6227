import { tilesInView, type Camera } from '@road-inspect/domain';
import { useQuery } from '@tanstack/react-query';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { mapSettingsOf } from '@/src/application/map/map-settings';
import { useSession } from '../use-session';
import { useMapTiles } from './use-tile-feed';

export interface StartCamera {
  camera: Camera | null;
  state: 'loading' | 'ready' | 'empty' | 'failed';
  retry(): void;
}

/** Where the user left the map, or else the whole network. It does not render again as the map moves. */
export function useStartCamera(isWanted = true): StartCamera {
  const settings = mapSettingsOf(useSession());
  const tiles = useMapTiles();
  // The window stands in for the map's own size, so that the request need not wait for layout.
  const size = useWindowDimensions();
  const isRestored = useStore(settings, (state) => state.isRestored);
  const isRemembered = useStore(settings, (state) => state.camera !== null);
  const fit = useQuery({
    queryKey: ['map-start'],
    async queryFn() {
      const fitted = await tiles.fitNetwork(size, settings.getState().filter);
      // Its defects came with it. Asking for the roads now, before any render, lets both show together.
      if (fitted) for (const tile of tilesInView('roads', fitted, size)) tiles.roads.want(tile);
      return fitted;
    },
    enabled: isWanted && isRestored && !isRemembered,
    // Once there is a camera, the tiles keep themselves current. Only an empty network is asked for again.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
  });
  const camera = settings.getState().camera ?? fit.data ?? null;
  const waiting = fit.isError ? 'failed' : 'loading';
  return {
    camera,
    state: camera ? 'ready' : fit.isSuccess ? 'empty' : waiting,
    retry: () => void fit.refetch(),
  };
}
