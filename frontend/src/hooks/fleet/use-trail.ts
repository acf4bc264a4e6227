import {
  MINUTE_MS,
  TRAIL_GAP_MS,
  type Trail,
  type Vehicle,
  type VehiclePosition,
} from '@road-inspect/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { FeatureCollection } from 'geojson';
import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { defineKey } from '@/src/application/cache/query-keys';
import { lineThrough } from '@/src/application/fleet/journey';
import { collectionOf, NO_FEATURES } from '@/src/application/map/map-source';
import { useApi } from '../use-session';
import type { Watched } from './use-live-list';

const trailKey = defineKey<Trail, [vehicleId: string | null]>('trail');

/** Nothing is fetched for a null id. */
export function useTrail(vehicleId: string | null): UseQueryResult<Trail> {
  const api = useApi();
  return useQuery({
    queryKey: trailKey(vehicleId),
    queryFn: ({ signal }) => api.getTrail({ id: vehicleId ?? '' }, { signal }),
    enabled: vehicleId !== null,
    subscribed: useIsFocused(),
    refetchInterval: MINUTE_MS,
    staleTime: 0,
    gcTime: 5 * MINUTE_MS,
    structuralSharing: false,
  });
}

/** The way driven since the trail was fetched, so that the trail always reaches the live pin. */
export function useTrailTail(
  { store }: Watched<Vehicle>,
  vehicleId: string | null,
  trail: Trail | undefined,
): StoreApi<FeatureCollection> {
  const [tail] = useState(() => createStore(() => NO_FEATURES));
  useEffect(() => {
    const positions: VehiclePosition[] = trail?.items.slice(-1) ?? [];
    const extend = (): void => {
      const [end, latest] = [
        positions.at(-1),
        store.getState().byId?.get(vehicleId ?? '')?.lastPing,
      ];
      const waitMs = end && latest ? Date.parse(latest.recordedAt) - Date.parse(end.recordedAt) : 0;
      if (!latest || waitMs <= 0 || waitMs > TRAIL_GAP_MS) return;
      positions.push(latest);
      tail.setState(collectionOf([lineThrough(positions, 'drive')]), true);
    };
    tail.setState(NO_FEATURES, true);
    extend();
    return store.subscribe(extend);
  }, [store, tail, vehicleId, trail]);
  return tail;
}
