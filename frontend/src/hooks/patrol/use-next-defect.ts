import { isOpenDefect, type LatLng } from '@road-inspect/domain';
import { defineKey } from '@/src/application/cache/query-keys';
import { defectsAround, type KnownDefect } from '@/src/application/defects/find-open-defects';
import type { Patrol } from '@/src/application/patrol/patrol-recorder';
import { AHEAD_M, nextAhead } from '@/src/application/patrol/patrol-track';
import { useUnsent } from '../outbox/use-field-work';
import { useRoughPosition } from '../use-position';
import { useServerOrPhone } from '../use-server-or-phone';
import { useSession } from '../use-session';

/** The defects around are looked up again after this far. */
const LOOK_AGAIN_M = 100;

const aroundKey = defineKey<KnownDefect[], [LatLng | null]>('patrol-defects');

/** The next open defect along the patrol's way that has not been answered for. */
export function useNextDefect({
  fixes,
  answers,
}: Patrol): ReturnType<typeof nextAhead<KnownDefect>> {
  const session = useSession();
  const centre = useRoughPosition(LOOK_AGAIN_M);
  const { data: around = [] } = useServerOrPhone(
    aroundKey(centre),
    centre && defectsAround(session, centre, AHEAD_M + LOOK_AGAIN_M),
  );
  const withdrawnIds = useUnsent('defect_update').flatMap(({ payload }) =>
    payload.kind === 'withdraw' ? payload.defectId : [],
  );
  return nextAhead(
    fixes,
    around.filter(
      (defect) =>
        isOpenDefect({ withdrawn: null, ...defect }) &&
        !answers[defect.id] &&
        !withdrawnIds.includes(defect.id),
    ),
  );
}
