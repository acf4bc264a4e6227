import { SECOND_MS, type LatLng, type Road } from '@road-inspect/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { defineKey } from '@/src/application/cache/query-keys';
import { refetchOnEvents } from '@/src/application/live/refetch-on-events';
import { useSession } from '../use-session';

const roadKey = defineKey<Road | null, [idOrPoint?: string | LatLng]>('road');

/** By its id, or else the road nearest to the point. Its counts follow live events. */
export function useRoad(
  target: { id: string | null; point: LatLng } | null,
): UseQueryResult<Road | null> {
  const session = useSession();
  const { api } = session;
  useEffect(() => refetchOnEvents(session, ['defect'], roadKey.all, 3 * SECOND_MS), [session]);
  return useQuery({
    queryKey: roadKey(target?.id ?? target?.point),
    queryFn: async ({ signal }) => {
      if (target?.id) return api.getRoad({ id: target.id }, { signal });
      const { items } = await api.listRoads({ ...target?.point, limit: 1 }, { signal });
      return items[0] ?? null;
    },
    enabled: target !== null,
  });
}
