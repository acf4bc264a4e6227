import type { FormerMember } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/src/context/overlays';
import { useOrderChange } from '@/src/hooks/work-orders/use-order-change';
import { AssignmentSheet } from './AssignmentSheet';

interface ReassignSheetProps {
  holder: FormerMember;
  teamId: string;
  onClose(): void;
}

/** Moves all that one person holds in a team. */
export function ReassignSheet({ holder, teamId, onClose }: ReassignSheetProps): ReactNode {
  const { t } = useTranslation();
  const reassign = useOrderChange('reassignWorkOrders');

  function onSuccess({ count }: { count: number }): void {
    onClose();
    // None are left after a colleague's reassignment, or a first try whose reply was lost.
    const message =
      count > 0 ? t('orders.stranded.moved', { count }) : t('orders.stranded.noneLeft');
    showToast({ tone: count > 0 ? 'live' : 'info', message });
  }

  return (
    <AssignmentSheet
      title={t('orders.stranded.reassign', { count: holder.openOrders })}
      subject={t('orders.stranded.heldBy', { name: holder.displayName })}
      current={{ teamId, assigneeId: holder.id }}
      request={reassign}
      onChoose={(to) =>
        reassign.mutate({ fromTeamId: teamId, fromAssigneeId: holder.id, ...to }, { onSuccess })
      }
      onClose={onClose}
    />
  );
}
