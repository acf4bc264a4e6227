import { SECOND_MS, type Dashboard, type LiveEvent } from '@road-inspect/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { refetchOnEvents } from '@/src/application/live/refetch-on-events';
import { useSession } from './use-session';

const DASHBOARD_KEY = ['dashboard'];
const COUNTED_EVENTS: LiveEvent['type'][] = ['defect', 'work_order', 'device'];
/** Vehicles go offline and orders fall overdue by the clock alone, with no event. */
const RECOUNT_MS = 10 * SECOND_MS;

export function useDashboard(): UseQueryResult<Dashboard> {
  const session = useSession();
  useEffect(
    () => refetchOnEvents(session, COUNTED_EVENTS, DASHBOARD_KEY, 2 * SECOND_MS),
    [session],
  );
  return useQuery({
    queryKey: DASHBOARD_KEY,
    queryFn: ({ signal }) => session.api.getDashboard({}, { signal }),
    subscribed: useIsFocused(),
    staleTime: 0,
    refetchInterval: RECOUNT_MS,
  });
}
