import { SECOND_MS } from '@road-inspect/domain';
import { useEffect, useState } from 'react';
import { useSession } from './use-session';

/** The server's time, re-rendering at an interval so that ages tick with no event. */
export function useNow(intervalMs: number = 30 * SECOND_MS): number {
  const { now } = useSession();
  const [, setTicks] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTicks((ticks) => ticks + 1), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now();
}
