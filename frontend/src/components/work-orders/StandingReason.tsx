import type { Milestone, OrderStatus } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { standingReason } from '@/src/application/work-orders/timeline';
import { useFormat } from '@/src/hooks/use-format';
import { AppText, Column } from '../ui';

/** Why an order is on hold, cancelled or reopened, so that nobody has to look for it in the timeline. */
export function StandingReason({
  status,
  milestones,
}: {
  status: OrderStatus;
  milestones: readonly Milestone[];
}): ReactNode {
  const format = useFormat();
  const reason = standingReason(status, milestones);
  if (!reason) return null;
  return (
    <Column gap={2} testID="order-standstill">
      <AppText numberOfLines={4}>{reason.note}</AppText>
      <AppText variant="caption" tone="muted">
        {`${reason.authorName} · ${format.dateTime(reason.createdAt)}`}
      </AppText>
    </Column>
  );
}
