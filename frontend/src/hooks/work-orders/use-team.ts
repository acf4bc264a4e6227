import type { TeamMember } from '@road-inspect/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { ORDER_KEYS } from '@/src/application/work-orders/order-cache';
import { useApi } from '../use-session';

export function useTeam(teamId: string): UseQueryResult<TeamMember[]> {
  const api = useApi();
  return useQuery({
    queryKey: [...ORDER_KEYS.team, teamId],
    queryFn: async ({ signal }) => (await api.listTeam({ teamId }, { signal })).items,
  });
}
