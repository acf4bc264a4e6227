import { countByStatus, type Device, type FleetCounts, type Vehicle } from '@road-inspect/domain';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { devicesOf, vehiclesOf } from '@/src/application/fleet/live-fleet';
import type { LiveList, LiveListState } from '@/src/application/fleet/live-list';
import { useSession } from '../use-session';

/** What a screen reads of a live list. */
export type Watched<Item extends { id: string }> = Pick<
  LiveList<Item>,
  'store' | 'refetch' | 'watch'
>;

function useWatched<Item extends { id: string }>(
  list: Watched<Item>,
  isWanted: boolean,
): Watched<Item> {
  const isShown = useIsFocused() && isWanted;
  useEffect(() => (isShown ? list.watch() : undefined), [list, isShown]);
  return list;
}

/** Keeps the vehicles live while the screen is in front. It renders nothing again by itself. */
export function useVehicles(isWanted = true): Watched<Vehicle> {
  return useWatched(vehiclesOf(useSession()), isWanted);
}

export function useDevices(isWanted = true): Watched<Device> {
  return useWatched(devicesOf(useSession()), isWanted);
}

/** Renders again only when what is picked differs, field by field. */
export function usePicked<Item extends { id: string }, Picked>(
  list: Watched<Item>,
  pick: (state: LiveListState<Item>) => Picked,
): Picked {
  return useStore(list.store, useShallow(pick));
}

/** One item and the clock. The item is undefined until the list has loaded, and null when it is not in it. */
export function useLiveItem<Item extends { id: string }>(
  list: Watched<Item>,
  id: string,
): { item: Item | null | undefined; now: number } {
  return usePicked(list, ({ byId, now }) => ({ item: byId && (byId.get(id) ?? null), now }));
}

/** The list in the shape that the loading and error states take. Its age is told by `LivePause`. */
export function useProgress<Item extends { id: string }>(
  list: Watched<Item>,
): { error: unknown; refetch(): Promise<unknown>; dataUpdatedAt: number; isFetching: boolean } {
  return {
    error: usePicked(list, ({ error }) => error),
    refetch: list.refetch,
    dataUpdatedAt: 0,
    isFetching: false,
  };
}

export function useVehicleCounts(vehicles: Watched<Vehicle>): FleetCounts['vehicles'] | undefined {
  return usePicked(vehicles, ({ byId, now }) => byId && countByStatus(byId.values(), now));
}
