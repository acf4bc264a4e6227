import { HOUR_MS, type Scan } from '@road-inspect/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { defineKey } from '@/src/application/cache/query-keys';
import { mySitesKey } from '@/src/application/work-orders/my-sites';
import { useSession } from '../use-session';

const scanKey = defineKey<Scan, [id: string]>('scan', 'recent');

export function useScan(id: string): UseQueryResult<Scan> {
  const { api, queryClient } = useSession();
  return useQuery({
    queryKey: scanKey(id),
    queryFn: ({ signal }) => api.getScan({ id }, { signal }),
    // Dated long ago, so that it is fetched again where it can be.
    initialData: () =>
      queryClient.getQueryData(mySitesKey())?.find(({ scan }) => scan?.id === id)?.scan ??
      undefined,
    initialDataUpdatedAt: 0,
    // A scan never changes; only the signature of its mesh's URL runs out.
    staleTime: HOUR_MS,
  });
}
