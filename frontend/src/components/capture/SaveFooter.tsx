import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { DraftHandle } from '@/src/application/outbox/draft';
import { AppText, Button, Notice } from '../ui';

interface SaveFooterProps {
  draft: DraftHandle;
  save: { hasFailed: boolean };
  label: string;
  onPress: () => void;
  /** What stands in the way of saving, shown under the thumb since its field may be off screen. */
  obstacle?: string | undefined;
  testID: string;
}

export function SaveFooter({
  draft,
  save,
  label,
  onPress,
  obstacle,
  testID,
}: SaveFooterProps): ReactNode {
  const { t } = useTranslation();
  const isBusy = useStore(
    draft.store,
    ({ phase, preparing }) => phase !== 'editing' || preparing > 0,
  );
  return (
    <>
      {save.hasFailed && (
        <Notice
          tone="danger"
          icon="alert-circle"
          message={t('capture.notSaved')}
          testID="save-failed"
        />
      )}
      {obstacle ? (
        <AppText role="alert" variant="label" tone="danger" centred testID="save-obstacle">
          {obstacle}
        </AppText>
      ) : null}
      <Button
        icon="check"
        label={label}
        status={isBusy ? 'pending' : save.hasFailed ? 'error' : 'idle'}
        onPress={onPress}
        testID={testID}
      />
    </>
  );
}
