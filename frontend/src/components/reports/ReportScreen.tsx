import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueueReport, useReport } from '@/src/hooks/reports/use-reports';
import { Button, EmptyNotice, ErrorNotice, WaitingPage } from '../ui';
import { ReadyReport } from './ReadyReport';
import { ReportFrame } from './ReportFrame';

export function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useReport(useLocalSearchParams<{ id: string }>().id);
  const retrying = useQueueReport('retryReport');
  const report = query.data;

  if (!report) {
    return <WaitingPage query={query} />;
  }
  if (report.status === 'ready') return <ReadyReport report={report} />;
  if (report.status === 'queued') {
    return (
      <ReportFrame report={report}>
        <EmptyNotice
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
        onPress={() => retrying.mutate({ id: report.id })}
        testID="report-retry"
      />
    </>
  );
  return (
    <ReportFrame report={report} footer={footer}>
      <EmptyNotice
        icon="alert-triangle"
        tone="danger"
        title={t('reports.failedTitle')}
        hint={t('reports.failedHint')}
        testID="report-failed"
      />
    </ReportFrame>
  );
}
