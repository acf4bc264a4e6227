import { isOverdue, OPEN_ORDER_STATUSES, watchedScopeOf, type Today } from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderListFilter } from '@/src/application/work-orders/order-list-filter';
import { useOrgDate } from '@/src/hooks/use-org-date';
import { useAccount } from '@/src/hooks/use-session';
import { ordersLink, TaskCard } from '../../ui';
import { OrderDigestRows } from './OrderDigestRows';

function showOrders(filter: OrderListFilter): void {
  router.navigate(ordersLink(filter));
}

export function showOpenOrders(filter: OrderListFilter): void {
  showOrders({ ...filter, status: [...OPEN_ORDER_STATUSES] });
}

export function MyOrdersDueCard({ today }: { today: Today }): ReactNode {
  const { t } = useTranslation();
  const date = useOrgDate();
  const { mineDue, mineOpenCount } = today.orders;
  const isLate = mineDue.items.some((order) => isOverdue(order, date));
  return (
    <TaskCard
      icon="clipboard"
      tone={isLate ? 'danger' : mineDue.count > 0 ? 'info' : 'live'}
      isPressing={isLate}
      eyebrow={t('orders.today.mine')}
      title={
        mineDue.count > 0
          ? t('orders.today.mineDue', { count: mineDue.count })
          : t('orders.today.mineClear')
      }
      hint={
        mineOpenCount > mineDue.count
          ? t('orders.today.mineLater', { count: mineOpenCount - mineDue.count })
          : undefined
      }
      action={
        mineOpenCount > 0
          ? { label: t('orders.today.showMine'), onPress: () => showOrders({ scope: 'mine' }) }
          : undefined
      }
      testID="today-my-orders"
    >
      <OrderDigestRows orders={mineDue.items} />
    </TaskCard>
  );
}

export function OverdueOrdersCard({ today }: { today: Today }): ReactNode {
  const { t } = useTranslation();
  const { overdue } = today.orders;
  const scope = watchedScopeOf(useAccount().user.role);
  if (!overdue?.count) return null;
  return (
    <TaskCard
      icon="clock"
      tone="danger"
      isPressing
      eyebrow={t('orders.group.overdue')}
      title={t(scope === 'team' ? 'orders.today.overdue' : 'orders.today.overdueAnywhere', {
        count: overdue.count,
      })}
      action={{
        label: t('orders.today.showOverdue'),
        onPress: () => showOrders({ scope, due: 'overdue' }),
      }}
      testID="today-overdue"
    >
      <OrderDigestRows orders={overdue.items} />
    </TaskCard>
  );
}

export function BacklogCard({ today }: { today: Today }): ReactNode {
  const { t } = useTranslation();
  const { backlog } = today.orders;
  if (!backlog?.defectCount) return null;
  const streets = t('planning.onStreets', { count: backlog.streetCount ?? backlog.roadCount });
  return (
    <TaskCard
      icon="layers"
      tone="warning"
      eyebrow={t('planning.backlog')}
      title={t('planning.awaiting', { count: backlog.defectCount })}
      hint={
        backlog.severeCount > 0
          ? `${streets} · ${t('planning.severe', { count: backlog.severeCount })}`
          : streets
      }
      action={{ label: t('planning.open'), onPress: () => router.push('/planning') }}
      testID="today-backlog"
    />
  );
}

export function UrgentOrdersCard({ today }: { today: Today }): ReactNode {
  const { t } = useTranslation();
  const { urgent } = today.orders;
  if (!urgent?.count) return null;
  return (
    <TaskCard
      icon="chevrons-up"
      tone="danger"
      isPressing
      eyebrow={t('terms.priority.urgent')}
      title={t('orders.today.urgent', { count: urgent.count })}
      action={{
        label: t('orders.today.showUrgent'),
        onPress: () => showOpenOrders({ scope: 'organization', priority: ['urgent'] }),
      }}
      testID="today-urgent"
    >
      <OrderDigestRows orders={urgent.items} />
    </TaskCard>
  );
}
