import type { Team } from '@road-inspect/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { teamsKey } from '@/src/application/work-orders/order-records';
import { useApi } from '../use-session';

export function useTeams(): UseQueryResult<Team[]> {
  const api = useApi();
  return useQuery({
    queryKey: teamsKey(),
    queryFn: async ({ signal }) => (await api.listTeams(undefined, { signal })).items,
  });
}
