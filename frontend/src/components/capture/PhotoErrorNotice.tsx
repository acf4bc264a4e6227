import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoError } from '@/src/application/photos/take-photos';
import { showUnexpectedError } from '@/src/context/overlays';
import { restartApp } from '@/src/services/restart-app';
import { Button, Notice } from '../ui';
import { SettingsButton } from './SettingsButton';

export function PhotoErrorNotice({
  trouble,
  onRetry,
}: {
  trouble: PhotoError | null;
  /** Stores again what there was no room for. */
  onRetry?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  if (!trouble) return null;
  const isDenied = trouble === 'camera_denied';
  return (
    <Notice
      tone="warning"
      icon={isDenied ? 'camera-off' : 'alert-triangle'}
      message={t(`capture.photos.trouble.${trouble}`)}
      testID="photo-trouble"
    >
      {isDenied && <SettingsButton />}
      {trouble === 'not_stored' && onRetry && (
        <Button
          compact
          kind="tinted"
          label={t('common.retry')}
          onPress={onRetry}
          testID="photo-retry"
        />
      )}
      {trouble === 'picker_stuck' && (
        <Button
          compact
          kind="tinted"
          label={t('capture.photos.restart')}
          onPress={() => void restartApp().catch(showUnexpectedError)}
          testID="photo-restart"
        />
      )}
    </Notice>
  );
}
