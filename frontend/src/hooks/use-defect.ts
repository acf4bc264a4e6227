import {
  distanceM,
  defectComparator,
  NEARBY_RADIUS_M,
  type Defect,
  type DefectDetail,
  type Page,
  type ReviewStep,
} from '@road-inspect/domain';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { defectCacheOf, defectKeys } from '@/src/application/defects/defect-cache';
import { sendReviewStep } from '@/src/application/defects/send-review-step';
import { newerOf } from '@/src/application/live/newer';
import type { Session } from '@/src/application/session/session';
import { haptics } from '@/src/services/haptics';
import { fieldWorkOf } from './use-field-work';
import { useKnownDefects } from './use-known-defects';
import { useSession } from './use-session';
import { useUnsentDefects } from './use-unsent-defects';

export function keepDefectsLive(session: Session): () => void {
  const cache = defectCacheOf(session);
  return fieldWorkOf(session).outbox.onSent((sent) => {
    if (sent.kind === 'defect') cache.accept([sent.record]);
  });
}

export interface DefectView {
  /** At once, from a list or the outbox, where the phone has it already. */
  defect: Defect | undefined;
  /** Its `data` adds the history and sightings. */
  query: UseQueryResult<DefectDetail>;
  isUnsent: boolean;
}

export function useDefect(wantedId: string | null): DefectView {
  const id = wantedId ?? '';
  const session = useSession();
  const unsent = useUnsentDefects().find((defect) => defect.id === id);
  const isUnsent = unsent !== undefined;
  const query = useQuery({
    queryKey: defectKeys.detail(id),
    queryFn: ({ signal }) => session.api.getDefect({ id }, { signal }),
    enabled: wantedId !== null && !isUnsent,
  });
  const knownDefects = useKnownDefects();
  const known = useMemo(
    () => (isUnsent ? undefined : knownDefects().get(id)),
    [knownDefects, id, isUnsent],
  );
  const cache = defectCacheOf(session);
  const changed = useSyncExternalStore(cache.onChange, () => cache.latestOf(id));
  const copies = [unsent, known, changed, query.data].filter((copy) => copy !== undefined);
  const defect = copies.reduce<Defect | undefined>(newerOf, undefined);
  return { defect, query, isUnsent };
}

/** One page of the other defects within 25 m. When the server cannot be asked, those that the phone knows of. */
export function useNearbyDefects(
  defect: Defect,
  cursor?: string,
): {
  items: Defect[] | undefined;
  nextCursor: string | null;
  query: UseQueryResult<Page<Defect>>;
  isPartial: boolean;
} {
  const session = useSession();
  const { id, lat, lng } = defect;
  const query = useQuery({
    queryKey: [...defectKeys.nearby(id), cursor ?? null],
    queryFn: ({ signal }) => session.api.listNearbyDefects({ id, cursor }, { signal }),
  });
  const { data, isError } = query;
  const known = useKnownDefects();
  const isPartial = !data && isError && cursor === undefined;
  const items = useMemo(() => {
    if (!isPartial) return data?.items;
    return [...known().values()]
      .filter((other) => other.id !== id && distanceM({ lat, lng }, other) <= NEARBY_RADIUS_M)
      .sort(defectComparator({}));
  }, [known, data, isPartial, id, lat, lng]);
  return { items, nextCursor: data?.nextCursor ?? null, query, isPartial };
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
