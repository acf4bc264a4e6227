import { proposeOrder, TERMS, type Assignment, type BacklogDefect } from '@road-inspect/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/src/hooks/use-format';
import { useOrgDate } from '@/src/hooks/use-org-date';
import { useAccount } from '@/src/hooks/use-session';
import { useOrderChange } from '@/src/hooks/work-orders/use-order-change';
import { newId } from '@/src/services/new-id';
import { Button, DateField, ErrorNotice, Field, Sheet } from '../ui';
import { AssignmentPicker } from '../work-orders/form/AssignmentPicker';
import { IssueResults } from './IssueResults';

interface IssueOrdersSheetProps {
  defects: readonly BacklogDefect[];
  onIssued: () => void;
  onClose: () => void;
}

/** One assignee and one date for all, and then what became of each. */
export function IssueOrdersSheet({ defects, onIssued, onClose }: IssueOrdersSheetProps): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { language } = useFormat();
  const today = useOrgDate();
  const issue = useOrderChange('issueWorkOrders');
  const [assignment, setAssignment] = useState<Assignment>({
    teamId: user.teamId,
    assigneeId: null,
  });
  const [dueDate, setDueDate] = useState(
    () =>
      defects.map((defect) => proposeOrder(defect, TERMS[language], today).dueDate).sort()[0] ??
      null,
  );
  // The ids last as long as the choices do, so that trying again after a lost reply doubles nothing.
  const items = useMemo(
    () =>
      defects.map((defect) => ({
        ...proposeOrder(defect, TERMS[language], today),
        id: newId(),
        defectId: defect.id,
        ...assignment,
        dueDate,
      })),
    [defects, language, today, assignment, dueDate],
  );

  if (issue.data) {
    const count = issue.data.results.filter(({ workOrder }) => workOrder !== null).length;
    return (
      <Sheet
        isOpen
        title={t('planning.issued', { issued: count, total: defects.length })}
        onClose={onClose}
        footer={<Button label={t('common.done')} onPress={onClose} testID="planning-done" />}
      >
        <IssueResults defects={defects} results={issue.data.results} onLeave={onClose} />
      </Sheet>
    );
  }
  const label = t('planning.issue', { count: defects.length });
  const footer = (
    <>
      <ErrorNotice error={issue.error} />
      <Button
        icon="send"
        label={label}
        status={issue.status}
        onPress={() => issue.mutate({ items }, { onSuccess: onIssued })}
        testID="planning-issue"
      />
    </>
  );
  return (
    <Sheet isOpen title={t('planning.assign')} onClose={onClose} footer={footer}>
      <DateField
        label={t('orders.field.dueDate')}
        hint={t('planning.dateHint')}
        value={dueDate}
        earliest={today}
        onChange={setDueDate}
        onClear={() => setDueDate(null)}
        testID="planning-due"
      />
      <Field label={t('orders.field.assignee')}>
        <AssignmentPicker value={assignment} onChange={setAssignment} />
      </Field>
    </Sheet>
  );
}
