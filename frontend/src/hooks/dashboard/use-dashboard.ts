import { SECOND_MS, type Dashboard, type LiveEvent } from '@road-inspect/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { defineKey } from '@/src/application/cache/query-keys';
import { refetchOnEvents } from '@/src/application/live/refetch-on-events';
import { useSession } from '../use-session';

const dashboardKey = defineKey<Dashboard>('dashboard', 'recent');
const COUNTED_EVENTS: LiveEvent['type'][] = ['defect', 'work_order', 'device'];
/** Vehicles go offline and orders fall overdue by the clock alone, with no event. */
const RECOUNT_MS = 10 * SECOND_MS;

export function useDashboard(): UseQueryResult<Dashboard> {
  const session = useSession();
  useEffect(
    () => refetchOnEvents(session, COUNTED_EVENTS, dashboardKey(), 2 * SECOND_MS),
    [session],
  );
  return useQuery({
    queryKey: dashboardKey(),
    queryFn: ({ signal }) => session.api.getDashboard({}, { signal }),
    subscribed: useIsFocused(),
    staleTime: 0,
    refetchInterval: RECOUNT_MS,
  });
}
