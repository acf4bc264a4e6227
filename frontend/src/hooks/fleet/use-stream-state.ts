import { SECOND_MS } from '@road-inspect/domain';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useOnline, useSession } from '../use-session';

const STALL_MS = 10 * SECOND_MS;
const RESTART_AFTER_MS = 5 * SECOND_MS;

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** False behind another screen, and while the app is in the background. */
export function useIsVisible(): boolean {
  const isInBackground = useSyncExternalStore(
    onAppStateChange,
    () => AppState.currentState === 'background',
  );
  return useIsFocused() && !isInBackground;
}

/** Calls `onStall` once the time that the player reports has stood still for ten seconds. */
export function useStallWatch(onStall: () => void): {
  hasPlayed: boolean;
  onTime(seconds: number): void;
} {
  const [second, setSecond] = useState<number | null>(null);
  useEffect(() => {
    const timer = setTimeout(onStall, STALL_MS);
    return () => clearTimeout(timer);
  }, [second, onStall]);
  return {
    hasPlayed: second !== null,
    onTime: useCallback((seconds: number) => setSecond(Math.floor(seconds)), []),
  };
}

/** A stream that fails starts again by itself: after a pause, or once the phone is back online. */
export function useStreamRestarts(): { hasFailed: boolean; fail(): void; restart(): void } {
  const { connection } = useSession();
  const isOnline = useOnline();
  const [hasFailed, setFailed] = useState(false);
  useEffect(() => {
    if (!hasFailed || !isOnline) return;
    const timer = setTimeout(() => setFailed(false), RESTART_AFTER_MS);
    return () => clearTimeout(timer);
  }, [hasFailed, isOnline]);
  const fail = useCallback(() => {
    setFailed(true);
    // The fault may be the phone's own link.
    void connection.check();
  }, [connection]);
  return { hasFailed, fail, restart: () => setFailed(false) };
}
