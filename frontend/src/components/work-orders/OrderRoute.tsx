import type { WorkOrder } from '@road-inspect/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { orderRecords } from '@/src/application/work-orders/order-records';
import { useRecord } from '@/src/hooks/use-records';
import { WaitingPage, type ListQuery } from '../ui';

/** Leaves one of an order's forms for the order, also when the form was opened by a link. */
export function returnToOrder(id: string): void {
  router.dismissTo(`/work-orders/${id}`);
}

/** Shows a screen once the order that its route names has loaded, and until then a loading or error state. */
export function OrderRoute({
  children,
}: {
  children: (order: WorkOrder, query: ListQuery) => ReactNode;
}): ReactNode {
  const { query, record: order } = useRecord(
    orderRecords,
    useLocalSearchParams<{ id: string }>().id,
  );
  if (order) return children(order, query);
  return <WaitingPage query={query} />;
}
