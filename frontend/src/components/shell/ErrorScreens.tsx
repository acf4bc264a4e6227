import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { logError } from '@/src/application/log';
import { EmptyNotice, Page } from '../ui';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  useEffect(() => logError('crash', error), [error]);
  return (
    <Page isRoot testID="crash-screen">
      <EmptyNotice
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
      <EmptyNotice
        icon="compass"
        title={t('common.missing.title')}
        action={{ label: t('common.missing.action'), onPress: () => router.replace('/') }}
      />
    </Page>
  );
}
