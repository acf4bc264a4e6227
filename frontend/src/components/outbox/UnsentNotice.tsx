import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUploadStatus } from '@/src/hooks/outbox/use-field-work';
import { Button, Notice } from '../ui';
import { UPLOAD_LOOKS } from './UnsentBadge';

/** Tells the reader of a record that it is still in the outbox. Nothing for any other. */
export function UnsentNotice({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const status = useUploadStatus(id);
  if (!status) return null;
  const { tone, icon, word } = UPLOAD_LOOKS[status];
  return (
    <Notice tone={tone} icon={icon} message={t(`outbox.notice.${word}`)} testID="unsent-notice">
      {word !== 'sending' && (
        <Button
          compact
          kind="tinted"
          tone={tone}
          label={t('outbox.open')}
          onPress={() => router.push('/outbox')}
          testID="unsent-notice-open"
        />
      )}
    </Notice>
  );
}
