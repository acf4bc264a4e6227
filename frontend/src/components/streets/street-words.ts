import {
  OPEN_DEFECT_STATUSES,
  sumOfCounts,
  type Street,
  type StreetDetail,
} from '@road-inspect/domain';
import type { Href } from 'expo-router';
import type { TFunction } from 'i18next';
import type { FindingsFilter } from '@/src/application/findings/findings-filter';
import type { Formats } from '@/src/i18n/formats';
import { findingsLink } from '../ui';

export function openText(t: TFunction, openBySeverity: readonly number[]): string {
  const count = sumOfCounts(openBySeverity);
  return count === 0 ? t('streets.noneOpen') : t('streets.open', { count });
}

/** Such as "19.7 km · 281 open defects". */
export function streetSummary(
  t: TFunction,
  format: Formats,
  { lengthM, openBySeverity }: Partial<Pick<Street, 'lengthM' | 'openBySeverity'>>,
): string | undefined {
  if (lengthM === undefined || !openBySeverity) return undefined;
  return `${format.distance(lengthM)} · ${openText(t, openBySeverity)}`;
}

export function streetSubtitle(t: TFunction, { roadClass, nearName }: StreetDetail): string {
  const near = nearName && t('streets.near', { name: nearName });
  // A road of unknown class is local too, so that class says nothing.
  return [roadClass !== 'local' && t(`map.roadClass.${roadClass}`), near]
    .filter(Boolean)
    .join(' · ');
}

export function openFindingsLink(streetId: string, narrower: FindingsFilter = {}): Href {
  return findingsLink({ streetId, status: [...OPEN_DEFECT_STATUSES], ...narrower });
}
