import type { LatLng } from '@road-inspect/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { defineKey } from '@/src/application/cache/query-keys';
import { networkLookup, type NetworkMatches } from '@/src/application/map/network-search';
import { useDebounced } from '../use-debounced';
import { useServerOrPhone } from '../use-server-or-phone';
import { useSession } from '../use-session';

const searchKey = defineKey<NetworkMatches, [string, LatLng | null]>('network-search');

export function useNetworkSearch(
  text: string,
  centre: LatLng | null,
): UseQueryResult<NetworkMatches> {
  const session = useSession();
  const q = useDebounced(text.trim());
  const near = centre && { lat: centre.lat, lng: centre.lng };
  return useServerOrPhone(searchKey(q, near), networkLookup(session, q, near));
}
