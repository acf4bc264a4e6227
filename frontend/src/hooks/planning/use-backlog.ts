import { LIMITS, type BacklogDefect, type OutputOf, type Page } from '@road-inspect/domain';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { BY_CURSOR } from '@/src/application/cache/query-keys';
import {
  backlogDefectsKey,
  backlogStreetsKey,
  failedAssetsKey,
  jobBacklogKey,
} from '@/src/application/planning/backlog-keys';
import { useApi } from '../use-session';

const STREETS_A_PAGE = 30;
const DEFECTS_A_PAGE = 20;

export function useBacklogStreets(
  search: string,
): UseInfiniteQueryResult<InfiniteData<OutputOf<'listBacklogStreets'>>> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: backlogStreetsKey(search),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.listBacklogStreets({ q: search || undefined, cursor, limit: STREETS_A_PAGE }, { signal }),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
    ...BY_CURSOR,
  });
}

export function useBacklogDefects(
  streetId: string | null,
): UseInfiniteQueryResult<InfiniteData<Page<BacklogDefect>>> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: backlogDefectsKey(streetId),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.listBacklogDefects(
        { streetId: streetId ?? undefined, cursor, limit: DEFECTS_A_PAGE },
        { signal },
      ),
    ...BY_CURSOR,
  });
}

export function useFailedAssets(): UseInfiniteQueryResult<
  InfiniteData<OutputOf<'listFailedAssets'>>
> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: failedAssetsKey(),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.listFailedAssets({ cursor, limit: DEFECTS_A_PAGE }, { signal }),
    subscribed: useIsFocused(),
    staleTime: 0,
    ...BY_CURSOR,
  });
}

/** As much of a street's backlog as one job holds, read afresh each time. */
export function useJobBacklog(streetId: string): UseQueryResult<Page<BacklogDefect>> {
  const api = useApi();
  return useQuery({
    queryKey: jobBacklogKey(streetId),
    queryFn: ({ signal }) =>
      api.listBacklogDefects({ streetId, limit: LIMITS.jobOrders }, { signal }),
    gcTime: 0,
  });
}
