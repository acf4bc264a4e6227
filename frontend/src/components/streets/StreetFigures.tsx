import { SEVERITIES, sumOfCounts, type RoadCondition, type Street } from '@road-inspect/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/src/hooks/use-format';
import type { Tone } from '@/src/theme';
import { AppText, FigureStrip, Row, SeverityBadge, Tag } from '../ui';

const CONDITION_TONES: Record<RoadCondition, Tone> = {
  good: 'live',
  fair: 'text',
  poor: 'warning',
  bad: 'danger',
  unknown: 'muted',
};

export function ConditionTag({ condition }: { condition: RoadCondition }): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`map.condition.${condition}`)} tone={CONDITION_TONES[condition]} />;
}

export function StreetFigures({
  street: { lengthM, openBySeverity, condition },
}: {
  street: Street;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <FigureStrip
      figures={[
        { label: t('map.panel.length'), value: format.distance(lengthM), testID: 'street-length' },
        {
          label: t('map.panel.openDefects'),
          value: format.number(sumOfCounts(openBySeverity)),
          testID: 'street-open-defects',
        },
        {
          label: t('map.panel.condition'),
          value: t(`map.condition.${condition}`),
          tone: CONDITION_TONES[condition],
          testID: 'street-condition',
        },
      ]}
    />
  );
}

/** The worst first. Severities with none are left out. */
export function SeverityCounts({ counts }: { counts: readonly number[] }): ReactNode {
  const format = useFormat();
  const present = [...SEVERITIES].reverse().filter((severity) => counts[severity - 1]);
  if (present.length === 0) return null;
  return (
    <Row wrap gap={12} style={{ rowGap: 6 }}>
      {present.map((severity) => (
        <Row key={severity} gap={3}>
          <SeverityBadge severity={severity} size={20} />
          <AppText variant="caption" tone="secondary">
            ×{format.number(counts[severity - 1] ?? 0)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

/** How the number of open defects has moved in 90 days. Nothing when it has not. */
export function ChangeTag({ change }: { change: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (change === 0) return null;
  const isWorse = change > 0;
  return (
    <Tag
      icon={isWorse ? 'trending-up' : 'trending-down'}
      tone={isWorse ? 'secondary' : 'live'}
      label={t('streets.change', {
        change: `${isWorse ? '+' : '−'}${format.number(Math.abs(change))}`,
      })}
    />
  );
}
