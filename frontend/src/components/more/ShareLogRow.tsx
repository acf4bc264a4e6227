import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { readLog } from '@/src/application/log';
import { showUnexpectedError } from '@/src/context/overlays';
import { shareText } from '@/src/services/share-text';
import { LinkRow } from '../ui';

export function ShareLogRow(): ReactNode {
  const { t } = useTranslation();
  function share(): void {
    const heading = `${t('common.appName')} ${Constants.expoConfig?.version} · ${Platform.OS} ${Platform.Version}`;
    shareText('road-inspect-log', `${heading}\n${readLog()}`).catch(showUnexpectedError);
  }
  return (
    <LinkRow
      icon="share"
      title={t('more.shareLog')}
      hint={t('more.shareLogHint')}
      onPress={share}
      testID="more-share-log"
    />
  );
}
