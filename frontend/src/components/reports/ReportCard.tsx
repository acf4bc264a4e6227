import type { Report, ReportStatus, ReportTemplate } from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/src/hooks/use-format';
import type { Formats } from '@/src/i18n/formats';
import { LANGUAGE_NAMES } from '@/src/i18n/i18n';
import type { Tone } from '@/src/theme';
import { AppText, Card, Column, Icon, IconDisc, Row, Tag, type IconName } from '../ui';

export const TEMPLATE_ICONS: Record<ReportTemplate, IconName> = {
  defects_summary: 'alert-triangle',
  work_order_status: 'clipboard',
};

const STATUS_LOOKS: Record<ReportStatus, { tone: Tone; icon: IconName }> = {
  queued: { tone: 'info', icon: 'clock' },
  ready: { tone: 'live', icon: 'check' },
  failed: { tone: 'danger', icon: 'alert-circle' },
};

export function periodText({ periodFrom, periodTo }: Report, format: Formats): string {
  return `${format.calendarDate(periodFrom)} – ${format.calendarDate(periodTo)}`;
}

export function ReportCard({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card
      padding="row"
      onPress={() => router.push(`/reports/${report.id}`)}
      testID={`report-${report.id}`}
    >
      <Row gap={12}>
        <IconDisc name={TEMPLATE_ICONS[report.template]} />
        <Column fill gap={2}>
          <AppText variant="strong">{t(`terms.reportTemplate.${report.template}`)}</AppText>
          <AppText variant="small" tone="secondary">
            {periodText(report, format)}
          </AppText>
        </Column>
        <Icon name="chevron-right" tone="muted" />
      </Row>
      <Row wrap>
        <Tag label={t(`reports.status.${report.status}`)} {...STATUS_LOOKS[report.status]} />
        <Tag label={LANGUAGE_NAMES[report.language]} icon="globe" />
        <AppText variant="caption" tone="muted">
          {`${report.requestedByName} · ${format.dateTime(report.createdAt)}`}
        </AppText>
      </Row>
    </Card>
  );
}
