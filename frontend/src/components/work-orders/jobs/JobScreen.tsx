import { progressOfJob, type Job, type OrderJob, type WorkOrder } from '@road-inspect/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { router, useLocalSearchParams, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { jobStepForm, type CrewStatus } from '@/src/application/jobs/job-step-form';
import { useJob, useJobOrders, type JobOrders } from '@/src/hooks/jobs/use-job';
import { useOrdersMovedTo } from '@/src/hooks/jobs/use-job-steps';
import { useOrgDate } from '@/src/hooks/use-org-date';
import { useMay } from '@/src/hooks/use-session';
import { useUnsentMilestones } from '@/src/hooks/work-orders/use-unsent-milestones';
import { useTimeline } from '@/src/hooks/work-orders/use-work-order';
import { UnsentNotice } from '../../outbox/UnsentNotice';
import {
  AppText,
  Button,
  Card,
  IconButton,
  ListPage,
  Notice,
  Row,
  Segmented,
  WaitingPage,
} from '../../ui';
import { BeforeAndAfter } from '../detail/BeforeAndAfter';
import { JobActionsSheet } from './JobActionsSheet';
import { JobOrderRow } from './JobOrderRow';
import { JobSummary, useJobCrew } from './JobSummary';
import { JobTimeline } from './JobTimeline';

const VIEWS = ['orders', 'timeline'] as const;

/** What came of issuing it, and what to do next. */
function IssuedNotice({ job }: { job: OrderJob }): ReactNode {
  const { t } = useTranslation();
  const { asked } = useLocalSearchParams<{ asked?: string }>();
  if (!asked) return null;
  const leftOut = Number(asked) - job.orderCount;
  const lines = [
    t('jobs.issued', { count: job.orderCount }),
    ...(leftOut > 0 ? [t('jobs.leftOut', { count: leftOut })] : []),
  ];
  return (
    <Notice
      tone={leftOut > 0 ? 'warning' : 'live'}
      icon="check-circle"
      message={lines.join(' ')}
      testID="job-issued"
    >
      <Button
        compact
        kind="tinted"
        label={t('orders.arrival.planMore')}
        onPress={() => router.dismissTo('/planning')}
      />
    </Notice>
  );
}

interface JobDetailProps extends JobOrders {
  job: OrderJob;
  orders: WorkOrder[];
  history: UseQueryResult<Job>;
}

function JobDetail({ job, orders, unsent, query, history }: JobDetailProps): ReactNode {
  const { t } = useTranslation();
  const today = useOrgDate();
  const crew = useJobCrew(orders);
  const [view, setView] = useState<(typeof VIEWS)[number]>('orders');
  const [ticked, setTicked] = useState<number[]>([]);
  const [isActing, setActing] = useState(false);
  const picked = ticked.length > 0 ? ticked : undefined;
  const movedTo = useOrdersMovedTo(orders, picked);
  const waiting = unsent.find(({ failure }) => failure !== null) ?? unsent[0];
  const finished = orders.filter(({ status }) => status === 'done');
  const pictured = finished.find(({ defect }) => defect?.photos.length) ?? finished[0];

  function pick(number: number, isOn: boolean): void {
    const others = ticked.filter((other) => other !== number);
    setTicked(isOn ? [...others, number].sort((a, b) => a - b) : others);
  }

  function takeStep(status: CrewStatus): void {
    router.push(jobStepForm({ id: job.id, status, picked }).href as Href);
    setTicked([]);
  }

  const steps = (['in_progress', 'done'] as const).filter((status) => movedTo(status).length > 0);
  const mainStep = progressOfJob(orders).status === 'open' ? steps[0] : steps.at(-1);
  const footer = (picked || steps.length > 0) && (
    <>
      {picked && (
        <Row spread>
          <AppText variant="label" tone="secondary" role="status" testID="job-selection">
            {t('planning.selected', { count: picked.length })}
          </AppText>
          <Button compact kind="bare" label={t('common.clear')} onPress={() => setTicked([])} />
        </Row>
      )}
      <Row style={styles.steps}>
        {steps.map((status) => (
          <Button
            key={status}
            kind={status === mainStep ? 'main' : 'tinted'}
            label={t(`jobs.action.${status}`)}
            onPress={() => takeStep(status)}
            style={styles.step}
            testID={`job-${status}`}
          />
        ))}
      </Row>
    </>
  );
  const mayAct = useMay('manage_work_order') || movedTo('on_hold').length > 0;

  return (
    <ListPage
      testID="job"
      heading={{
        eyebrow: t('jobs.job'),
        title: job.name,
        subtitle: [...new Set(orders.map(({ teamName }) => teamName)), crew].join(' · '),
      }}
      barTrailing={
        mayAct && (
          <IconButton
            icon="more-horizontal"
            label={t('jobs.actions')}
            onPress={() => setActing(true)}
            testID="job-actions"
          />
        )
      }
      query={query}
      items={view === 'orders' ? orders : []}
      keyOf={({ id }) => id}
      renderItem={(order) => (
        <JobOrderRow
          order={order}
          today={today}
          isPicked={ticked.includes(order.number)}
          onPick={(isOn) => pick(order.number, isOn)}
        />
      )}
      controls={
        <>
          <IssuedNotice job={job} />
          {waiting && <UnsentNotice id={waiting.id} />}
          <Card>
            <JobSummary job={job} orders={orders} hasUnsent={false} today={today} />
          </Card>
          {pictured && progressOfJob(orders).status === 'done' && <JobPictures order={pictured} />}
          <Segmented
            label={t('jobs.view.label')}
            choices={VIEWS.map((value) => ({ value, label: t(`jobs.view.${value}`) }))}
            value={view}
            onChange={setView}
            testID="job-view"
          />
          {view === 'orders' && footer && (
            <AppText variant="small" tone="muted">
              {t('jobs.tickHint')}
            </AppText>
          )}
        </>
      }
      empty={<JobTimeline query={history} unsent={unsent} />}
      footer={footer}
      overlay={
        isActing && (
          <JobActionsSheet
            jobId={job.id}
            orders={orders}
            picked={picked}
            onHold={() => takeStep('on_hold')}
            onChanged={() => setTicked([])}
            onClose={() => setActing(false)}
          />
        )
      }
    />
  );
}

/** One finished order's before and after stand for the job's. */
function JobPictures({ order }: { order: WorkOrder }): ReactNode {
  const { milestones } = useTimeline(order);
  return (
    <BeforeAndAfter
      order={order}
      milestones={milestones}
      unsent={useUnsentMilestones(order).unsent}
    />
  );
}

export function JobScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const history = useJob(id);
  const { orders, ...list } = useJobOrders(id);
  const job = history.data ?? orders?.[0]?.job;
  if (!job || !orders) return <WaitingPage query={history.error ? history : list.query} />;
  return <JobDetail {...list} job={job} orders={orders} history={history} />;
}

const styles = StyleSheet.create({ steps: { alignItems: 'stretch' }, step: { flex: 1 } });
