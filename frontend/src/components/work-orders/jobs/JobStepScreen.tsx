import { LIMITS, toTimestamp, type WorkOrder } from '@road-inspect/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  completeJobStepSchema,
  jobStepForm,
  jobStepParamsSchema,
  stepsFor,
  type JobStepFields,
  type JobStepParams,
} from '@/src/application/jobs/job-step-form';
import type { Draft } from '@/src/application/outbox/draft';
import { useDraft, useDraftForm } from '@/src/hooks/capture/use-draft';
import { useJobOrders } from '@/src/hooks/jobs/use-job';
import { useOrdersMovedTo } from '@/src/hooks/jobs/use-job-steps';
import { newId } from '@/src/services/new-id';
import { DraftPage } from '../../capture/DraftPage';
import { PhotoField } from '../../capture/PhotoField';
import { SeenAtNotice } from '../../capture/SeenAtNotice';
import {
  AppText,
  Card,
  Column,
  EmptyNotice,
  IconDisc,
  Notice,
  Page,
  Row,
  TextField,
  WaitingPage,
} from '../../ui';
import { ORDER_STATUS_LOOKS } from '../OrderTags';

interface JobStepFormProps {
  params: JobStepParams;
  orders: readonly WorkOrder[];
  draft: Draft<'job_milestone', JobStepFields>;
}

function JobStepForm({
  params: { id, status, picked },
  orders,
  draft,
}: JobStepFormProps): ReactNode {
  const { t } = useTranslation();
  // The step is based on the orders as the form first showed them. The server settles what has changed since.
  const [seen] = useState(orders);
  const moved = useOrdersMovedTo(seen, picked)(status);
  const heldCount =
    picked || status === 'on_hold' ? 0 : seen.filter((order) => order.status === 'on_hold').length;
  const form = useDraftForm(draft, {
    schema: completeJobStepSchema(status),
    messages: { note: t('orders.fault.note_required') },
  });
  const count = t('jobs.orders', { count: moved.length });

  async function save({ note }: JobStepFields): Promise<void> {
    const step = {
      jobId: id,
      status,
      note,
      milestones: stepsFor(moved, newId),
      capturedAt: toTimestamp(draft.seenAt()),
    };
    if (await form.save(step)) router.dismissTo(`/jobs/${id}`);
  }

  if (moved.length === 0)
    return (
      <Page>
        <EmptyNotice
          icon="check-circle"
          title={t('jobs.step.none')}
          action={{ label: t('jobs.open'), onPress: () => router.dismissTo(`/jobs/${id}`) }}
          testID="job-step-none"
        />
      </Page>
    );
  return (
    <DraftPage
      heading={{
        eyebrow: t('jobs.job'),
        title: t(`jobs.action.${status}`),
        subtitle: seen[0]?.job?.name,
      }}
      draft={draft}
      form={form}
      labels={{}}
      saveLabel={`${t('common.save')} · ${count}`}
      onSave={save}
      testID="job-step"
      saveTestID="job-step-save"
    >
      <Card padding="row">
        <Row gap={12}>
          <IconDisc name={ORDER_STATUS_LOOKS[status].icon} tone={ORDER_STATUS_LOOKS[status].tone} />
          <Column fill gap={2}>
            <AppText variant="strong">
              {picked ? moved.map(({ number }) => `#${number}`).join(', ') : count}
            </AppText>
            <AppText variant="small" tone="muted">
              {t('jobs.step.shared')}
            </AppText>
          </Column>
        </Row>
      </Card>
      {heldCount > 0 && (
        <Notice
          tone="warning"
          icon="pause"
          message={t('jobs.step.held', { count: heldCount })}
          testID="job-step-held"
        />
      )}
      <PhotoField draft={draft} />
      <SeenAtNotice draft={draft} />
      <TextField
        multiline
        label={t(status === 'on_hold' ? 'orders.field.reason' : 'orders.field.note')}
        {...form.text('note')}
        maxLength={LIMITS.noteLength}
        testID="job-step-note"
      />
    </DraftPage>
  );
}

/** Starts, holds or finishes a job's orders with one note and one set of photos, through the outbox. */
export function JobStepScreen(): ReactNode {
  const params = jobStepParamsSchema.parse(useLocalSearchParams());
  const draft = useDraft(jobStepForm(params));
  const { orders, query } = useJobOrders(params.id);
  if (!orders || !draft) return <WaitingPage query={query} />;
  return <JobStepForm key={draft.id} params={params} orders={orders} draft={draft} />;
}
