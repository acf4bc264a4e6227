import { MINUTE_MS, type Today } from '@road-inspect/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { todayKey } from '@/src/application/today/today';
import { useRoughPosition } from '../use-position';
import { useApi } from '../use-session';

const POSITION_STEP_M = 200;

export function useToday(): UseQueryResult<Today> {
  const api = useApi();
  const position = useRoughPosition(POSITION_STEP_M);
  // The position stays out of the key, so that the last briefing still shows offline somewhere else.
  const query = useQuery({
    queryKey: todayKey(),
    queryFn: ({ signal }) => api.getToday(position ?? {}, { signal }),
    subscribed: useIsFocused(),
    refetchInterval: MINUTE_MS,
  });
  const { refetch } = query;
  const askedFrom = useRef(position);
  useEffect(() => {
    if (askedFrom.current === position) return;
    askedFrom.current = position;
    // A first fetch that is under way is joined, not restarted, and it did not know the position.
    void refetch({ cancelRefetch: false }).then(() => refetch());
  }, [position, refetch]);
  return query;
}
