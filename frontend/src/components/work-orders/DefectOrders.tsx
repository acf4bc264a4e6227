import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderList } from '@/src/hooks/work-orders/use-order-list';
import { useOrgDate } from '@/src/hooks/work-orders/use-org-date';
import { Section } from '../ui';
import { OrderCard } from './OrderCard';

/** A defect's orders, past ones included. */
export function DefectOrders({ defectId }: { defectId: string }): ReactNode {
  const { t } = useTranslation();
  const today = useOrgDate();
  const { orders = [] } = useOrderList({ defectId });
  if (orders.length === 0) return null;
  return (
    <Section title={t('orders.title')}>
      {orders.map((order) => (
        <OrderCard key={order.id} order={order} today={today} />
      ))}
    </Section>
  );
}
