import type { Defect, DefectDetail, ReviewStep } from '@road-inspect/domain';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { defectRecords } from '@/src/application/defects/defect-records';
import { unsentDefect } from '@/src/application/outbox/unsent-records';
import { sendReviewStep } from '@/src/application/review/send-review-step';
import { haptics } from '@/src/services/haptics';
import { useUnsentRecords } from '../outbox/use-field-work';
import { useRecord } from '../use-records';
import { useSession } from '../use-session';

export function useUnsentDefects(): Defect[] {
  return useUnsentRecords('defect', unsentDefect);
}

export interface DefectView {
  defect: Defect | undefined;
  /** Its `data` adds the history and sightings. */
  query: UseQueryResult<DefectDetail>;
  isUnsent: boolean;
}

export function useDefect(id: string | null): DefectView {
  const unsent = useUnsentDefects().find((defect) => defect.id === id);
  const { record, query } = useRecord(defectRecords, unsent ? null : id);
  return { defect: unsent ?? record, query, isUnsent: unsent !== undefined };
}

export function useReviewStep(id: string): UseMutationResult<Defect, Error, ReviewStep> {
  const session = useSession();
  return useMutation({
    mutationFn: (step: ReviewStep) => sendReviewStep(session, id, step),
    onSuccess: (_defect, { action }) =>
      action === 'rejected' ? haptics.warning() : haptics.success(),
    onError: haptics.error,
  });
}
