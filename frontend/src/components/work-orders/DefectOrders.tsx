import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrgDate } from '@/src/hooks/use-org-date';
import { useOrderList } from '@/src/hooks/work-orders/use-work-order';
import { Section } from '../ui';
import { OrderCard } from './OrderCard';

/** A defect's orders, past ones included. */
export function DefectOrders({ defectId }: { defectId: string }): ReactNode {
  const { t } = useTranslation();
  const today = useOrgDate();
  const { items: orders = [] } = useOrderList({ defectId });
  if (orders.length === 0) return null;
  return (
    <Section title={t('orders.title')}>
      {orders.map((order) => (
        <OrderCard key={order.id} order={order} today={today} />
      ))}
    </Section>
  );
}
