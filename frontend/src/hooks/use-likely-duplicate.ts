import type { DefectType, LatLng } from '@road-inspect/domain';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import {
  findDefectsAround,
  likelyDuplicateOf,
  roughly,
  type LikelyDuplicate,
} from '@/src/application/nearby/find-open-defects';
import { useOnline, useSession } from './use-session';
import { useUnsentDefects } from './use-unsent-defects';

/** Asks as soon as there is a pin, so that the answer is at hand when a type is chosen. */
export function useLikelyDuplicate(
  ownId: string,
  type: DefectType | null,
  point: LatLng | null,
): LikelyDuplicate | undefined {
  const session = useSession();
  const unsent = useUnsentDefects();
  const centre = point && roughly(point);
  const { data: known = [] } = useQuery({
    queryKey: ['duplicate-candidates', centre, useOnline()],
    queryFn: centre ? () => findDefectsAround(session, centre) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  if (!type || !point) return undefined;
  return likelyDuplicateOf(
    type,
    point,
    [...known, ...unsent].filter(({ id }) => id !== ownId),
  );
}
