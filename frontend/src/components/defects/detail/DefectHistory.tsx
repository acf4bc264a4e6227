import {
  defectNumberText,
  distanceM,
  WITHDRAW_REASONS,
  type DefectAction,
  type DefectHistoryEntry,
  type DefectType,
} from '@road-inspect/domain';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { reasonText } from '@/src/hooks/defects/use-defect-words';
import { useFormat } from '@/src/hooks/use-format';
import type { Formats } from '@/src/i18n/formats';
import type { Tone } from '@/src/theme';
import { UnsentBadge } from '../../outbox/UnsentBadge';
import { PhotoStrip } from '../../photos/PhotoStrip';
import { AppText, Button, Card, Row, Section, TimelineStep, type IconName } from '../../ui';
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
  confirmed: { icon: 'eye', tone: 'info' },
  corrected: { icon: 'edit-2', tone: 'info' },
  withdrawn: { icon: 'minus-circle', tone: 'muted' },
  restored: { icon: 'rotate-ccw', tone: 'warning' },
  merged: { icon: 'git-merge', tone: 'secondary' },
  unmerged: { icon: 'git-branch', tone: 'muted' },
  seen_since: { icon: 'repeat', tone: 'danger' },
};

/** One that is still in the outbox has its id there. */
type Entry = DefectHistoryEntry & { uploadId?: string };

function correctionsOf(
  t: TFunction,
  format: Formats,
  { type, severity, position, before }: Entry,
): string[] {
  const typeName = (value: DefectType): string => t(`terms.defectType.${value}`);
  if (!before) {
    const values = [
      type && typeName(type),
      severity && t('common.severityOf', { severity }),
    ].filter(Boolean);
    return values.length > 0 ? [t('defects.correctedTo', { values: values.join(' · ') })] : [];
  }
  return [
    type && before.type && `${typeName(before.type)} → ${typeName(type)}`,
    before.severity &&
      (before.severity === severity
        ? t('defects.history.severityKept', { severity })
        : `${t('common.severity')} ${before.severity} → ${severity}`),
    position &&
      before.position &&
      t('defects.history.pinMoved', {
        distance: format.distance(distanceM(before.position, position)),
      }),
  ].filter((line) => typeof line === 'string');
}

function Step({ entry, isLast }: { entry: Entry; isLast: boolean }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { action, reason, note, other, photos = [], superseded, uploadId } = entry;
  const withdrawal = action === 'withdrawn' && WITHDRAW_REASONS.find((code) => code === reason);
  const remarks = [
    withdrawal ? t(`terms.withdrawReason.${withdrawal}`) : reason && reasonText(t, reason),
    ...correctionsOf(t, format, entry),
    note,
    superseded && t('terms.defectAction.superseded'),
  ].filter(Boolean);
  return (
    <TimelineStep {...LOOKS[action]} isLast={isLast} gap={2}>
      <Row wrap>
        <AppText variant="label">{t(`terms.defectAction.${action}`)}</AppText>
        {uploadId && <UnsentBadge id={uploadId} />}
      </Row>
      {remarks.length > 0 && (
        <AppText variant="small" tone="secondary">
          {remarks.join('\n')}
        </AppText>
      )}
      {photos.length > 0 && <PhotoStrip photos={photos} size={56} testID="history-photos" />}
      <AppText variant="caption" tone="muted">
        {[entry.actorName, format.dateTime(entry.at)].filter(Boolean).join(' · ')}
      </AppText>
      {other && (
        <Row>
          <Button
            compact
            kind="tinted"
            label={t('defects.withdrawn.open', { number: defectNumberText(other.number) })}
            onPress={() => router.push(`/defects/${other.id}`)}
            testID={`history-open-${other.id}`}
          />
        </Row>
      )}
    </TimelineStep>
  );
}

export function DefectHistory({ history }: { history: readonly Entry[] }): ReactNode {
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
