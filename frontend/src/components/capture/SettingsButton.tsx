import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Button } from '../ui';

/** The only way back from a permission that was refused for good. A browser has no such page. */
export function SettingsButton(): ReactNode {
  const { t } = useTranslation();
  if (Platform.OS === 'web') return null;
  return (
    <Button
      compact
      kind="tinted"
      icon="settings"
      label={t('capture.openSettings')}
      onPress={() => void Linking.openSettings()}
      testID="open-settings"
    />
  );
}
