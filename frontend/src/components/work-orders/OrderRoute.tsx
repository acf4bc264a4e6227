import type { WorkOrder } from '@road-inspect/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWorkOrder } from '@/src/hooks/work-orders/use-work-order';
import { Page, QueryFallback, type ListQuery } from '../ui';

/** Leaves one of an order's forms for the order, also when the form was opened by a link. */
export function returnToOrder(id: string): void {
  router.dismissTo(`/work-orders/${id}`);
}

/** Shows a screen once the order that its route names is at hand, and until then, why it is not. */
export function OrderRoute({
  children,
}: {
  children: (order: WorkOrder, query: ListQuery) => ReactNode;
}): ReactNode {
  const { query, order } = useWorkOrder(useLocalSearchParams<{ id: string }>().id);
  if (order) return children(order, query);
  return (
    <Page>
      <QueryFallback query={query} />
    </Page>
  );
}
