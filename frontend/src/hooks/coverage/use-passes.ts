import type { Page, Pass } from '@road-inspect/domain';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { defineKey } from '@/src/application/cache/query-keys';
import { useApi } from '../use-session';

const FIRST_PASSES = 4;
const LATER_PASSES = 20;

const passesKey = defineKey<InfiniteData<Page<Pass>>, [streetId: string]>('passes', 'recent');

export function usePasses(id: string): UseInfiniteQueryResult<InfiniteData<Page<Pass>>> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: passesKey(id),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.listPasses({ id, cursor, limit: cursor ? LATER_PASSES : FIRST_PASSES }, { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor ?? undefined,
  });
}
