import {
  isOpenOrderStatus,
  LIMITS,
  mayMoveOrder,
  milestoneFault,
  moveNeedsNote,
  orderMoveOf,
  orderStatusSchema,
  statusesOpenTo,
  toTimestamp,
  type OrderStatus,
  type WorkOrder,
} from '@road-inspect/domain';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useStore } from 'zustand';
import type { Draft } from '@/src/application/outbox/draft';
import { useDraft, useSaveDraft } from '@/src/hooks/use-draft';
import { useAccount, useSession } from '@/src/hooks/use-session';
import { useUnsentMilestones } from '@/src/hooks/work-orders/use-unsent-milestones';
import { DraftNotice } from '../../capture/DraftNotice';
import { PhotoField } from '../../capture/PhotoField';
import { SaveFooter } from '../../capture/SaveFooter';
import { BlankSlate, Notice, Page, SelectField, Spinner, TextField } from '../../ui';
import { OrderRoute, returnToOrder } from '../OrderRoute';

/** A change of status keeps the status and version that it was chosen from. Null is a note alone. */
const fieldsSchema = z.object({
  change: z
    .object({
      basedOnStatus: orderStatusSchema,
      basedOnVersion: z.int(),
      status: orderStatusSchema,
    })
    .nullable(),
  note: z.string(),
});
type Fields = z.infer<typeof fieldsSchema>;

function MilestoneForm({
  order,
  draft,
}: {
  order: WorkOrder;
  draft: Draft<'milestone', Fields>;
}): ReactNode {
  const { t } = useTranslation();
  const { now } = useSession();
  const { user } = useAccount();
  const save = useSaveDraft(draft);
  const { fields, photos, phase } = useStore(draft.store);
  const [hasTriedSaving, setTriedSaving] = useState(false);
  const { status: current } = useUnsentMilestones(order);
  const isOpen = isOpenOrderStatus(current);
  // Cancelling and reopening need the server's answer, so they are not offered here.
  const offered = isOpen
    ? statusesOpenTo(user, { ...order, status: current }).filter((status) => status !== 'cancelled')
    : [];
  const basis = { basedOnStatus: current, basedOnVersion: order.version };
  const changeTo = (status: OrderStatus): Fields['change'] =>
    status === current ? null : { ...basis, status };

  const linkedStatus = useLocalSearchParams<{ status?: string }>().status;
  const takeLinkedStatus = useEffectEvent(() => {
    const status = offered.find((choice) => choice === linkedStatus);
    if (status) draft.autofill({ change: changeTo(status) });
  });
  useEffect(() => takeLinkedStatus(), [draft]);

  const { change, note } = fields;
  const move = change ? orderMoveOf(change.basedOnStatus, change.status) : 'note';
  const fault = milestoneFault(move, note, photos.length);
  const obstacle = hasTriedSaving && fault ? t(`orders.fault.${fault}`) : undefined;

  async function submit(): Promise<void> {
    setTriedSaving(true);
    if (fault) return;
    const payload = {
      id: draft.id,
      workOrderId: order.id,
      ...basis,
      ...change,
      note,
      capturedAt: toTimestamp(now()),
    };
    if (await save.run(payload)) returnToOrder(order.id);
  }

  return (
    <Page
      heading={{
        eyebrow: t('orders.numbered', { number: order.number }),
        title: t('orders.addMilestone'),
        subtitle: order.title,
      }}
      footer={
        <SaveFooter
          draft={draft}
          save={save}
          label={t('common.save')}
          onPress={() => void submit()}
          obstacle={obstacle}
          testID="milestone-save"
        />
      }
      testID="milestone-form"
    >
      <DraftNotice draft={draft} />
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
        value={note}
        onChangeText={(text) => draft.edit({ note: text })}
        maxLength={LIMITS.noteLength}
        error={fault === 'note_required' ? obstacle : undefined}
        testID="milestone-note"
      />
    </Page>
  );
}

function DraftedMilestone({ order }: { order: WorkOrder }): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const draft = useDraft<'milestone', Fields>({
    kind: 'milestone',
    href: `/work-orders/${order.id}/milestone`,
    schema: fieldsSchema,
    initial: { change: null, note: '' },
    maxPhotos: LIMITS.milestonePhotos,
  });
  if (!mayMoveOrder(user, order, 'note')) {
    return (
      <Page>
        <BlankSlate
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
