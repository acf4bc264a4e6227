import type { Page, Street, StreetRanking } from '@road-inspect/domain';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { BY_CURSOR, defineKey, type Pages } from '@/src/application/cache/query-keys';
import { useApi } from '../use-session';

const STREETS_A_PAGE = 30;

const rankedKey = defineKey<Pages<Page<Street>>, [StreetRanking, q: string]>(
  'ranked-streets',
  (_by, q) => (q ? null : 'recent'),
);

export function useRankedStreets(
  by: StreetRanking,
  q: string,
): UseInfiniteQueryResult<InfiniteData<Page<Street>>> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: rankedKey(by, q),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.rankStreets({ by, q: q || undefined, cursor, limit: STREETS_A_PAGE }, { signal }),
    placeholderData: keepPreviousData,
    staleTime: 0,
    subscribed: useIsFocused(),
    ...BY_CURSOR,
  });
}
