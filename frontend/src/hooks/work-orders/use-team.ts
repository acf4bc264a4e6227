import type { TeamMember } from '@road-inspect/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { teamKey } from '@/src/application/work-orders/order-records';
import { useApi } from '../use-session';

export function useTeam(teamId: string): UseQueryResult<TeamMember[]> {
  const api = useApi();
  return useQuery({
    queryKey: teamKey(teamId),
    queryFn: async ({ signal }) => (await api.listTeam({ teamId }, { signal })).items,
  });
}
