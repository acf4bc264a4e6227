import { SECOND_MS, type LatLng, type NearVehicle, type Page } from '@road-inspect/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { defineKey } from '@/src/application/cache/query-keys';
import { useMay, useSession } from '../use-session';

type Nearest = Page<NearVehicle> & { asOf: number };

const nearestKey = defineKey<Nearest, [LatLng]>('nearest-vehicles');

const REFRESH_MS = 10 * SECOND_MS;

/** Stays empty for a role that may not monitor the fleet. */
export function useNearestVehicles({ lat, lng }: LatLng): UseQueryResult<Nearest> {
  const { api, now } = useSession();
  return useQuery({
    queryKey: nearestKey({ lat, lng }),
    queryFn: async ({ signal }) => ({
      ...(await api.listNearestVehicles({ lat, lng }, { signal })),
      asOf: now(),
    }),
    enabled: useMay('monitor_fleet'),
    subscribed: useIsFocused(),
    refetchInterval: REFRESH_MS,
    staleTime: 0,
    gcTime: REFRESH_MS,
  });
}
