import type { FormerMember, Today } from '@road-inspect/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TaskCard } from '../../ui';
import { ReassignSheet } from '../form/ReassignSheet';

/** A card for each person who still holds orders that they can no longer work on. */
export function StrandedOrdersCards({ today }: { today: Today }): ReactNode {
  const { t } = useTranslation();
  const [moving, setMoving] = useState<{ holder: FormerMember; teamId: string } | null>(null);
  return (
    <>
      {today.orders.teams?.flatMap(({ id: teamId, name: team, formerMembers }) =>
        formerMembers.map((holder) => (
          <TaskCard
            key={`${teamId} ${holder.id}`}
            icon="user-x"
            tone="warning"
            isPressing
            eyebrow={t('orders.stranded.title')}
            title={t('orders.stranded.holds', {
              count: holder.openOrders,
              name: holder.displayName,
            })}
            hint={t(holder.isSuspended ? 'orders.stranded.suspended' : 'orders.stranded.left', {
              team,
            })}
            action={{
              icon: 'users',
              label: t('orders.stranded.reassign', { count: holder.openOrders }),
              onPress: () => setMoving({ holder, teamId }),
            }}
            testID={`today-stranded-${holder.id}`}
          />
        )),
      )}
      {moving && <ReassignSheet {...moving} onClose={() => setMoving(null)} />}
    </>
  );
}
