import type { OrderStatus, Priority } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/src/theme';
import { Tag, type IconName } from '../ui';

export const ORDER_STATUS_LOOKS: Record<OrderStatus, { icon: IconName; tone: Tone }> = {
  open: { icon: 'circle', tone: 'secondary' },
  in_progress: { icon: 'play', tone: 'info' },
  on_hold: { icon: 'pause', tone: 'warning' },
  done: { icon: 'check', tone: 'live' },
  cancelled: { icon: 'slash', tone: 'muted' },
};

const PRIORITY_LOOKS: Record<Priority, { icon: IconName; tone: Tone }> = {
  low: { icon: 'chevron-down', tone: 'muted' },
  medium: { icon: 'minus', tone: 'secondary' },
  high: { icon: 'chevron-up', tone: 'warning' },
  urgent: { icon: 'chevrons-up', tone: 'danger' },
};

export function OrderStatusTag({
  status,
  testID,
}: {
  status: OrderStatus;
  testID?: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Tag label={t(`terms.orderStatus.${status}`)} {...ORDER_STATUS_LOOKS[status]} testID={testID} />
  );
}

export function PriorityTag({ priority }: { priority: Priority }): ReactNode {
  const { t } = useTranslation();
  return <Tag label={t(`terms.priority.${priority}`)} {...PRIORITY_LOOKS[priority]} />;
}
