import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoError } from '@/src/application/photos/take-photos';
import { Notice } from '../ui';
import { SettingsButton } from './SettingsButton';

export function PhotoErrorNotice({ trouble }: { trouble: PhotoError | null }): ReactNode {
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
    </Notice>
  );
}
