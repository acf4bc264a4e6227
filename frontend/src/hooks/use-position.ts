import { distanceM, type LatLng } from '@road-inspect/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useStore } from 'zustand';
import type { PositionState } from '@/src/application/position-tracker';
import { useAppCore } from '@/src/context/app-core';

function useTracking(ask: boolean): void {
  const { position } = useAppCore();
  useFocusEffect(useCallback(() => position.hold({ ask }), [position, ask]));
}

/** Follows the GPS while the screen is in front. With `ask`, it raises the permission prompt once. */
export function usePosition({ ask = false }: { ask?: boolean } = {}): PositionState & {
  askPermission: () => void;
} {
  const { position } = useAppCore();
  useTracking(ask);
  const askPermission = useCallback(() => position.ask(), [position]);
  return { ...useStore(position.store), askPermission };
}

/** Where the user is, changing only once they have moved `stepM`: for query keys and list rows. */
export function useRoughPosition(stepM: number): LatLng | null {
  const { position } = useAppCore();
  const held = useRef<LatLng | null>(null);
  useTracking(false);
  return useStore(position.store, ({ fix }) => {
    if (!fix) held.current = null;
    else if (!held.current || distanceM(held.current, fix) >= stepM)
      held.current = { lat: fix.lat, lng: fix.lng };
    return held.current;
  });
}
