import i18next from 'i18next';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { DraftHandle } from '@/src/application/outbox/draft';
import { showToast } from '@/src/context/overlays';
import { useConfirmedDiscard } from '@/src/hooks/outbox/use-confirmed-discard';
import { Button, Notice } from '../ui';

/** Says that a form was taken up from its draft, or that the phone has no room to keep one. */
export function DraftNotice({
  draft,
  isPrefilled,
}: {
  draft: DraftHandle;
  isPrefilled?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmedDiscard();
  const isResumed = useMemo(() => draft.store.getState().isTouched, [draft]);
  const isStored = useStore(draft.store, (state) => state.isStored);

  const hasLostPhoto = useStore(
    draft.store,
    ({ photoError }) => photoError === 'lost' || photoError === 'interrupted',
  );

  // Leaving asks no question, since nothing is lost. It says where the draft went.
  useEffect(
    () => () => {
      const { phase, isTouched, isStored: isKept } = draft.store.getState();
      if (phase === 'editing' && isTouched && isKept)
        showToast({ message: i18next.t('capture.draft.kept') });
    },
    [draft],
  );

  if (!isStored)
    return (
      <Notice
        tone="danger"
        icon="alert-circle"
        message={t('capture.draft.notKept')}
        testID="draft-not-kept"
      />
    );
  if (!isResumed || isPrefilled) return null;
  return (
    <Notice
      icon="edit-3"
      message={t(hasLostPhoto ? 'capture.draft.resumedInPart' : 'capture.draft.resumed')}
      testID="draft-resumed"
    >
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
