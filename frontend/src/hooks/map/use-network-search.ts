import type { LatLng } from '@road-inspect/domain';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { defineKey } from '@/src/application/cache/query-keys';
import { searchNetwork, type NetworkMatches } from '@/src/application/map/network-search';
import { useDebounced } from '../use-debounced';
import { useOnline, useSession } from '../use-session';

const searchKey = defineKey<NetworkMatches, [string, LatLng | null, online: boolean]>(
  'network-search',
);

export function useNetworkSearch(
  text: string,
  centre: LatLng | null,
): UseQueryResult<NetworkMatches> {
  const session = useSession();
  const q = useDebounced(text.trim());
  const near = centre && { lat: centre.lat, lng: centre.lng };
  return useQuery({
    queryKey: searchKey(q, near, useOnline()),
    queryFn: () => searchNetwork(session, q, near),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
