import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import type { MapView } from '@/src/application/map/map-source';
import type { MapTiles } from '@/src/application/map/map-tiles';
import { mapTilesOf } from '@/src/application/map/session-tiles';
import type { TileCache } from '@/src/application/map/tile-cache';
import { TileFeed, type Drawing } from '@/src/application/map/tile-feed';
import { useSession } from '../use-session';

export type ViewStore = StoreApi<MapView | null>;

export function useMapTiles(): MapTiles {
  return mapTilesOf(useSession());
}

/** Follows the view while the screen is in front. With no cache, it draws nothing. */
export function useTileFeed<Content>(
  drawing: Drawing<Content>,
  cache: TileCache<Content> | null,
  view: ViewStore,
): TileFeed<Content> {
  const feed = useMemo(() => new TileFeed(drawing), [drawing]);
  useFocusEffect(
    useCallback(() => {
      const follow = (current: MapView | null): void => {
        if (current) feed.setView(current);
      };
      feed.show(cache);
      follow(view.getState());
      const stopFollowing = view.subscribe(follow);
      return () => {
        stopFollowing();
        feed.pause();
      };
    }, [feed, cache, view]),
  );
  return feed;
}
