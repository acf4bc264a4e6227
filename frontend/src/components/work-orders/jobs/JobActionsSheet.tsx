import { isOpenOrderStatus, type WorkOrder } from '@road-inspect/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/src/context/overlays';
import { useOrdersMovedTo } from '@/src/hooks/jobs/use-job-steps';
import { useMay } from '@/src/hooks/use-session';
import { Card, LinkRow, Sheet } from '../../ui';
import { JobEditSheet, JobReasonSheet } from './JobChangeSheets';

interface JobActionsSheetProps {
  jobId: string;
  orders: readonly WorkOrder[];
  picked: readonly number[] | undefined;
  onHold: () => void;
  onChanged: () => void;
  onClose: () => void;
}

const LOOKS = {
  edit: { icon: 'users', tone: 'secondary' },
  on_hold: { icon: 'pause', tone: 'warning' },
  open: { icon: 'rotate-ccw', tone: 'warning' },
  cancelled: { icon: 'slash', tone: 'danger' },
} as const;
type JobAction = keyof typeof LOOKS;

/** What is seldom done to a job. Each row says how many orders it would change. */
export function JobActionsSheet({
  jobId,
  orders,
  picked,
  onHold,
  onChanged,
  onClose,
}: JobActionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const mayManage = useMay('manage_work_order');
  const movedTo = useOrdersMovedTo(orders, picked);
  // The orders are kept as they were when the action was chosen, which is what the user saw.
  const [chosen, setChosen] = useState<{
    action: Exclude<JobAction, 'on_hold'>;
    orders: WorkOrder[];
  } | null>(null);
  const editable = orders.filter(
    ({ number, status }) =>
      mayManage && isOpenOrderStatus(status) && (picked?.includes(number) ?? true),
  );

  function choose(action: JobAction, affected: WorkOrder[]): void {
    if (action !== 'on_hold') return setChosen({ action, orders: affected });
    onClose();
    onHold();
  }

  function finish(count: number): void {
    showToast({ tone: 'live', message: t('jobs.changed', { count }) });
    onChanged();
    onClose();
  }

  if (chosen) {
    const change = { jobId, orders: chosen.orders, onDone: finish, onClose };
    return chosen.action === 'edit' ? (
      <JobEditSheet {...change} />
    ) : (
      <JobReasonSheet {...change} status={chosen.action} />
    );
  }
  return (
    <Sheet isOpen title={t('jobs.actions')} onClose={onClose}>
      <Card padding="none">
        {(Object.keys(LOOKS) as JobAction[]).map((action) => {
          const affected = action === 'edit' ? editable : movedTo(action);
          return (
            affected.length > 0 && (
              <LinkRow
                key={action}
                {...LOOKS[action]}
                title={t(`jobs.action.${action}`)}
                hint={t('jobs.orders', { count: affected.length })}
                onPress={() => choose(action, affected)}
                testID={`job-action-${action}`}
              />
            )
          );
        })}
      </Card>
    </Sheet>
  );
}
