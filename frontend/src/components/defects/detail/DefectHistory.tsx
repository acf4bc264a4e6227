import type { DefectAction, DefectHistoryEntry } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { reasonText } from '@/src/hooks/defects/use-defect-words';
import { useFormat } from '@/src/hooks/use-format';
import type { Tone } from '@/src/theme';
import { AppText, Card, Section, TimelineStep, type IconName } from '../../ui';
import { STATUS_LOOKS } from '../DefectStatusTag';

const LOOKS: Record<DefectAction, { icon: IconName; tone: Tone }> = {
  detected: { icon: 'cpu', tone: 'secondary' },
  reported: { icon: 'flag', tone: 'secondary' },
  validated: STATUS_LOOKS.validated,
  rejected: STATUS_LOOKS.rejected,
  undone: { icon: 'corner-up-left', tone: 'muted' },
  reopened: { icon: 'rotate-ccw', tone: 'warning' },
  ordered: { icon: 'tool', tone: 'secondary' },
  order_cancelled: { icon: 'slash', tone: 'muted' },
  resolved: STATUS_LOOKS.resolved,
  order_reopened: { icon: 'rotate-ccw', tone: 'warning' },
};

function Step({ entry, isLast }: { entry: DefectHistoryEntry; isLast: boolean }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { action, reason, type, severity } = entry;
  const corrections = [
    type && t(`terms.defectType.${type}`),
    severity && t('common.severityOf', { severity }),
  ].filter(Boolean);
  const remark = reason
    ? reasonText(t, reason)
    : corrections.length > 0 && t('defects.correctedTo', { values: corrections.join(' · ') });
  return (
    <TimelineStep {...LOOKS[action]} isLast={isLast} gap={2}>
      <AppText variant="label">{t(`defects.history.${action}`)}</AppText>
      {remark && (
        <AppText variant="small" tone="secondary">
          {remark}
        </AppText>
      )}
      <AppText variant="caption" tone="muted">
        {[entry.actorName, format.dateTime(entry.at)].filter(Boolean).join(' · ')}
      </AppText>
    </TimelineStep>
  );
}

export function DefectHistory({ history }: { history: readonly DefectHistoryEntry[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('defects.history.title')}>
      <Card testID="defect-history">
        <View>
          {[...history].reverse().map((entry, index) => (
            <Step
              key={history.length - index}
              entry={entry}
              isLast={index === history.length - 1}
            />
          ))}
        </View>
      </Card>
    </Section>
  );
}
