import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReport, useRetryReport } from '@/src/hooks/use-reports';
import { BlankSlate, Button, ErrorNotice, Page, QueryFallback } from '../ui';
import { ReadyReport } from './ReadyReport';
import { ReportFrame } from './ReportFrame';

export function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useReport(useLocalSearchParams<{ id: string }>().id);
  const retrying = useRetryReport();
  const report = query.data;

  if (!report) {
    return (
      <Page>
        <QueryFallback query={query} />
      </Page>
    );
  }
  if (report.status === 'ready') return <ReadyReport report={report} />;
  if (report.status === 'queued') {
    return (
      <ReportFrame report={report}>
        <BlankSlate
          icon="clock"
          tone="info"
          title={t('reports.queuedTitle')}
          hint={t('reports.queuedHint')}
          testID="report-queued"
        />
      </ReportFrame>
    );
  }
  const footer = (
    <>
      <ErrorNotice error={retrying.error} />
      <Button
        icon="rotate-cw"
        label={t('common.retry')}
        status={retrying.isPending ? 'pending' : 'idle'}
        onPress={() => retrying.mutate(report.id)}
        testID="report-retry"
      />
    </>
  );
  return (
    <ReportFrame report={report} footer={footer}>
      <BlankSlate
        icon="alert-triangle"
        tone="danger"
        title={t('reports.failedTitle')}
        hint={t('reports.failedHint')}
        testID="report-failed"
      />
    </ReportFrame>
  );
}
