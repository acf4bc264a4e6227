import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate, Page } from '../ui';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Page isRoot testID="crash-screen">
      <BlankSlate
        icon="alert-triangle"
        tone="danger"
        title={t('common.crash.title')}
        hint={t('common.crash.hint')}
        action={{ label: t('common.retry'), onPress: () => void retry() }}
      />
    </Page>
  );
}

export function MissingScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page isRoot>
      <BlankSlate
        icon="compass"
        title={t('common.missing.title')}
        action={{ label: t('common.missing.action'), onPress: () => router.replace('/') }}
      />
    </Page>
  );
}
