import { HOUR_MS, type Scan } from '@road-inspect/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { defineKey } from '@/src/application/cache/query-keys';
import { useApi } from '../use-session';

const scanKey = defineKey<Scan, [id: string]>('scan', 'recent');

export function useScan(id: string): UseQueryResult<Scan> {
  const api = useApi();
  return useQuery({
    queryKey: scanKey(id),
    queryFn: ({ signal }) => api.getScan({ id }, { signal }),
    // A scan never changes; only the signature of its mesh's URL runs out.
    staleTime: HOUR_MS,
  });
}
