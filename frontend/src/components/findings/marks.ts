import type { TFunction } from 'i18next';

/** The filters that are either on or off. */
export const MARKS = [
  'worsened',
  'pastResponse',
  'failedRepair',
  'notSeenLately',
  'withdrawn',
] as const;

export function markLabels(t: TFunction): Record<(typeof MARKS)[number], string> {
  return {
    worsened: t('defects.worse.filter'),
    pastResponse: t('defects.deadline.past'),
    failedRepair: t('defects.failedRepair.title'),
    notSeenLately: t('coverage.notSeen.title'),
    withdrawn: t('terms.defectAction.withdrawn'),
  };
}
