import { SECOND_MS, type LiveEvent } from '@road-inspect/domain';
import { refetchOnEvents } from './live/refetch-on-events';
import type { Session } from './session/session';

export const TODAY_KEY = ['today'];
const TODAY_EVENTS: LiveEvent['type'][] = ['defect', 'inspection', 'work_order'];
/** The map loads first. */
const FIRST_BRIEFING_AFTER_MS = 5 * SECOND_MS;

/** So that someone who first opens Today out of signal still has a briefing. */
async function fetchFirstBriefing({ api, queryClient }: Session): Promise<void> {
  if (queryClient.getQueryState(TODAY_KEY)) return;
  await queryClient.prefetchQuery({ queryKey: TODAY_KEY, queryFn: () => api.getToday() });
  // It was asked for without a position, so the screen must ask again.
  await queryClient.invalidateQueries({ queryKey: TODAY_KEY });
}

export function keepTodayLive(session: Session): () => void {
  const timer = setTimeout(() => void fetchFirstBriefing(session), FIRST_BRIEFING_AFTER_MS);
  const stop = refetchOnEvents(session, TODAY_EVENTS, TODAY_KEY, 2 * SECOND_MS);
  return () => {
    clearTimeout(timer);
    stop();
  };
}
