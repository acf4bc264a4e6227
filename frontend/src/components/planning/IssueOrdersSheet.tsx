import type { BacklogDefect, IssueResult } from '@road-inspect/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/src/context/overlays';
import { useLastingSave } from '@/src/hooks/use-lasting-save';
import { usePlannedOrders, type OrderPlan } from '@/src/hooks/planning/use-planned-orders';
import { useAccount } from '@/src/hooks/use-session';
import { useOrderChange } from '@/src/hooks/work-orders/use-order-change';
import { Button, ErrorNotice, Sheet } from '../ui';
import { IssueResults } from './IssueResults';
import { OrderPlanFields } from './OrderPlanFields';

interface IssueOrdersSheetProps {
  defects: readonly BacklogDefect[];
  onIssued: () => void;
  onClose: () => void;
}

/** Who is to do them and when, and then what became of each. Closed during a save, it comes back with the answer. */
export function IssueOrdersSheet({ defects, onIssued, onClose }: IssueOrdersSheetProps): ReactNode {
  const { t } = useTranslation();
  const { teamId } = useAccount().user;
  const issue = useOrderChange('issueWorkOrders');
  const [plan, setPlan] = useState<OrderPlan>({ teamId, assigneeId: null, dueDate: null });
  const [isPutAside, setPutAside] = useState(false);
  const items = usePlannedOrders(defects, plan);
  const titleOf = (results: IssueResult[]): string =>
    t('planning.issued', {
      issued: results.filter(({ workOrder }) => workOrder).length,
      total: defects.length,
    });
  const send = useLastingSave(issue, {
    onSaved: onIssued,
    onSavedElsewhere: ({ results }) =>
      showToast({
        tone: results.some(({ problem }) => problem) ? 'warning' : 'live',
        message: titleOf(results),
      }),
  });

  if (issue.data)
    return (
      <Sheet
        isOpen
        title={titleOf(issue.data.results)}
        onClose={onClose}
        footer={<Button label={t('common.done')} onPress={onClose} testID="planning-done" />}
      >
        <IssueResults defects={defects} results={issue.data.results} onLeave={onClose} />
      </Sheet>
    );
  function submit(): void {
    setPutAside(false);
    send({ items });
  }
  const footer = (
    <>
      <ErrorNotice error={issue.error} />
      <Button
        icon="send"
        label={t('planning.issue', { count: defects.length })}
        status={issue.status}
        onPress={submit}
        testID="planning-issue"
      />
    </>
  );
  return (
    <Sheet
      isOpen={!(isPutAside && issue.isPending)}
      title={t('planning.assign')}
      onClose={issue.isPending ? () => setPutAside(true) : onClose}
      footer={footer}
    >
      <OrderPlanFields plan={plan} onChange={(patch) => setPlan({ ...plan, ...patch })} />
    </Sheet>
  );
}
