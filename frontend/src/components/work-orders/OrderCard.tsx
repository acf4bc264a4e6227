import {
  isOpenOrderStatus,
  isOverdue,
  placeOfOrder,
  type LatLng,
  type WorkOrder,
} from '@road-inspect/domain';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '@/src/hooks/use-session';
import { useDueText } from '@/src/hooks/work-orders/use-due-text';
import { useUnsentMilestones } from '@/src/hooks/work-orders/use-unsent-milestones';
import { placeBeside } from '@/src/i18n/place-text';
import { AppText, Card, Column, Icon, IconDisc, Row, Tag, Thumbnail } from '../ui';
import { OrderDistance } from './OrderDistance';
import { OrderStatusTag, PriorityTag } from './OrderTags';

interface OrderProps {
  order: WorkOrder;
  /** In the organization's time zone. */
  today: string;
}

export function openOrder(id: string): void {
  router.push(`/work-orders/${id}`);
}

export function DueLine({ order, today }: OrderProps): ReactNode {
  const { text, tone } = useDueText(order, today);
  return (
    <Row gap={4} style={styles.shrinks}>
      <Icon name={isOverdue(order, today) ? 'alert-triangle' : 'calendar'} tone={tone} size={13} />
      <AppText variant="caption" tone={tone}>
        {text}
      </AppText>
    </Row>
  );
}

export function holderText(t: TFunction, { isStranded, assigneeName }: WorkOrder): string {
  return isStranded ? t('orders.stranded.title') : (assigneeName ?? t('orders.unassigned'));
}

/** The number, who has the order, and its team when that is not the user's. */
function HolderLine({ order, omitsHolder }: { order: WorkOrder; omitsHolder: boolean }): ReactNode {
  const { t } = useTranslation();
  const { teamId } = useAccount().user;
  const holder = !omitsHolder && holderText(t, order);
  return (
    <AppText
      variant="caption"
      tone={order.isStranded ? 'warning' : 'muted'}
      tabular
      numberOfLines={2}
    >
      {[`#${order.number}`, holder, order.teamId !== teamId && order.teamName]
        .filter(Boolean)
        .join(' · ')}
    </AppText>
  );
}

/** An order's picture, number, assignee and title. */
export function OrderHeadline({
  order,
  size = 56,
  omitsHolder = false,
  children,
}: {
  order: WorkOrder;
  size?: number;
  omitsHolder?: boolean;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const photo = order.defect?.photos[0];
  const place = placeOfOrder(order);
  const whereabouts = place && placeBeside(t, order.title, place);
  return (
    <Row gap={12} style={styles.headline}>
      {photo ? <Thumbnail photo={photo} size={size} /> : <IconDisc name="tool" size={size} />}
      <Column fill gap={2}>
        <HolderLine order={order} omitsHolder={omitsHolder} />
        <AppText variant="strong" numberOfLines={4}>
          {order.title}
        </AppText>
        {whereabouts ? (
          <AppText variant="small" tone="secondary">
            {whereabouts}
          </AppText>
        ) : null}
        {children}
      </Column>
    </Row>
  );
}

/** With `origin`, an open order also says how far away it is. */
export function OrderCard({
  order,
  today,
  origin,
}: OrderProps & { origin?: LatLng | null }): ReactNode {
  const { t } = useTranslation();
  const { unsent, status } = useUnsentMilestones(order);
  return (
    <Card
      padding="row"
      edge={isOverdue(order, today) ? 'danger' : undefined}
      onPress={() => openOrder(order.id)}
      testID={`order-card-${order.number}`}
    >
      <OrderHeadline order={order}>
        <OrderDistance order={order} origin={origin} />
      </OrderHeadline>
      <Row wrap spread>
        <Row wrap gap={6} style={styles.shrinks}>
          <OrderStatusTag status={status} />
          {isOpenOrderStatus(status) && <PriorityTag priority={order.priority} />}
          {unsent.length > 0 && (
            <Tag label={t('orders.unsent')} icon="upload-cloud" tone="warning" />
          )}
        </Row>
        <DueLine order={order} today={today} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  shrinks: { flexShrink: 1 },
  headline: { flexGrow: 1, flexShrink: 1 },
});
