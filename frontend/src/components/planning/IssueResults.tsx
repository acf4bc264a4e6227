import { Problem, type BacklogDefect, type IssueResult } from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '@/src/hooks/use-error-text';
import { placeText } from '@/src/i18n/place-text';
import { Card, LinkRow } from '../ui';
import { openOrder } from '../work-orders/OrderCard';

interface IssueResultsProps {
  defects: readonly BacklogDefect[];
  /** In the order of `defects`. */
  results: readonly IssueResult[];
  onLeave: () => void;
}

/** Each row leads to the new order, to the one that was there first, or else to the defect. */
export function IssueResults({ defects, results, onLeave }: IssueResultsProps): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  return (
    <Card padding="none">
      {defects.map((defect, index) => {
        const { workOrder, problem } = results[index] ?? {};
        const orderId = workOrder?.id ?? problem?.details?.workOrderId;
        const open = (): void => {
          onLeave();
          if (typeof orderId === 'string') openOrder(orderId);
          else router.push(`/defects/${defect.id}`);
        };
        return (
          <LinkRow
            key={defect.id}
            icon={workOrder ? 'check' : 'alert-triangle'}
            tone={workOrder ? 'live' : 'warning'}
            title={
              workOrder?.title ??
              [t(`terms.defectType.${defect.type}`), placeText(t, defect)]
                .filter(Boolean)
                .join(' · ')
            }
            hint={
              workOrder
                ? `#${workOrder.number} · ${workOrder.assigneeName ?? t('orders.unassigned')}`
                : errorText(problem && new Problem(409, problem))
            }
            onPress={open}
            testID={`planning-result-${defect.id}`}
          />
        );
      })}
    </Card>
  );
}
