import type { Job } from '@road-inspect/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PendingUpload } from '@/src/application/outbox/stored-work';
import { QueryFallback } from '../../ui';
import { SentEntry, UnsentEntry } from '../detail/OrderTimeline';
import { TimelineEntry } from '../detail/TimelineEntry';

const MOST_NUMBERS_NAMED = 3;

interface JobTimelineProps {
  query: UseQueryResult<Job>;
  unsent: readonly PendingUpload<'milestone'>[];
}

/** One entry for each thing done, however many orders it was done to. Latest first. */
export function JobTimeline({ query, unsent }: JobTimelineProps): ReactNode {
  const { t } = useTranslation();
  const job = query.data;
  const waiting = [...new Map(unsent.map((upload) => [upload.id, upload])).values()].sort(
    (a, b) => b.position - a.position,
  );
  const ordersOf = (numbers: number[]): string =>
    numbers.length > MOST_NUMBERS_NAMED
      ? t('jobs.orders', { count: numbers.length })
      : numbers.map((number) => `#${number}`).join(', ');
  return (
    <View testID="job-timeline">
      {waiting.map((upload) => (
        <UnsentEntry key={upload.id} upload={upload} />
      ))}
      {job?.steps
        .map((step) => (
          <SentEntry key={step.id} milestone={step} about={ordersOf(step.orderNumbers)} />
        ))
        .reverse()}
      {job ? (
        <TimelineEntry
          isLast
          title={`${t('orders.timeline.issued')} · ${t('jobs.orders', { count: job.orderCount })}`}
          icon="flag"
          tone="secondary"
          authorName={job.createdByName}
          at={job.createdAt}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </View>
  );
}
