import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDashboard } from '@/src/hooks/dashboard/use-dashboard';
import { useFormat } from '@/src/hooks/use-format';
import { space } from '@/src/theme';
import { SimulatedTag } from '../accounts/SimulatedTag';
import { CoverageFigures } from '../coverage/CoverageCards';
import { Button, Column, DataAge, Page, QueryFallback } from '../ui';
import { DeviceFigures, FleetFigures, OrderFigures } from './DashboardCards';
import { SeverityBars } from './SeverityBars';

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useDashboard();
  const counts = query.data;
  const heading = {
    title: t('dashboard.title'),
    subtitle: counts && t('dashboard.subtitle', { time: format.time(counts.asOf) }),
  };
  const footer = (
    <Button
      icon="file-text"
      label={t('reports.title')}
      onPress={() => router.push('/reports')}
      testID="dashboard-reports"
    />
  );

  return (
    <Page
      heading={heading}
      barTrailing={<SimulatedTag />}
      footer={footer}
      onRefresh={query.refetch}
      testID="dashboard"
    >
      {counts ? (
        <Column gap={space.md}>
          <DataAge query={query} />
          <SeverityBars {...counts.openDefects} />
          <OrderFigures {...counts.workOrders} />
          <CoverageFigures coverage={counts.coverage} />
          <FleetFigures vehicles={counts.vehicles} />
          <DeviceFigures {...counts.devices} />
        </Column>
      ) : (
        <QueryFallback query={query} />
      )}
    </Page>
  );
}
