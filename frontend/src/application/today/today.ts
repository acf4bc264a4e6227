import { SECOND_MS, type LiveEvent, type Today } from '@road-inspect/domain';
import { defineKey } from '../cache/query-keys';
import { refetchOnEvents } from '../live/refetch-on-events';
import type { Session } from '../session/session';
import { stopAll } from '../stop-all';

export const todayKey = defineKey<Today>('today', 'essential');
const TODAY_EVENTS: LiveEvent['type'][] = ['asset', 'defect', 'inspection', 'work_order'];
/** The map loads first. */
const PREFETCH_AFTER_MS = 5 * SECOND_MS;

/** So that someone who first opens Today out of signal still has a briefing. */
async function prefetchToday({ api, queryClient }: Session): Promise<void> {
  if (queryClient.getQueryState(todayKey())) return;
  await queryClient.prefetchQuery({ queryKey: todayKey(), queryFn: () => api.getToday() });
  // It was asked for without a position, so the screen must ask again.
  await queryClient.invalidateQueries({ queryKey: todayKey() });
}

export function keepTodayLive(session: Session): () => void {
  const timer = setTimeout(() => void prefetchToday(session), PREFETCH_AFTER_MS);
  return stopAll(
    () => clearTimeout(timer),
    refetchOnEvents(session, TODAY_EVENTS, todayKey(), 2 * SECOND_MS),
  );
}
