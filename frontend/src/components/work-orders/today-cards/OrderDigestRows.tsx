import type { WorkOrder } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useOrgDate } from '@/src/hooks/use-org-date';
import { Column, Icon, Touchable } from '../../ui';
import { DueLine, openOrder, OrderHeadline } from '../OrderCard';

interface OrderDigestRowsProps {
  orders: readonly WorkOrder[];
  /** A control below an order's row. */
  actionFor?: (order: WorkOrder) => ReactNode;
}

/** The first few orders on one of Today's cards. */
export function OrderDigestRows({ orders, actionFor }: OrderDigestRowsProps): ReactNode {
  const today = useOrgDate();
  return orders.map((order) => (
    <Column key={order.id}>
      <Touchable
        onPress={() => openOrder(order.id)}
        style={styles.row}
        testID={`today-order-${order.number}`}
      >
        <OrderHeadline order={order} size={48}>
          <DueLine order={order} today={today} />
        </OrderHeadline>
        <Icon name="chevron-right" tone="muted" />
      </Touchable>
      {actionFor?.(order)}
    </Column>
  ));
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 4 } });
