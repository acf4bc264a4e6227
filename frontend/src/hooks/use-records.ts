import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Pages } from '@/src/application/cache/query-keys';
import type { RecordsOf } from '@/src/application/live/live-records';
import { rowsOfPages, type CountedPage } from '@/src/application/live/patch-list';
import { newerOf, type Versioned } from '@/src/application/live/versions';
import { isNoAnswer } from '@/src/application/unreachable';
import { useNoAnswer } from './use-no-answer';
import { useOnline, useSession } from './use-session';
import { useStable } from './use-stable';

export interface RecordView<Item, Detail = Item> {
  /** The newest copy on the phone, which shows at once. */
  record: Item | undefined;
  query: UseQueryResult<Detail>;
}

/** Nothing is fetched for a null id. */
export function useRecord<Item extends Versioned, Filter, Detail extends Item>(
  recordsOf: RecordsOf<Item, Filter, Detail>,
  id: string | null,
): RecordView<Item, Detail> {
  const session = useSession();
  const records = recordsOf(session);
  const { detail } = records.kind;
  if (!detail) throw new Error('This kind of record has no detail');
  const query = useQuery<Detail>({
    queryKey: detail.key(id ?? ''),
    queryFn: id === null ? skipToken : ({ signal }) => detail.get(session.api, id, { signal }),
  });
  const saved = useStore(records.saved);
  const known = useMemo(
    () => (id === null ? undefined : records.known(saved).get(id)),
    [records, saved, id],
  );
  const changed = useSyncExternalStore(records.onChange, () => records.latestOf(id ?? ''));
  const copies = [known, changed, query.data].filter((copy) => copy !== undefined);
  return { record: copies.reduce<Item | undefined>(newerOf, undefined), query };
}

export interface RecordList<Item> {
  query: UseInfiniteQueryResult<Pages<CountedPage<Item>>>;
  /** Undefined until there is something to show. */
  items: Item[] | undefined;
  count: { total: number; totalIsExact: boolean } | undefined;
  /** The server gives no answer and the phone lacks part of its list, so these are the phone's own copies. */
  isPartial: boolean;
}

interface ListViewOptions<Item> {
  /** Work in the outbox. What matches comes first. */
  unsent?: readonly Item[];
  /** Shows the last filter's rows while this one loads. */
  keepsPrevious?: boolean;
  /** False asks nothing of the server. */
  isWanted?: boolean;
}

export function useRecordList<Item extends Versioned, Filter, Detail extends Item>(
  recordsOf: RecordsOf<Item, Filter, Detail>,
  wanted: Filter,
  { unsent, keepsPrevious, isWanted = true }: ListViewOptions<Item> = {},
): RecordList<Item> {
  const records = recordsOf(useSession());
  const filter = useStable(wanted);
  const saved = useStore(records.saved);
  const query = useInfiniteQuery({
    ...records.listOptions(filter),
    placeholderData: keepsPrevious ? keepPreviousData : undefined,
    subscribed: useIsFocused(),
    enabled: isWanted,
  });
  const pages = query.data?.pages;
  const isOnline = useOnline();
  const hasNoAnswer = useNoAnswer(query);
  // Rows that the server gave are not called in doubt while it is only slow.
  const isPartial = pages
    ? query.hasNextPage && (!isOnline || isNoAnswer(query.error))
    : hasNoAnswer;

  const list = useMemo(() => {
    const stored = hasNoAnswer ? records.select(filter, pages, saved) : pages && rowsOfPages(pages);
    const { matches } = records.rulesOf(filter);
    const own =
      unsent?.filter((item) => matches(item) && !stored?.some(({ id }) => id === item.id)) ?? [];
    // With nothing on the phone, an empty list would hide that the server is slow or has failed.
    const isUnknown = !pages && isOnline && stored?.length === 0 && own.length === 0;
    if (!stored || isUnknown) return { items: undefined, count: undefined };
    const { total = stored.length, totalIsExact = true } =
      (isPartial ? undefined : pages?.[0]) ?? {};
    return {
      items: [...own, ...stored],
      count: {
        total: Math.max(total, stored.length) + (totalIsExact ? own.length : 0),
        totalIsExact,
      },
    };
  }, [records, filter, pages, hasNoAnswer, isPartial, isOnline, saved, unsent]);
  return { ...list, query, isPartial };
}
