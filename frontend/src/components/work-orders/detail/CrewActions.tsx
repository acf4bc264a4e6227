import type { OrderStatus } from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row } from '../../ui';
import { ORDER_STATUS_LOOKS } from '../OrderTags';

const NEXT_STEPS: Partial<
  Record<OrderStatus, { word: 'start' | 'finish' | 'resume'; status: OrderStatus }>
> = {
  open: { word: 'start', status: 'in_progress' },
  in_progress: { word: 'finish', status: 'done' },
  on_hold: { word: 'resume', status: 'in_progress' },
};

/** Both open the milestone form; the gold one with the order's usual next status already chosen. */
export function CrewActions({
  orderId,
  status,
}: {
  orderId: string;
  status: OrderStatus;
}): ReactNode {
  const { t } = useTranslation();
  const next = NEXT_STEPS[status];
  const form = `/work-orders/${orderId}/milestone` as const;
  return (
    <Row style={styles.row}>
      <Button
        kind="tinted"
        icon={next ? undefined : 'plus'}
        label={t('orders.addMilestone')}
        onPress={() => router.push(form)}
        style={styles.action}
        testID="order-add-milestone"
      />
      {next && (
        <Button
          icon={ORDER_STATUS_LOOKS[next.status].icon}
          label={t(`orders.step.${next.word}`)}
          onPress={() => router.push(`${form}?status=${next.status}`)}
          style={styles.action}
          testID="order-next-step"
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'stretch' }, action: { flex: 1 } });
