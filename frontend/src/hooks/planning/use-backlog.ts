import type { BacklogDefect, OutputOf, Page } from '@road-inspect/domain';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { BY_CURSOR } from '@/src/application/cache/query-keys';
import { backlogDefectsKey, backlogRoadsKey } from '@/src/application/planning/backlog-keys';
import { useApi } from '../use-session';

const ROADS_A_PAGE = 30;
const DEFECTS_A_PAGE = 20;

export function useBacklogRoads(
  search: string,
): UseInfiniteQueryResult<InfiniteData<OutputOf<'listBacklogRoads'>>> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: backlogRoadsKey(search),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.listBacklogRoads({ q: search || undefined, cursor, limit: ROADS_A_PAGE }, { signal }),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
    ...BY_CURSOR,
  });
}

export function useBacklogDefects(
  roadId: string | null,
): UseInfiniteQueryResult<InfiniteData<Page<BacklogDefect>>> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: backlogDefectsKey(roadId),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.listBacklogDefects(
        { roadId: roadId ?? undefined, cursor, limit: DEFECTS_A_PAGE },
        { signal },
      ),
    ...BY_CURSOR,
  });
}
