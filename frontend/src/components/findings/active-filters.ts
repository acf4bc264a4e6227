import type { TFunction } from 'i18next';
import type { FindingsFilter } from '@/src/application/findings/findings-filter';
import type { Formats } from '@/src/i18n/formats';
import { DEFECT_FILTER_NAMES, defectFilterGroups } from '../defects/DefectFilterFields';
import { activeFiltersOf, type ActiveFilter } from '../ui';
import { markLabels, MARKS } from './marks';

export function activeFilters(
  t: TFunction,
  format: Formats,
  filter: FindingsFilter,
  roadName: string | null | undefined,
): ActiveFilter<FindingsFilter>[] {
  const groups = defectFilterGroups(t);
  const chosen = DEFECT_FILTER_NAMES.flatMap((name) => {
    const values: (string | number)[] = filter[name] ?? [];
    return groups[name].choices
      .filter(({ value }) => values.includes(value))
      .map(({ value, label }) => ({
        id: `${name}-${value}`,
        label,
        without: { ...filter, [name]: values.filter((other) => other !== value) },
      }));
  });
  const { from, to, radiusM, roadId, streetId, bounds } = filter;
  const labels = {
    roadId: roadId && (roadName ?? t('findings.filter.oneRoad')),
    streetId: streetId && (roadName ?? t('streets.street')),
    bounds: bounds && t('findings.filter.mapView'),
    ...Object.fromEntries(MARKS.map((mark) => [mark, filter[mark] && markLabels(t)[mark]])),
    radiusM: radiusM && t('findings.filter.within', { distance: format.distance(radiusM) }),
    from: from && t('findings.filter.since', { date: format.calendarDate(from) }),
    to: to && t('findings.filter.until', { date: format.calendarDate(to) }),
  };
  return [...activeFiltersOf(filter, labels), ...chosen];
}
