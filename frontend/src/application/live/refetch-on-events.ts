import type { LiveEvent } from '@road-inspect/domain';
import type { QueryKey } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import type { Session } from '../session/session';

/** For counts that only the server can work out: fetches them again on events, at most once an interval. */
export function refetchOnEvents(
  { live, queryClient }: Session,
  types: LiveEvent['type'][],
  queryKey: QueryKey,
  intervalMs: number,
): () => void {
  const refetch = debounce(() => void queryClient.invalidateQueries({ queryKey }), intervalMs, {
    leading: true,
    maxWait: intervalMs,
  });
  const stops = types.map((type) => live.on(type, refetch));
  return () => {
    refetch.cancel();
    for (const stop of stops) stop();
  };
}
