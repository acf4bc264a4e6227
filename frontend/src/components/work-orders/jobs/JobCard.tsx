import { isOverdue, type OrderJob } from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJobOrders } from '@/src/hooks/jobs/use-job';
import { useAccount } from '@/src/hooks/use-session';
import { AppText, Card, Column, IconDisc, Row } from '../../ui';
import { JobSummary, useJobCrew } from './JobSummary';

/** Stands in a list for all of a job's orders. */
export function JobCard({
  job,
  today,
  children,
}: {
  job: OrderJob;
  today: string;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { orders = [], unsent } = useJobOrders(job.id);
  const crew = useJobCrew(orders);
  const { teamId } = useAccount().user;
  const otherTeams = new Set(
    orders.flatMap((order) => (order.teamId === teamId ? [] : order.teamName)),
  );
  return (
    <Card
      padding="row"
      edge={orders.some((order) => isOverdue(order, today)) ? 'danger' : undefined}
      onPress={() => router.push(`/jobs/${job.id}`)}
      testID={`job-card-${job.id}`}
    >
      <Row gap={12}>
        <IconDisc name="layers" tone="info" size={56} />
        <Column fill gap={2}>
          <AppText variant="caption" tone="muted" numberOfLines={2}>
            {[
              t('jobs.job'),
              crew || t('jobs.orders', { count: job.orderCount }),
              ...otherTeams,
            ].join(' · ')}
          </AppText>
          <AppText variant="strong" numberOfLines={4}>
            {job.name}
          </AppText>
          {children}
        </Column>
      </Row>
      {orders.length > 0 && (
        <JobSummary job={job} orders={orders} hasUnsent={unsent.length > 0} today={today} />
      )}
    </Card>
  );
}
