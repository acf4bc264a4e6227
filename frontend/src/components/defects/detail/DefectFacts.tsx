import {
  isOpenDefect,
  isPastResponse,
  responseDeadlineOf,
  toTimestamp,
  type Defect,
} from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/src/hooks/use-format';
import { useNow } from '@/src/hooks/use-now';
import { useAccount } from '@/src/hooks/use-session';
import { AppText, Card, Fact, Row, SeverityBadge } from '../../ui';

export function DefectFacts({ defect }: { defect: Defect }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { severity, confidence, aiType, aiSeverity } = defect;
  const now = useNow();
  const { intervals } = useAccount().organization;
  const deadline = isOpenDefect(defect) ? responseDeadlineOf(defect, intervals) : null;
  const isLate = isPastResponse(defect, intervals, now);
  const wasCorrected =
    aiType !== null && aiSeverity !== null && (aiType !== defect.type || aiSeverity !== severity);
  return (
    <Card testID="defect-facts">
      <Fact
        label={t('common.severity')}
        value={
          <Row>
            <AppText variant="label">{t(`terms.severity.${severity as 1}`)}</AppText>
            <SeverityBadge severity={severity} />
          </Row>
        }
      />
      {confidence !== null && (
        <Fact label={t('defects.confidence')} value={format.percent(confidence)} />
      )}
      {wasCorrected && (
        <Fact
          label={t('defects.aiSaid')}
          value={`${t(`terms.defectType.${aiType}`)} · ${t('common.severityOf', { severity: aiSeverity })}`}
          testID="defect-ai-said"
        />
      )}
      <Fact label={t('defects.firstSeen')} value={format.dateTime(defect.firstSeenAt)} />
      <Fact label={t('defects.lastSeen')} value={format.dateTime(defect.lastSeenAt)} />
      {deadline !== null && (
        <Fact
          label={t(isLate ? 'defects.deadline.past' : 'defects.deadline.label')}
          value={format.dateTime(toTimestamp(deadline))}
          {...(isLate && { tone: 'danger' })}
          testID="defect-deadline"
        />
      )}
      {defect.reference !== null && (
        <Fact label={t('defects.reference')} value={defect.reference} testID="defect-reference" />
      )}
    </Card>
  );
}
