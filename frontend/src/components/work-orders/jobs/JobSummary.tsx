import {
  compareOrders,
  countOrdersByStatus,
  isOpenOrderStatus,
  progressOfJob,
  type OrderJob,
  type WorkOrder,
} from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Column, ProgressBar, Row, Tag } from '../../ui';
import { DueLine, holderText } from '../OrderCard';
import { ORDER_STATUS_LOOKS, OrderStatusTag, PriorityTag } from '../OrderTags';

interface JobSummaryProps {
  job: OrderJob;
  /** Those that the phone has, which with no connection may be only some. */
  orders: readonly WorkOrder[];
  hasUnsent: boolean;
  today: string;
}

/** Who is still working on a job, or else who did it. */
export function useJobCrew(orders: readonly WorkOrder[]): string {
  const { t } = useTranslation();
  const open = orders.filter(({ status }) => isOpenOrderStatus(status));
  const names = (open.length > 0 ? open : orders).map((order) => holderText(t, order));
  return [...new Set(names)].join(', ');
}

/** A job's progress, status and next due date. */
export function JobSummary({ job, orders, hasUnsent, today }: JobSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { status, done, total } = progressOfJob(orders);
  const held = countOrdersByStatus(orders).on_hold;
  const [next] = orders.filter((order) => isOpenOrderStatus(order.status)).sort(compareOrders);
  const isWhole = orders.length >= job.orderCount;
  const progress = isWhole
    ? t('jobs.progress', { done, total })
    : t('jobs.partial', { held: orders.length, total: job.orderCount });
  return (
    <Column gap={10}>
      {total > 0 && (
        <Column gap={6}>
          <AppText variant="label" tone="secondary" tabular testID="job-progress">
            {progress}
          </AppText>
          {isWhole && <ProgressBar fraction={done / total} label={progress} tone="live" />}
        </Column>
      )}
      <Row wrap spread>
        <Row wrap gap={6} style={styles.shrinks}>
          <OrderStatusTag status={status} testID="job-status" />
          {next && <PriorityTag priority={next.priority} />}
          {held > 0 && status !== 'on_hold' && (
            <Tag
              {...ORDER_STATUS_LOOKS.on_hold}
              label={`${t('terms.orderStatus.on_hold')} · ${held}`}
            />
          )}
          {hasUnsent && <Tag label={t('orders.unsent')} icon="upload-cloud" tone="warning" />}
        </Row>
        {next && <DueLine order={next} today={today} />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ shrinks: { flexShrink: 1 } });
