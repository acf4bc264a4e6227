import type { LiveEvent } from '@road-inspect/domain';
import type { QueryKey } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import type { Session } from '../session/session';
import { stopAll } from '../stop-all';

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
  return stopAll(refetch.cancel, ...types.map((type) => live.on(type, refetch)));
}
