import { distanceM, type LatLng } from '@road-inspect/domain';
import { useTranslation } from 'react-i18next';
import { awayText } from '@/src/hooks/defects/use-defect-words';
import { useFormat } from '@/src/hooks/use-format';
import { useRoughPosition } from '@/src/hooks/use-position';

const STEP_M = 5;

/** "120 m away", or null while the user's position is unknown. */
export function useDistanceAway(place: LatLng): string | null {
  const { t } = useTranslation();
  const format = useFormat();
  const position = useRoughPosition(STEP_M);
  return position && awayText(t, format, distanceM(position, place));
}
