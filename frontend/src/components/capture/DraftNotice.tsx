import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { DraftHandle } from '@/src/application/outbox/draft';
import { useConfirmedDiscard } from '@/src/hooks/use-confirmed-discard';
import { Button, Notice } from '../ui';

/** Says that a form was taken up from its draft, or that the phone has no room to keep one. */
export function DraftNotice({ draft }: { draft: DraftHandle }): ReactNode {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmedDiscard();
  const isResumed = useMemo(() => draft.store.getState().isTouched, [draft]);
  const isStored = useStore(draft.store, (state) => state.isStored);

  if (!isStored)
    return (
      <Notice
        tone="danger"
        icon="alert-circle"
        message={t('capture.draft.notKept')}
        testID="draft-not-kept"
      />
    );
  if (!isResumed) return null;
  return (
    <Notice icon="edit-3" message={t('capture.draft.resumed')} testID="draft-resumed">
      <Button
        compact
        kind="tinted"
        tone="info"
        label={t('capture.draft.startOver')}
        onPress={() => void confirmDiscard('draft', () => draft.discard())}
        testID="draft-start-over"
      />
    </Notice>
  );
}
