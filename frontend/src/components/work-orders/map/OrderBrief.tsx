import { placeOfOrder, type WorkOrder } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOrgDate } from '@/src/hooks/use-org-date';
import { useRoughPosition } from '@/src/hooks/use-position';
import { sizes, space } from '@/src/theme';
import { NavigateButton } from '../../map/PlaceActions';
import { Button, Row } from '../../ui';
import { DueLine, openOrder, OrderHeadline } from '../OrderCard';
import { OrderDistance } from '../OrderDistance';
import { OrderStatusTag, PriorityTag } from '../OrderTags';

const DISTANCE_STEP_M = 20;

/** One order as somewhere to go: what and whose it is, where it lies, and the way there. */
export function OrderBrief({
  order,
  besideClose,
}: {
  order: WorkOrder;
  besideClose?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const today = useOrgDate();
  const origin = useRoughPosition(DISTANCE_STEP_M);
  const place = placeOfOrder(order);
  return (
    <>
      <Row style={besideClose && styles.besideClose}>
        <OrderHeadline order={order}>
          <OrderDistance order={order} origin={origin} />
        </OrderHeadline>
      </Row>
      <Row wrap gap={6}>
        <OrderStatusTag status={order.status} />
        <PriorityTag priority={order.priority} />
        <DueLine order={order} today={today} />
      </Row>
      <Row wrap>
        <Button
          kind="tinted"
          label={t('crew.open')}
          onPress={() => openOrder(order.id)}
          style={styles.action}
          testID="order-brief-open"
        />
        {place && <NavigateButton kind="main" place={place} />}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  besideClose: { paddingRight: sizes.target - space.md },
});
