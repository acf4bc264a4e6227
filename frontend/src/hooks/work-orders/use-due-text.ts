import { daysClosedLate, daysUntilDue, DUE_SOON_DAYS, type WorkOrder } from '@road-inspect/domain';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/src/theme';
import { useFormat } from '../use-format';

/** When an order is due, in words and by how much it presses; for a closed one, when it closed. */
export function useDueText(
  order: Pick<WorkOrder, 'status' | 'dueDate' | 'closedAt' | 'closedOn'>,
  today: string,
): { text: string; tone: Tone } {
  const { t } = useTranslation();
  const format = useFormat();
  const days = daysUntilDue(order, today);
  const daysLate = order.status === 'done' ? daysClosedLate(order) : 0;
  if (daysLate > 0 && order.closedAt)
    return {
      text: `${format.date(order.closedAt)} · ${t('orders.due.late', { count: daysLate })}`,
      tone: 'warning',
    };
  if (days === null || order.dueDate === null)
    return {
      text: order.closedAt ? format.date(order.closedAt) : t('orders.due.none'),
      tone: 'muted',
    };
  if (days < 0) return { text: t('orders.due.overdueBy', { count: -days }), tone: 'danger' };
  if (days === 0) return { text: t('orders.due.today'), tone: 'warning' };
  if (days === 1) return { text: t('orders.due.tomorrow'), tone: 'secondary' };
  if (days <= DUE_SOON_DAYS)
    return { text: t('orders.due.inDays', { count: days }), tone: 'muted' };
  return { text: t('orders.due.on', { date: format.calendarDate(order.dueDate) }), tone: 'muted' };
}
