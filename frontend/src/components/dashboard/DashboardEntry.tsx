import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, LinkRow } from '../ui';

/** Today's last card, for the roles that have a dashboard. */
export function DashboardEntry(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card padding="none">
      <LinkRow
        icon="bar-chart-2"
        title={t('dashboard.title')}
        hint={t('dashboard.hint')}
        onPress={() => router.push('/dashboard')}
        testID="today-dashboard"
      />
    </Card>
  );
}
