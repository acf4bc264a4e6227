import type { BacklogDefect, OutputOf, Page } from '@road-inspect/domain';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { ORDER_KEYS } from '@/src/application/work-orders/order-cache';
import { useApi } from '../use-session';

const ROADS_A_PAGE = 30;
const DEFECTS_A_PAGE = 20;

const BY_CURSOR = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: ({ nextCursor }: Page<unknown>) => nextCursor ?? undefined,
};

export function useBacklogRoads(
  search: string,
): UseInfiniteQueryResult<InfiniteData<OutputOf<'listBacklogRoads'>>> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...ORDER_KEYS.backlog, 'roads', search],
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
    queryKey: [...ORDER_KEYS.backlog, 'defects', roadId],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.listBacklogDefects(
        { roadId: roadId ?? undefined, cursor, limit: DEFECTS_A_PAGE },
        { signal },
      ),
    ...BY_CURSOR,
  });
}
