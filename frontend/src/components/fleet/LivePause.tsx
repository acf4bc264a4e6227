import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePicked, type Watched } from '@/src/hooks/fleet/use-live-list';
import { useFormat } from '@/src/hooks/use-format';
import { useLiveState } from '@/src/hooks/use-session';
import { Notice } from '../ui';

/** Says that a list is not updating, and since when. Nothing while it is live. */
export function LivePause<Item extends { id: string }>({
  list,
}: {
  list: Watched<Item>;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isLinkDown = useLiveState() === 'paused';
  const pausedAt = usePicked(list, ({ byId, now, error }) =>
    byId && (isLinkDown || error) ? now : null,
  );
  if (pausedAt === null) return null;
  return (
    <Notice
      tone="warning"
      icon="pause-circle"
      message={t('fleet.paused', { time: format.time(pausedAt) })}
      testID="fleet-paused"
    />
  );
}
