import {
  isOpenOrderStatus,
  isOverdue,
  needsAssignee,
  type Milestone,
  type OrderStatus,
  type WorkOrder,
} from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/src/hooks/use-format';
import { useOrgDate } from '@/src/hooks/use-org-date';
import { useMay } from '@/src/hooks/use-session';
import { radii, space, themedStyles, useTheme } from '@/src/theme';
import { AppText, Button, Card, Column, Fact, Notice, Row } from '../../ui';
import { DueLine } from '../OrderCard';
import { ORDER_STATUS_LOOKS, OrderStatusTag, PriorityTag } from '../OrderTags';
import { StandingReason } from '../StandingReason';

/** How many of issued, started and finished each status has reached. */
const STAGES_REACHED: Record<OrderStatus, number> = {
  cancelled: 0,
  open: 1,
  in_progress: 2,
  on_hold: 2,
  done: 3,
};

function StageBar({ status }: { status: OrderStatus }): ReactNode {
  const styles = useStyles();
  const reached = { backgroundColor: useTheme().tones[ORDER_STATUS_LOOKS[status].tone] };
  return (
    <Row aria-hidden gap={space.xs}>
      {[1, 2, 3].map((stage) => (
        <View key={stage} style={[styles.stage, stage <= STAGES_REACHED[status] && reached]} />
      ))}
    </Row>
  );
}

/** `status` counts the milestones that are still in the outbox. */
export function OrderFacts({
  order,
  status,
  milestones,
  onAssign,
}: {
  order: WorkOrder;
  status: OrderStatus;
  milestones: readonly Milestone[];
  onAssign(): void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useOrgDate();
  const mayManage = useMay('manage_work_order');
  const { dueDate, description } = order;
  const isAssigned = !needsAssignee(order);
  return (
    <Card edge={isOverdue({ status, dueDate }, today) ? 'danger' : undefined}>
      <Row wrap spread>
        <OrderStatusTag status={status} testID="order-status" />
        {(status === 'done' ? order.closedAt : dueDate) !== null && (
          <DueLine order={order} today={today} />
        )}
      </Row>
      <StageBar status={status} />
      <StandingReason status={status} milestones={milestones} />
      <Column gap={10}>
        <Fact
          label={t('orders.field.priority')}
          value={<PriorityTag priority={order.priority} />}
        />
        <Fact
          label={t('orders.field.dueDate')}
          value={dueDate ? format.calendarDate(dueDate) : t('orders.due.none')}
          testID="order-due-date"
        />
        <Fact
          label={t('orders.field.assignee')}
          value={order.assigneeName ?? t('orders.unassigned')}
          testID="order-assignee"
        />
        <Fact label={t('orders.field.team')} value={order.teamName} testID="order-team" />
      </Column>
      {description ? (
        <AppText selectable tone="secondary">
          {description}
        </AppText>
      ) : null}
      {order.isStranded && (
        <Notice
          tone="warning"
          icon="user-x"
          message={t('orders.stranded.notice', { name: order.assigneeName })}
          testID="order-stranded"
        />
      )}
      {mayManage && isOpenOrderStatus(status) && (
        <Button
          compact
          kind="tinted"
          tone={isAssigned ? 'secondary' : 'action'}
          icon={isAssigned ? 'users' : 'user-plus'}
          label={t(isAssigned ? 'orders.assign.again' : 'orders.assign.action')}
          onPress={onAssign}
          testID="order-assign"
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles((theme) => ({
  stage: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: theme.edge },
}));
