import {
  isOpenOrderStatus,
  LIMITS,
  mayMoveOrder,
  moveNeedsNote,
  statusesOpenTo,
  toTimestamp,
  type WorkOrder,
} from '@road-inspect/domain';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Draft } from '@/src/application/outbox/draft';
import {
  changeFrom,
  completeMilestoneSchema,
  milestoneForm,
  moveOf,
  resumedChange,
  type MilestoneFields,
} from '@/src/application/work-orders/milestone-form';
import { standingReason } from '@/src/application/work-orders/timeline';
import { useDraft, useDraftForm } from '@/src/hooks/capture/use-draft';
import { useAccount, useSession } from '@/src/hooks/use-session';
import { useUnsentMilestones } from '@/src/hooks/work-orders/use-unsent-milestones';
import { useTimeline } from '@/src/hooks/work-orders/use-work-order';
import { DraftPage } from '../../capture/DraftPage';
import { PhotoField } from '../../capture/PhotoField';
import { SeenAtNotice } from '../../capture/SeenAtNotice';
import { Card, EmptyNotice, Notice, Page, Row, SelectField, Spinner, TextField } from '../../ui';
import { OrderRoute, returnToOrder } from '../OrderRoute';
import { OrderStatusTag } from '../OrderTags';
import { StandingReason } from '../StandingReason';

function MilestoneForm({
  order,
  draft,
}: {
  order: WorkOrder;
  draft: Draft<'milestone', MilestoneFields>;
}): ReactNode {
  const { t } = useTranslation();
  const { now } = useSession();
  const { user } = useAccount();
  const phase = useStore(draft.store, (state) => state.phase);
  const form = useDraftForm(draft, {
    schema: completeMilestoneSchema,
    messages: { note: t('orders.fault.note_required'), photos: t('orders.fault.nothing_to_add') },
  });
  const { status: current } = useUnsentMilestones(order);
  const isOpen = isOpenOrderStatus(current);
  // Cancelling and reopening need the server's answer, so they are not offered here.
  const offered = isOpen
    ? statusesOpenTo(user, { ...order, status: current }).filter((status) => status !== 'cancelled')
    : [];
  const basis = { basedOnStatus: current, basedOnVersion: order.version };
  const { milestones } = useTimeline(order);

  const linkedStatus = useLocalSearchParams<{ status?: string }>().status;
  const chooseOnOpening = useEffectEvent(() => {
    const status = offered.find((choice) => choice === linkedStatus);
    const drafted = draft.store.getState().fields.change;
    const change = status ? changeFrom(basis, status) : resumedChange(drafted, basis);
    draft.autofill({ change });
    // An old draft's photo dates neither another step, nor work on an order that has since moved on.
    if (change?.status !== drafted?.status || change?.basedOnVersion !== drafted?.basedOnVersion)
      draft.dateAt(now());
  });
  useEffect(() => chooseOnOpening(), [draft]);

  const { change, note } = form.values;
  const move = moveOf(form.values);

  async function submit(): Promise<void> {
    const payload = {
      id: draft.id,
      workOrderId: order.id,
      ...basis,
      ...change,
      note,
      capturedAt: toTimestamp(form.values.photos.length > 0 ? draft.seenAt() : now()),
    };
    if (await form.save(payload)) returnToOrder(order.id);
  }

  return (
    <DraftPage
      heading={{
        eyebrow: t('orders.numbered', { number: order.number }),
        title: t('orders.addMilestone'),
        subtitle: order.title,
      }}
      draft={draft}
      form={form}
      labels={{}}
      saveLabel={t('common.save')}
      onSave={submit}
      testID="milestone-form"
      saveTestID="milestone-save"
    >
      {standingReason(current, milestones) && (
        <Card edge="warning">
          <Row>
            <OrderStatusTag status={current} />
          </Row>
          <StandingReason status={current} milestones={milestones} />
        </Card>
      )}
      {isOpen ? (
        <SelectField
          label={t('orders.field.status')}
          hint={move === 'finish' && order.defect ? t('orders.milestone.finishHint') : undefined}
          choices={offered.map((value) => ({ value, label: t(`terms.orderStatus.${value}`) }))}
          value={change?.status ?? current}
          onChange={(status) => draft.edit({ change: changeFrom(basis, status) })}
          testID="milestone-status"
        />
      ) : (
        phase === 'editing' && (
          <Notice message={t('orders.milestone.closed')} testID="milestone-closed" />
        )
      )}
      <PhotoField draft={draft} />
      <SeenAtNotice draft={draft} />
      <TextField
        multiline
        label={t(moveNeedsNote(move) ? 'orders.field.reason' : 'orders.field.note')}
        {...form.text('note')}
        maxLength={LIMITS.noteLength}
        testID="milestone-note"
      />
    </DraftPage>
  );
}

function DraftedMilestone({ latest }: { latest: WorkOrder }): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  // An order handed to another team meanwhile stays as it was here, so that what is typed can be saved.
  const [order, setOrder] = useState(latest);
  if (order.version < latest.version && mayMoveOrder(user, latest, 'note')) setOrder(latest);
  const draft = useDraft(milestoneForm(order.id));
  if (!mayMoveOrder(user, order, 'note')) {
    return (
      <Page>
        <EmptyNotice
          icon="lock"
          title={t('orders.otherTeam', { team: order.teamName })}
          testID="state-forbidden"
        />
      </Page>
    );
  }
  if (draft) return <MilestoneForm key={draft.id} order={order} draft={draft} />;
  return (
    <Page>
      <Spinner />
    </Page>
  );
}

export function MilestoneScreen(): ReactNode {
  return <OrderRoute>{(order) => <DraftedMilestone key={order.id} latest={order} />}</OrderRoute>;
}
