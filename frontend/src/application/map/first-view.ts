import { tilesInView, type Camera, type ViewSize } from '@road-inspect/domain';
import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import { defineKey } from '../cache/query-keys';
import type { Session } from '../session/session';
import { mapSettingsOf } from './map-settings';
import { mapTilesOf } from './session-tiles';
import type { TileCache } from './tile-cache';

const mapStartKey = defineKey<Camera | null>('map-start');

function wantView<Content>(cache: TileCache<Content>, camera: Camera, size: ViewSize): void {
  for (const tile of tilesInView(cache.set.kind, camera, size)) cache.want(tile);
}

function wantRoads(session: Session, camera: Camera, size: ViewSize): void {
  const { view } = mapSettingsOf(session).getState();
  wantView(mapTilesOf(session)[view === 'defects' ? 'roads' : view], camera, size);
}

/** The camera that fits the network, or null when there is none. Its defects come with it. */
export function networkFitQuery(session: Session, size: ViewSize): UseQueryOptions<Camera | null> {
  return queryOptions<Camera | null>({
    queryKey: mapStartKey(),
    async queryFn() {
      const { filter } = mapSettingsOf(session).getState();
      const camera = await mapTilesOf(session).fitNetwork(size, filter);
      if (camera) wantRoads(session, camera, size);
      return camera;
    },
    // Once there is a camera, the tiles keep themselves current. Only an empty network is asked for again.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
  });
}

/** Asks for what the map will open on, so that it arrives while the first screen is built. It waits for no reply. */
export async function prepareFirstView(session: Session, size: ViewSize): Promise<void> {
  await mapSettingsOf(session).restore();
  const { camera, filter } = mapSettingsOf(session).getState();
  if (!camera) return void session.queryClient.prefetchQuery(networkFitQuery(session, size));
  wantView(mapTilesOf(session).defects(filter), camera, size);
  wantRoads(session, camera, size);
}
