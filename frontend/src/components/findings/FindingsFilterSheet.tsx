import { addDays, dateInZone } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FindingsFilter } from '@/src/application/findings/findings-filter';
import { useFormat } from '@/src/hooks/use-format';
import { useAccount, useSession } from '@/src/hooks/use-session';
import { DefectFilterFields } from '../defects/DefectFilterFields';
import { DateField, FilterSheet, MultipleChoice, Section, SingleChoice } from '../ui';
import { markLabels, MARKS } from './marks';

const RADII_M = [250, 1000, 5000, 25_000];
const RECENT_DAYS = [1, 7, 30];

interface FilterSheetProps {
  filter: FindingsFilter;
  /** How many the filter finds, in words. */
  result: string | undefined;
  onChange: (filter: FindingsFilter) => void;
  onClose: () => void;
}

/** Each choice applies at once, so the button below always says how many it leaves. */
export function FindingsFilterSheet({
  filter,
  result,
  onChange,
  onClose,
}: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone, intervals } = useAccount().organization;
  const today = dateInZone(useSession().now(), timeZone);
  const hasResponseTimes = Object.keys(intervals.responseDays).length > 0;
  const marks = MARKS.filter((mark) => mark !== 'pastResponse' || hasResponseTimes);
  const change = (fields: FindingsFilter): void => onChange({ ...filter, ...fields });
  const startOfLast = (days: number): string => addDays(today, 1 - days);
  const radii = RADII_M.map((value) => ({ value, label: format.distance(value) }));
  const periods = RECENT_DAYS.map((days) => ({
    value: days,
    label: days === 1 ? t('today.title') : t('findings.filter.lastDays', { count: days }),
  }));
  const period = filter.to ? null : RECENT_DAYS.find((days) => startOfLast(days) === filter.from);

  return (
    <FilterSheet
      doneLabel={result}
      onClear={() => onChange({ sort: filter.sort, q: filter.q })}
      onClose={onClose}
      testID="filter"
    >
      <DefectFilterFields filter={filter} onChange={onChange} />
      <Section title={t('findings.filter.only')}>
        <MultipleChoice
          label={t('findings.filter.only')}
          choices={marks.map((value) => ({ value, label: markLabels(t)[value] }))}
          values={marks.filter((mark) => filter[mark])}
          onChange={(chosen) =>
            change(
              Object.fromEntries(marks.map((mark) => [mark, chosen.includes(mark) || undefined])),
            )
          }
          testID="filter-only"
        />
      </Section>
      <Section title={t('findings.filter.radius')}>
        <SingleChoice
          label={t('findings.filter.radius')}
          choices={[{ value: 0, label: t('findings.filter.anywhere') }, ...radii]}
          value={filter.radiusM ?? 0}
          onChange={(radiusM) => change({ radiusM: radiusM || undefined })}
          testID="filter-radius"
        />
      </Section>
      <Section title={t('defects.lastSeen')}>
        <SingleChoice
          label={t('defects.lastSeen')}
          choices={periods}
          value={period}
          onChange={(days) =>
            change({ from: days === period ? undefined : startOfLast(days), to: undefined })
          }
          testID="filter-days"
        />
        <DateField
          label={t('findings.filter.from')}
          value={filter.from ?? null}
          latest={filter.to ?? today}
          onChange={(from) => change({ from })}
          onClear={() => change({ from: undefined })}
          testID="filter-from"
        />
        <DateField
          label={t('findings.filter.to')}
          value={filter.to ?? null}
          earliest={filter.from}
          latest={today}
          onChange={(to) => change({ to })}
          onClear={() => change({ to: undefined })}
          testID="filter-to"
        />
      </Section>
    </FilterSheet>
  );
}
