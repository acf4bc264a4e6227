import type { Bounds } from '@road-inspect/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { defineKey } from '@/src/application/cache/query-keys';
import { isTooWide } from '@/src/application/saved-areas/area-extent';
import { openFindingsIn } from '@/src/application/saved-areas/download-area';
import {
  savedAreasOf,
  type SavedAreas,
  type SavedAreasState,
} from '@/src/application/saved-areas/saved-areas';
import { useApi, useSession } from '../use-session';

const countKey = defineKey<number, [Bounds]>('open-finding-count');

export function useSavedAreas(): SavedAreasState & { savedAreas: SavedAreas } {
  const savedAreas = savedAreasOf(useSession());
  return { ...useStore(savedAreas.store), savedAreas };
}

export function useOpenFindingCount(bounds: Bounds): UseQueryResult<number> {
  const api = useApi();
  return useQuery({
    queryKey: countKey(bounds),
    queryFn: async ({ signal }) =>
      (await api.listDefects({ ...openFindingsIn(bounds), limit: 1 }, { signal })).total,
    enabled: !isTooWide(bounds),
  });
}
