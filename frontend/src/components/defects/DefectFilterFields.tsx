import {
  DEFECT_SOURCES,
  DEFECT_STATUSES,
  DEFECT_TYPES,
  SEVERITIES,
  type DefectFilter,
} from '@road-inspect/domain';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MultipleChoice, Section, type Choice } from '../ui';

type Group<Name extends keyof DefectFilter> = {
  label: string;
  choices: Choice<NonNullable<DefectFilter[Name]>[number]>[];
};

/** Each filter's name and options, in words. */
export function defectFilterGroups(t: TFunction): {
  [Name in keyof Required<DefectFilter>]: Group<Name>;
} {
  return {
    status: {
      label: t('defects.status'),
      choices: DEFECT_STATUSES.map((value) => ({ value, label: t(`terms.defectStatus.${value}`) })),
    },
    severity: {
      label: t('common.severity'),
      choices: SEVERITIES.map((value) => ({
        value,
        label: `${value} · ${t(`terms.severity.${value}`)}`,
      })),
    },
    type: {
      label: t('defects.type'),
      choices: DEFECT_TYPES.map((value) => ({ value, label: t(`terms.defectType.${value}`) })),
    },
    source: {
      label: t('defects.source'),
      choices: DEFECT_SOURCES.map((value) => ({ value, label: t(`terms.defectSource.${value}`) })),
    },
  };
}

export const DEFECT_FILTER_NAMES = ['status', 'severity', 'type', 'source'] as const;

/** The filters that the map and Findings share. Each chip is `filter-<name>-<value>`. */
export function DefectFilterFields<Filter extends DefectFilter>({
  filter,
  onChange,
}: {
  filter: Filter;
  onChange: (filter: Filter) => void;
}): ReactNode {
  const groups = defectFilterGroups(useTranslation().t);
  return DEFECT_FILTER_NAMES.map((name) => (
    <Section key={name} title={groups[name].label}>
      <MultipleChoice<string | number>
        {...groups[name]}
        values={filter[name]}
        onChange={(values) => onChange({ ...filter, [name]: values })}
        testID={`filter-${name}`}
      />
    </Section>
  ));
}
