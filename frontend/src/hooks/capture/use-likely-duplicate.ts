import type { DefectType, LatLng } from '@road-inspect/domain';
import { defineKey } from '@/src/application/cache/query-keys';
import {
  defectsAround,
  likelyDuplicateOf,
  roughly,
  type KnownDefect,
  type LikelyDuplicate,
} from '@/src/application/defects/find-open-defects';
import { useUnsentDefects } from '../defects/use-defect';
import { useServerOrPhone } from '../use-server-or-phone';
import { useSession } from '../use-session';

const candidatesKey = defineKey<KnownDefect[], [LatLng | null]>('duplicate-candidates');

/** Asks as soon as there is a pin, so that the answer is ready when a type is chosen. */
export function useLikelyDuplicate(
  ownId: string,
  type: DefectType | null,
  point: LatLng | null,
): LikelyDuplicate | undefined {
  const session = useSession();
  const unsent = useUnsentDefects();
  const centre = point && roughly(point);
  const { data: known = [] } = useServerOrPhone(
    candidatesKey(centre),
    centre && defectsAround(session, centre),
  );
  if (!type || !point) return undefined;
  return likelyDuplicateOf(
    type,
    point,
    [...known, ...unsent].filter(({ id }) => id !== ownId),
  );
}
