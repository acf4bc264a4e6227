import {
  isOpenOrderStatus,
  LIMITS,
  mayMoveOrder,
  moveNeedsNote,
  statusesOpenTo,
  toTimestamp,
  type OrderStatus,
  type WorkOrder,
} from '@road-inspect/domain';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Draft } from '@/src/application/outbox/draft';
import {
  completeMilestoneSchema,
  milestoneForm,
  moveOf,
  type MilestoneFields,
} from '@/src/application/work-orders/milestone-form';
import { useDraft, useDraftForm } from '@/src/hooks/capture/use-draft';
import { useAccount, useSession } from '@/src/hooks/use-session';
import { useUnsentMilestones } from '@/src/hooks/work-orders/use-unsent-milestones';
import { DraftPage } from '../../capture/DraftPage';
import { PhotoField } from '../../capture/PhotoField';
import { EmptyState, Notice, Page, SelectField, Spinner, TextField } from '../../ui';
import { OrderRoute, returnToOrder } from '../OrderRoute';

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
  const changeTo = (status: OrderStatus): MilestoneFields['change'] =>
    status === current ? null : { ...basis, status };

  const linkedStatus = useLocalSearchParams<{ status?: string }>().status;
  const takeLinkedStatus = useEffectEvent(() => {
    const status = offered.find((choice) => choice === linkedStatus);
    if (status) draft.autofill({ change: changeTo(status) });
  });
  useEffect(() => takeLinkedStatus(), [draft]);

  const { change, note } = form.values;
  const move = moveOf(form.values);

  async function submit(): Promise<void> {
    const payload = {
      id: draft.id,
      workOrderId: order.id,
      ...basis,
      ...change,
      note,
      capturedAt: toTimestamp(now()),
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
      {isOpen ? (
        <SelectField
          label={t('orders.field.status')}
          hint={move === 'finish' && order.defect ? t('orders.milestone.finishHint') : undefined}
          choices={offered.map((value) => ({ value, label: t(`terms.orderStatus.${value}`) }))}
          value={change?.status ?? current}
          onChange={(status) => draft.edit({ change: changeTo(status) })}
          testID="milestone-status"
        />
      ) : (
        phase === 'editing' && (
          <Notice message={t('orders.milestone.closed')} testID="milestone-closed" />
        )
      )}
      <PhotoField draft={draft} />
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

function DraftedMilestone({ order }: { order: WorkOrder }): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const draft = useDraft(milestoneForm(order.id));
  if (!mayMoveOrder(user, order, 'note')) {
    return (
      <Page>
        <EmptyState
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
  return <OrderRoute>{(order) => <DraftedMilestone order={order} />}</OrderRoute>;
}
