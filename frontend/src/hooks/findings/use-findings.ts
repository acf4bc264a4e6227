import { defectComparator, type Defect, type DefectQuery, type LatLng } from '@road-inspect/domain';
import { useMemo, useRef, useState } from 'react';
import { defectRecords } from '@/src/application/defects/defect-records';
import { toDefectQuery, type FindingsFilter } from '@/src/application/findings/findings-filter';
import { keepSteady, settledRows, type SteadyRows } from '@/src/application/findings/steady-rows';
import { useUnsentDefects } from '../defects/use-defect';
import { useRoughPosition } from '../use-position';
import { useRecordList, type RecordList } from '../use-records';
import { useSession } from '../use-session';
import { useStable } from '../use-stable';

const REQUERY_STEP_M = 150;

export interface Findings extends Omit<RecordList<Defect>, 'items'> {
  rows: readonly Defect[] | undefined;
  waiting: number;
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
  return useStable(toDefectQuery(filter, anchor.position));
}

function useSteadyRows(
  current: Defect[] | undefined,
  list: object,
  asked: DefectQuery,
  isHeld: boolean,
): SteadyRows | undefined {
  const { latestOf } = defectRecords(useSession());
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
  const asked = useAnchoredQuery(filter, isHeld);
  const lastAnswered = useRef<FindingsFilter>(undefined);
  const { items, ...found } = useRecordList(defectRecords, asked, {
    unsent: useUnsentDefects(),
    // Moving along the road repeats the query from a new position.
    keepsPrevious: lastAnswered.current === filter,
  });
  const { isPartial, query } = found;
  if (query.data) lastAnswered.current = filter;
  // A new query, or the server's answer in place of the phone's, starts a new list.
  const list = useStable({ asked, isPartial, isPlaceholder: query.isPlaceholderData });
  const steady = useSteadyRows(items, list, asked, isHeld);
  return { ...found, rows: steady?.rows, waiting: steady?.waiting ?? 0 };
}
