import {
  orderMoveOf,
  prioritySchema,
  type Milestone,
  type OrderEdit,
  type OrderStatus,
  type WorkOrder,
} from '@road-inspect/domain';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PendingUpload } from '@/src/application/outbox/stored-work';
import { useLocalPhotos } from '@/src/hooks/photos/use-local-photos';
import { useFormat } from '@/src/hooks/use-format';
import { useAccount } from '@/src/hooks/use-session';
import type { Timeline } from '@/src/hooks/work-orders/use-work-order';
import { UnsentBadge } from '../../outbox/UnsentBadge';
import { AppText, QueryFallback, Row, Section } from '../../ui';
import { ORDER_STATUS_LOOKS } from '../OrderTags';
import { TimelineEntry, type EntryHeadline } from './TimelineEntry';

function headlineOf(t: TFunction, from: OrderStatus, to: OrderStatus): EntryHeadline {
  const move = orderMoveOf(from, to);
  if (move === 'note')
    return { title: t('orders.field.note'), icon: 'message-square', tone: 'secondary' };
  if (move === 'reopen')
    return { title: t('orders.timeline.reopened'), icon: 'rotate-ccw', tone: 'warning' };
  return { title: t(`terms.orderStatus.${to}`), ...ORDER_STATUS_LOOKS[to] };
}

function EditLine({ edit: { field, from, to } }: { edit: OrderEdit }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  function shown(value: string | null): string {
    if (field === 'dueDate') return value ? format.calendarDate(value) : t('orders.due.none');
    if (field === 'priority') return t(`terms.priority.${prioritySchema.parse(value)}`);
    return value ?? t('orders.unassigned');
  }
  const change = field === 'description' ? to || '—' : `${shown(from)} → ${shown(to)}`;
  return (
    <AppText variant="small" tone="secondary">
      <AppText variant="small" tone="muted">{`${t(`orders.field.${field}`)}: `}</AppText>
      {change}
    </AppText>
  );
}

/** `about` names the orders, in a job's timeline. */
export function SentEntry({
  milestone,
  about,
}: {
  milestone: Milestone;
  about?: string;
}): ReactNode {
  const { t } = useTranslation();
  const { edits, authorName, createdAt, note, photos, overtakenBy, intendedStatus } = milestone;
  function headline(): EntryHeadline {
    if (edits.length > 0)
      return { title: t('orders.timeline.edited'), icon: 'edit-2', tone: 'secondary' };
    if (!intendedStatus) return headlineOf(t, milestone.previousStatus, milestone.status);
    const status = t(`terms.orderStatus.${intendedStatus}`);
    return { title: t('orders.timeline.notApplied', { status }), icon: 'clock', tone: 'warning' };
  }
  return (
    <TimelineEntry
      {...headline()}
      authorName={authorName}
      at={createdAt}
      note={note}
      photos={photos}
    >
      {about ? (
        <AppText variant="label" tone="secondary">
          {about}
        </AppText>
      ) : null}
      {edits.map((edit) => (
        <EditLine key={edit.field} edit={edit} />
      ))}
      {overtakenBy && (
        <AppText variant="small" tone="warning" testID="timeline-late">
          {t(`orders.timeline.after.${overtakenBy}`)}
        </AppText>
      )}
    </TimelineEntry>
  );
}

export function UnsentEntry({ upload }: { upload: PendingUpload<'milestone'> }): ReactNode {
  const { t } = useTranslation();
  const { displayName } = useAccount().user;
  const photos = useLocalPhotos(upload.localPhotoPaths);
  const { basedOnStatus = 'open', status = basedOnStatus, note } = upload.payload;
  return (
    <TimelineEntry
      {...headlineOf(t, basedOnStatus, status)}
      authorName={displayName}
      at={upload.savedAt}
      note={note}
      photos={photos}
    >
      <Row>
        <UnsentBadge id={upload.id} />
      </Row>
    </TimelineEntry>
  );
}

interface OrderTimelineProps {
  order: WorkOrder;
  timeline: Timeline;
  unsent: readonly PendingUpload<'milestone'>[];
}

/** Latest first, so that what is still in the outbox is on top. */
export function OrderTimeline({
  order,
  timeline: { milestones, isWhole, query },
  unsent,
}: OrderTimelineProps): ReactNode {
  const { t } = useTranslation();
  // A milestone whose reply was lost is in both.
  const waiting = unsent.filter((upload) => !milestones.some(({ id }) => id === upload.payload.id));
  return (
    <Section title={t('orders.timeline.title')}>
      <View>
        {waiting.map((upload) => <UnsentEntry key={upload.id} upload={upload} />).reverse()}
        {milestones
          .map((milestone) => <SentEntry key={milestone.id} milestone={milestone} />)
          .reverse()}
        <TimelineEntry
          isLast
          title={t('orders.timeline.issued')}
          icon="flag"
          tone="secondary"
          authorName={order.createdByName}
          at={order.createdAt}
        />
      </View>
      {!isWhole && <QueryFallback query={query} />}
    </Section>
  );
}
