import { MINUTE_MS } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { DraftHandle } from '@/src/application/outbox/draft';
import { useFormat } from '@/src/hooks/use-format';
import { useNow } from '@/src/hooks/use-now';
import { useSession } from '@/src/hooks/use-session';
import { Button, Notice } from '../ui';

const WORTH_SAYING_MS = 15 * MINUTE_MS;

/** Says that the work will bear its photo's time, once that is no longer about now. */
export function SeenAtNotice({ draft }: { draft: DraftHandle }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { now } = useSession();
  const seenAt = useStore(draft.store, (state) => (state.photos.length > 0 ? state.seenAt : null));
  const shownNow = useNow();
  if (seenAt === null || shownNow - seenAt < WORTH_SAYING_MS) return null;
  return (
    <Notice
      icon="clock"
      message={t('capture.seenAt.message', { time: format.dateTime(seenAt) })}
      testID="seen-at"
    >
      <Button
        compact
        kind="tinted"
        tone="info"
        label={t('capture.seenAt.useNow')}
        onPress={() => draft.dateAt(now())}
        testID="seen-at-now"
      />
    </Notice>
  );
}
