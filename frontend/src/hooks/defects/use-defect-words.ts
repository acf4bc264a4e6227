import {
  bearingDegrees,
  compassPointOf,
  defectNumberText,
  distanceM,
  isProblem,
  REJECT_PRESETS,
  type Defect,
  type DefectPage,
  type LatLng,
} from '@road-inspect/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { Formats } from '@/src/i18n/formats';
import { placeText } from '@/src/i18n/place-text';
import { useErrorText } from '../use-error-text';

/** Such as "Pothole · D-1042". An unsent report has no number yet. */
export function defectTitle(
  t: TFunction,
  { type, number }: { type: Defect['type']; number: Defect['number'] | undefined },
): string {
  return [t(`terms.defectType.${type}`), defectNumberText(number)].filter(Boolean).join(' · ');
}

export function roadText(
  t: TFunction,
  defect: Pick<Defect, 'roadId' | 'roadName' | 'nearName' | 'version'>,
): string {
  // The server finds the road, so an unsent report has none yet.
  if (defect.version === 0) return t('defects.roadOnceSent');
  return (
    placeText(t, defect) ?? t(defect.roadId === null ? 'defects.offNetwork' : 'common.unnamedRoad')
  );
}

export function reasonText(t: TFunction, reason: string): string {
  const preset = REJECT_PRESETS.find((code) => code === reason);
  return preset ? t(`terms.rejectReason.${preset}`) : reason;
}

/** Nearer than this, a direction is only the GPS's own error. */
export const HERE_M = 5;

/** Such as "120 m away", or "Right here". */
export function awayText(t: TFunction, format: Formats, metres: number): string {
  return metres < HERE_M
    ? t('defects.here')
    : t('map.panel.away', { distance: format.distance(metres) });
}

/** Such as "120 m north-east", or "Right here". */
export function directionText(t: TFunction, format: Formats, from: LatLng, to: LatLng): string {
  if (distanceM(from, to) < HERE_M) return t('defects.here');
  const point = compassPointOf(bearingDegrees(from, to));
  return `${format.distance(distanceM(from, to))} ${t(`defects.compass.${point}`)}`;
}

/** Values for a sentence with a total in it, which past the counted limit reads "10,000+". */
export function totalValues(
  format: Formats,
  { total, totalIsExact }: Pick<DefectPage, 'total' | 'totalIsExact'>,
): { count: number; total: string } {
  return { count: total, total: `${format.number(total)}${totalIsExact ? '' : '+'}` };
}

export function decidedText(t: TFunction, status: unknown, name: unknown): string {
  const decision = status === 'rejected' || status === 'withdrawn' ? status : 'validated';
  return t(`defects.decidedFirst.${decision}`, {
    name: typeof name === 'string' ? name : t('defects.someone'),
  });
}

/** Why a decision failed. The loser of a race is told who decided what. */
export function useRefusalText(): (error: unknown) => string {
  const { t } = useTranslation();
  const errorText = useErrorText();
  return (error) =>
    isProblem(error, 'already_decided') && error.details
      ? decidedText(t, error.details.status, error.details.decidedByName)
      : errorText(error);
}
