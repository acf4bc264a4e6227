import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePicked, type Watched } from '@/src/hooks/fleet/use-live-list';
import { useLiveState } from '@/src/hooks/use-session';
import { Notice } from '../ui';
import { useFleetWords } from './use-fleet-words';

/** Says that a list is not updating, and since when. Nothing while it is live. */
export function LivePause<Item extends { id: string }>({
  list,
}: {
  list: Watched<Item>;
}): ReactNode {
  const { t } = useTranslation();
  const words = useFleetWords();
  const isLinkDown = useLiveState() === 'paused';
  const pausedAt = usePicked(list, ({ byId, now, error, isBehind }) =>
    byId && (isLinkDown || error || isBehind) ? now : null,
  );
  if (pausedAt === null) return null;
  return (
    <Notice
      tone="warning"
      icon="pause-circle"
      message={t('fleet.paused', { time: words.clock(pausedAt) })}
      testID="fleet-paused"
    />
  );
}
