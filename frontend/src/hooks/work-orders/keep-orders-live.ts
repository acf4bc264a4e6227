import { SECOND_MS, type OutputOf } from '@road-inspect/domain';
import { router } from 'expo-router';
import i18next from 'i18next';
import { refetchOnEvents } from '@/src/application/live/refetch-on-events';
import type { Session } from '@/src/application/session/session';
import { keepMyOrdersOnPhone } from '@/src/application/work-orders/my-orders';
import { ORDER_KEYS, orderCacheOf } from '@/src/application/work-orders/order-cache';
import { showToast } from '@/src/context/overlays';
import { fieldWorkOf } from '../use-field-work';

function tellOfClosing({ workOrder }: OutputOf<'addMilestone'>): void {
  const news = workOrder.closedAt === null ? 'reopenedMeanwhile' : 'closedMeanwhile';
  showToast({
    tone: 'warning',
    message: i18next.t(`orders.${news}`, { number: workOrder.number }),
    action: {
      label: i18next.t('orders.view'),
      onPress: () => router.push(`/work-orders/${workOrder.id}`),
    },
  });
}

export function keepOrdersLive(session: Session): () => void {
  const cache = orderCacheOf(session);
  const stops = [
    keepMyOrdersOnPhone(session),
    session.live.on('work_order', (events) => cache.apply(events.map(({ record }) => record))),
    // An event changes a row at once, but only the server knows which rows now belong in a page.
    ...[ORDER_KEYS.lists, ORDER_KEYS.searches, ORDER_KEYS.team].map((key) =>
      refetchOnEvents(session, ['work_order'], key, SECOND_MS),
    ),
    refetchOnEvents(session, ['defect'], ORDER_KEYS.backlog, 3 * SECOND_MS),
    fieldWorkOf(session).outbox.onSent((sent) => {
      if (sent.kind !== 'milestone') return;
      const { workOrder, ...milestone } = sent.record;
      cache.applyOwn(workOrder, milestone);
      if (milestone.arrivedAfterClosing) tellOfClosing(sent.record);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
