import type { WorkOrder } from '@road-inspect/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../ui';

/** After New Work Order: what came of it, and the next step. It goes once the order moves on. */
export function ArrivalNotice({ order }: { order: WorkOrder }): ReactNode {
  const { t } = useTranslation();
  const { arrival } = useLocalSearchParams<{ arrival?: string }>();
  const { number, assigneeName, createdByName } = order;
  if (arrival === 'existing' && order.closedAt === null)
    return (
      <Notice
        message={t('orders.arrival.existing', { name: createdByName })}
        testID="order-existing"
      />
    );
  if (arrival !== 'issued' || order.version > 1) return null;
  const message = assigneeName
    ? t('orders.arrival.issuedTo', { number, name: assigneeName })
    : t('orders.arrival.issued', { number });
  return (
    <Notice tone="live" icon="check-circle" message={message} testID="order-issued">
      <Button
        compact
        kind="tinted"
        tone="live"
        icon="layers"
        label={t('orders.arrival.planMore')}
        onPress={() => router.dismissTo('/planning')}
      />
    </Notice>
  );
}
