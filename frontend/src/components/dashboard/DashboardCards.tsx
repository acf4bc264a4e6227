import { OPEN_ORDER_STATUSES, VEHICLE_STATUSES, type Dashboard } from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderListFilter } from '@/src/application/work-orders/order-list-filter';
import { useFormat } from '@/src/hooks/use-format';
import { useMay } from '@/src/hooks/use-session';
import { space } from '@/src/theme';
import { STATUS_LOOKS } from '../fleet/vehicle-looks';
import {
  AppText,
  Capitals,
  Card,
  Column,
  FigureStrip,
  Icon,
  ordersLink,
  ProgressRing,
  Row,
} from '../ui';

function openOrders(filter: OrderListFilter): void {
  router.dismissTo(ordersLink({ scope: 'organization', ...filter }));
}

export function OrderFigures({ open, overdue }: Dashboard['workOrders']): ReactNode {
  const { t } = useTranslation();
  const { number } = useFormat();
  return (
    <Card>
      <Capitals>{t('dashboard.workOrders')}</Capitals>
      <FigureStrip
        figures={[
          {
            label: t('dashboard.open'),
            value: number(open),
            onPress: () => openOrders({ status: [...OPEN_ORDER_STATUSES] }),
            testID: 'dashboard-orders-open',
          },
          {
            label: t('dashboard.overdue'),
            value: number(overdue),
            tone: overdue > 0 ? 'danger' : 'text',
            onPress: () => openOrders({ due: 'overdue' }),
            testID: 'dashboard-orders-overdue',
          },
        ]}
      />
    </Card>
  );
}

export function FleetFigures({ vehicles }: Pick<Dashboard, 'vehicles'>): ReactNode {
  const { t } = useTranslation();
  const { number } = useFormat();
  return (
    <Card>
      <Capitals>{t('dashboard.fleet')}</Capitals>
      <FigureStrip
        figures={VEHICLE_STATUSES.map((status) => ({
          label: t(`terms.vehicleStatus.${status}`),
          value: number(vehicles[status]),
          tone: STATUS_LOOKS[status].tone,
          onPress: () => router.push({ pathname: '/vehicles', params: { status } }),
          testID: `dashboard-vehicles-${status}`,
        }))}
      />
    </Card>
  );
}

export function DeviceFigures({ healthy, total }: Dashboard['devices']): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const hasList = useMay('monitor_fleet');
  const share = t('dashboard.share', { part: format.number(healthy), whole: format.number(total) });
  return (
    <Card onPress={hasList ? () => router.push('/devices') : undefined} testID="dashboard-devices">
      <Row gap={space.md}>
        <Column fill>
          <Capitals>{t('dashboard.devicesHealthy')}</Capitals>
          <AppText variant={total > 0 ? 'heading' : 'body'} tabular>
            {total > 0 ? share : t('dashboard.noDevices')}
          </AppText>
        </Column>
        {total > 0 && (
          <ProgressRing size={72} fraction={healthy / total} label={t('dashboard.devicesHealthy')}>
            <AppText variant="label" tabular maxFontSizeMultiplier={1.3}>
              {format.percent(healthy / total)}
            </AppText>
          </ProgressRing>
        )}
        {hasList && <Icon name="chevron-right" tone="muted" />}
      </Row>
    </Card>
  );
}
