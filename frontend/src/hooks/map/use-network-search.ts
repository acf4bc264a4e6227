import type { Asset, LatLng, Road } from '@road-inspect/domain';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDebounced } from '../use-debounced';
import { useApi } from '../use-session';

const MOST_RESULTS = 8;

/** Our own roads and assets by name, nearest first. With no text, the nearest named roads. */
export function useNetworkSearch(
  text: string,
  near: LatLng | null,
): UseQueryResult<{ roads: Road[]; assets: Asset[] }> {
  const api = useApi();
  const query = {
    q: useDebounced(text.trim()),
    lat: near?.lat,
    lng: near?.lng,
    limit: MOST_RESULTS,
  };
  return useQuery({
    queryKey: ['network-search', query],
    queryFn: async ({ signal }) => {
      const [roads, assets] = await Promise.all([
        api.listRoads({ ...query, onePerName: true }, { signal }),
        query.q ? api.listAssets(query, { signal }) : { items: [] },
      ]);
      return { roads: roads.items.filter(({ name }) => name !== ''), assets: assets.items };
    },
    placeholderData: keepPreviousData,
  });
}
