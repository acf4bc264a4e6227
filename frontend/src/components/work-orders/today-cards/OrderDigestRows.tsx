import type { OrderJob, WorkOrder } from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOrgDate } from '@/src/hooks/use-org-date';
import { space } from '@/src/theme';
import { AppText, Column, Icon, IconDisc, Row, Touchable } from '../../ui';
import { DueLine, openOrder, OrderHeadline } from '../OrderCard';
import { PriorityTag } from '../OrderTags';

const PICTURE_SIZE = 48;

interface OrderDigestRowsProps {
  orders: readonly WorkOrder[];
  /** A control beside an order's row. With one, the row also shows the priority to decide by. */
  actionFor?: (order: WorkOrder) => ReactNode;
}

function JobHeadline({
  job,
  order,
  children,
}: {
  job: OrderJob;
  order: WorkOrder;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Row fill gap={12}>
      <IconDisc name="layers" tone="info" size={PICTURE_SIZE} />
      <Column fill gap={2}>
        <AppText variant="caption" tone="muted" numberOfLines={2}>
          {[t('jobs.job'), t('jobs.orders', { count: job.orderCount }), order.teamName].join(' · ')}
        </AppText>
        <AppText variant="strong" numberOfLines={4}>
          {job.name}
        </AppText>
        {children}
      </Column>
    </Row>
  );
}

/** The first few orders on one of Today's cards. An order of a job stands for the job. */
export function OrderDigestRows({ orders, actionFor }: OrderDigestRowsProps): ReactNode {
  const today = useOrgDate();
  return orders.map((order) => {
    const { id, job } = order;
    const facts = (
      <Row wrap style={styles.facts}>
        {actionFor && <PriorityTag priority={order.priority} />}
        <DueLine order={order} today={today} />
      </Row>
    );
    return (
      <Row key={id} style={actionFor && styles.spaced}>
        <Touchable
          onPress={() => (job ? router.push(`/jobs/${job.id}`) : openOrder(id))}
          style={styles.row}
          testID={`today-order-${order.number}`}
        >
          {job ? (
            <JobHeadline job={job} order={order}>
              {facts}
            </JobHeadline>
          ) : (
            <OrderHeadline
              order={order}
              size={PICTURE_SIZE}
              omitsHolder={!!actionFor && !order.assigneeId}
            >
              {facts}
            </OrderHeadline>
          )}
          {!actionFor && <Icon name="chevron-right" tone="muted" />}
        </Touchable>
        {actionFor?.(order)}
      </Row>
    );
  });
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  spaced: { paddingVertical: space.xs },
  facts: { rowGap: 2, marginTop: 2 },
});
