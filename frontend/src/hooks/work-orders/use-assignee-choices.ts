import { useTranslation } from 'react-i18next';
import { NOBODY } from '@/src/application/work-orders/list-choices';
import { useAccount } from '../use-session';
import { useTeam } from './use-team';

/** Whom the list of orders can be narrowed to: nobody, or a member of the user's team. */
export function useAssigneeChoices(): { value: string; label: string }[] {
  const { t } = useTranslation();
  const team = useTeam(useAccount().user.teamId).data ?? [];
  return [
    { value: NOBODY, label: t('orders.unassigned') },
    ...team.map(({ id, displayName }) => ({ value: id, label: displayName })),
  ];
}
