import {
  defectComparator,
  defectMatcher,
  type Defect,
  type DefectPage,
  type DefectQuery,
  type LatLng,
} from '@road-inspect/domain';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useMemo, useRef, useState } from 'react';
import {
  defectCacheOf,
  defectKeys,
  type DefectListData,
} from '@/src/application/defects/defect-cache';
import { rowsOfPages } from '@/src/application/defects/defect-list';
import {
  filterFromParams,
  toDefectQuery,
  type FindingsFilter,
} from '@/src/application/defects/findings-filter';
import { keepSteady, settledRows, type SteadyRows } from '@/src/application/defects/steady-rows';
import { Unreachable } from '@/src/application/unreachable';
import { useKnownDefects } from './use-known-defects';
import { useRoughPosition } from './use-position';
import { useAccount, useOnline, useSession } from './use-session';
import { useUnsentDefects } from './use-unsent-defects';

const REQUERY_STEP_M = 150;

/** The filter in the route's parameters. It is the same object for as long as it says the same. */
export function useFilterParams(): FindingsFilter {
  const text = JSON.stringify(filterFromParams(useLocalSearchParams()));
  return useMemo(() => JSON.parse(text) as FindingsFilter, [text]);
}

export interface Findings {
  query: UseInfiniteQueryResult<DefectListData>;
  rows: readonly Defect[] | undefined;
  waiting: number;
  count: Pick<DefectPage, 'total' | 'totalIsExact'> | undefined;
  /** Answered from what the phone holds, since this filter has never been run and the server is out of reach. */
  isPartial: boolean;
}

/** A list in use keeps the place that it was asked from, so that its pages go on from one another. */
function useAnchoredQuery(filter: FindingsFilter, isHeld: boolean): DefectQuery {
  const position = useRoughPosition(REQUERY_STEP_M);
  const [anchor, setAnchor] = useState<{ filter: FindingsFilter; position: LatLng | null }>({
    filter,
    position,
  });
  const mayMove = !isHeld || anchor.position === null;
  if (anchor.filter !== filter || (mayMove && anchor.position !== position))
    setAnchor({ filter, position });
  const text = JSON.stringify(toDefectQuery(filter, anchor.position));
  return useMemo(() => JSON.parse(text) as DefectQuery, [text]);
}

function useSteadyRows(
  current: Defect[] | undefined,
  list: object,
  asked: DefectQuery,
  isHeld: boolean,
): SteadyRows | undefined {
  const { latestOf } = defectCacheOf(useSession());
  const shown = useRef<{ list: object; steady: SteadyRows }>(undefined);
  return useMemo(() => {
    if (!current) return undefined;
    const before = isHeld && shown.current?.list === list ? shown.current.steady : undefined;
    const steady = before
      ? keepSteady(before, current, defectComparator(asked), latestOf)
      : settledRows(current);
    shown.current = { list, steady };
    return steady;
  }, [current, list, asked, isHeld, latestOf]);
}

/** The findings of a filter, unsent reports first. While `isHeld`, no row changes its place. */
export function useFindings(filter: FindingsFilter, isHeld: boolean): Findings {
  const session = useSession();
  const { timeZone } = useAccount().organization;
  const online = useOnline();
  const isFocused = useIsFocused();
  const unsent = useUnsentDefects();
  const known = useKnownDefects();
  const asked = useAnchoredQuery(filter, isHeld);
  const lastAnswered = useRef<FindingsFilter>(undefined);

  const query = useInfiniteQuery<
    DefectPage,
    Error,
    DefectListData,
    readonly unknown[],
    string | undefined
  >({
    queryKey: defectKeys.list(asked),
    queryFn: ({ pageParam, signal }) =>
      session.api.listDefects({ ...asked, cursor: pageParam }, { signal }),
    initialPageParam: undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    // Moving along the road asks the same question again, and the last answer stays up meanwhile.
    placeholderData: (previous) => (lastAnswered.current === filter ? previous : undefined),
    // Events keep each untouched row's identity; sharing by position would copy every row that shifts.
    structuralSharing: false,
    subscribed: isFocused,
  });
  const pages = query.data?.pages;
  if (pages) lastAnswered.current = filter;
  const isPartial = !pages && (!online || query.error instanceof Unreachable);

  const { current, count } = useMemo(() => {
    const matches = defectMatcher(asked, timeZone);
    const stored = isPartial
      ? [...known().values()].filter(matches).sort(defectComparator(asked))
      : pages && rowsOfPages(pages);
    if (!stored) return {};
    const own = unsent.filter(
      (report) => matches(report) && !stored.some(({ id }) => id === report.id),
    );
    const { total, totalIsExact } = pages?.[0] ?? { total: stored.length, totalIsExact: true };
    return {
      current: [...own, ...stored],
      count: { total: total + (totalIsExact ? own.length : 0), totalIsExact },
    };
  }, [known, timeZone, asked, pages, isPartial, unsent]);

  // Another question, or the server's answer in place of a stand-in, is another list.
  const { isPlaceholderData } = query;
  const list = useMemo(
    () => ({ asked, isPartial, isPlaceholderData }),
    [asked, isPartial, isPlaceholderData],
  );
  const steady = useSteadyRows(current, list, asked, isHeld);
  return { query, rows: steady?.rows, waiting: steady?.waiting ?? 0, count, isPartial };
}
