import {
  proposeOrder,
  TERMS,
  type Assignment,
  type BacklogDefect,
  type NewWorkOrder,
} from '@road-inspect/domain';
import { useMemo } from 'react';
import { newId } from '@/src/services/new-id';
import { useFormat } from '../use-format';
import { useOrgDate } from '../use-org-date';

/** Who is to do some orders. With no date, each gets the one proposed for its severity. */
export interface OrderPlan extends Assignment {
  dueDate: string | null;
}

/** The ids last as long as the choices do, so that trying again after a lost reply doubles nothing. */
export function usePlannedOrders(
  defects: readonly BacklogDefect[],
  { teamId, assigneeId, dueDate }: OrderPlan,
): NewWorkOrder[] {
  const { language } = useFormat();
  const today = useOrgDate();
  return useMemo(
    () =>
      defects.map((defect) => {
        const proposed = proposeOrder(defect, TERMS[language], today);
        return {
          ...proposed,
          id: newId(),
          defectId: defect.id,
          teamId,
          assigneeId,
          dueDate: dueDate ?? proposed.dueDate,
        };
      }),
    [defects, language, today, teamId, assigneeId, dueDate],
  );
}
