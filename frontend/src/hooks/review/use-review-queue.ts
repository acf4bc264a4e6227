import { TODAY_QUERIES, type DefectQuery } from '@road-inspect/domain';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { toDefectQuery, type FindingsFilter } from '@/src/application/findings/findings-filter';
import { ReviewQueue } from '@/src/application/review/review-queue';
import type { ReviewState } from '@/src/application/review/review-state';
import { showToast } from '@/src/context/overlays';
import { haptics } from '@/src/services/haptics';
import { useRefusalText } from '../defects/use-defect-words';
import { useRoughPosition } from '../use-position';
import { useSession } from '../use-session';

export type ReviewOrder = 'nearest' | 'worst';

/** The queue is ordered from where the user stood when it began, so walking does not reshuffle it. */
export function useReviewQueue(
  filter: FindingsFilter,
  order: ReviewOrder,
): { queue: ReviewQueue; state: ReviewState } {
  const { t } = useTranslation();
  const session = useSession();
  const refusalText = useRefusalText();
  const origin = useRoughPosition(Infinity);
  const sort = order === 'nearest' && origin ? 'distance' : 'severity';
  const asked = JSON.stringify(
    toDefectQuery({ ...filter, ...TODAY_QUERIES.pending, sort }, origin),
  );
  const isOpen = useRef(true);
  const [queue] = useState(
    () =>
      new ReviewQueue(session, JSON.parse(asked) as DefectQuery, (error) => {
        haptics.error();
        if (!isOpen.current)
          showToast({
            tone: 'danger',
            message: t('review.notSaved', { reason: refusalText(error) }),
          });
      }),
  );

  useEffect(() => {
    isOpen.current = true;
    const stop = queue.start();
    return () => {
      isOpen.current = false;
      stop();
    };
  }, [queue]);

  const lastAsked = useRef(asked);
  useEffect(() => {
    if (lastAsked.current !== asked) void queue.reload(JSON.parse(asked) as DefectQuery);
    lastAsked.current = asked;
  }, [queue, asked]);

  return { queue, state: useStore(queue.store) };
}
