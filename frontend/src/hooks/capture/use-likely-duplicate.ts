import type { DefectType, LatLng } from '@road-inspect/domain';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { defineKey } from '@/src/application/cache/query-keys';
import {
  findDefectsAround,
  likelyDuplicateOf,
  roughly,
  type KnownDefect,
  type LikelyDuplicate,
} from '@/src/application/defects/find-open-defects';
import { useUnsentDefects } from '../defects/use-defect';
import { useOnline, useSession } from '../use-session';

const candidatesKey = defineKey<KnownDefect[], [LatLng | null, online: boolean]>(
  'duplicate-candidates',
);

/** Asks as soon as there is a pin, so that the answer is ready when a type is chosen. */
export function useLikelyDuplicate(
  ownId: string,
  type: DefectType | null,
  point: LatLng | null,
): LikelyDuplicate | undefined {
  const session = useSession();
  const unsent = useUnsentDefects();
  const centre = point && roughly(point);
  const { data: known = [] } = useQuery({
    queryKey: candidatesKey(centre, useOnline()),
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
