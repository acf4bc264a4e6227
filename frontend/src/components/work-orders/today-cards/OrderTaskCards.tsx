import { isOverdue, OPEN_ORDER_STATUSES, type Today } from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderListFilter } from '@/src/application/work-orders/order-list-filter';
import { useOrgDate } from '@/src/hooks/use-org-date';
import { Column, ordersLink, TaskCard } from '../../ui';
import { MemberRow } from '../MemberRow';
import { OrderDigestRows } from './OrderDigestRows';

export function showOrders(filter: OrderListFilter): void {
  router.navigate(ordersLink(filter));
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
  if (!overdue?.count) return null;
  return (
    <TaskCard
      icon="clock"
      tone="danger"
      isPressing
      eyebrow={t('orders.group.overdue')}
      title={t('orders.today.overdue', { count: overdue.count })}
      action={{
        label: t('orders.today.showOverdue'),
        onPress: () => showOrders({ scope: 'team', due: 'overdue' }),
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
  const roads = t('planning.onRoads', { count: backlog.roadCount });
  return (
    <TaskCard
      icon="layers"
      tone="warning"
      eyebrow={t('planning.backlog')}
      title={t('planning.awaiting', { count: backlog.defectCount })}
      hint={
        backlog.severeCount > 0
          ? `${roads} · ${t('planning.severe', { count: backlog.severeCount })}`
          : roads
      }
      action={{ label: t('planning.open'), onPress: () => router.push('/planning') }}
      testID="today-backlog"
    />
  );
}

export function TeamLoadCard({ today }: { today: Today }): ReactNode {
  const { t } = useTranslation();
  const team = [...(today.orders.teamLoad ?? [])].sort(
    (first, second) => second.openOrders - first.openOrders,
  );
  const assigned = team.reduce((sum, { openOrders }) => sum + openOrders, 0);
  if (assigned === 0) return null;
  return (
    <TaskCard
      icon="users"
      tone="info"
      eyebrow={t('orders.today.load')}
      title={t('orders.today.assigned', { count: assigned })}
      testID="today-team-load"
    >
      <Column gap={0}>
        {team.map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            team={team}
            onPress={() =>
              showOrders({
                scope: 'team',
                assigneeId: member.id,
                status: [...OPEN_ORDER_STATUSES],
              })
            }
            testID={`today-load-${member.id}`}
          />
        ))}
      </Column>
    </TaskCard>
  );
}
