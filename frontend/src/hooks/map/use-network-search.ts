import type { LatLng } from '@road-inspect/domain';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { searchNetwork, type NetworkMatches } from '@/src/application/map/network-search';
import { useDebounced } from '../use-debounced';
import { useOnline, useSession } from '../use-session';
import { useAssetTypeName } from './use-asset-type-name';

export function useNetworkSearch(
  text: string,
  centre: LatLng | null,
): UseQueryResult<NetworkMatches> {
  const session = useSession();
  const typeName = useAssetTypeName();
  const q = useDebounced(text.trim());
  const near = centre && { lat: centre.lat, lng: centre.lng };
  return useQuery({
    queryKey: ['network-search', q, near, useOnline()],
    queryFn: () => searchNetwork(session, q, near, typeName),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
