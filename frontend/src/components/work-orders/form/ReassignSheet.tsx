import type { FormerMember } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderChange } from '@/src/hooks/work-orders/use-order-change';
import { AssignmentSheet, assignedText } from './AssignmentSheet';

interface ReassignSheetProps {
  holder: FormerMember;
  teamId: string;
  onClose(): void;
}

/** Moves all that one person holds in a team. */
export function ReassignSheet({ holder, teamId, onClose }: ReassignSheetProps): ReactNode {
  const { t } = useTranslation();
  const reassign = useOrderChange('reassignWorkOrders');

  return (
    <AssignmentSheet
      title={t('orders.stranded.reassign', { count: holder.openOrders })}
      subject={t('orders.stranded.heldBy', { name: holder.displayName })}
      current={{ teamId, assigneeId: holder.id }}
      mutation={reassign}
      requestFor={(to) => ({ fromTeamId: teamId, fromAssigneeId: holder.id, ...to })}
      outcomeOf={({ count }) => assignedText(t, count)}
      onClose={onClose}
    />
  );
}
