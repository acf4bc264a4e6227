import {
  dateInZone,
  newReportSchema,
  PERIOD_BACKWARDS,
  PERIOD_YEARS,
  type NewReport,
  type Report,
} from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { periodOf } from '@/src/application/reports/report-periods';
import { useQueueReport, useReports } from '@/src/hooks/reports/use-reports';
import { useForm } from '@/src/hooks/use-form';
import { useFormat } from '@/src/hooks/use-format';
import { useNow } from '@/src/hooks/use-now';
import { useAccount } from '@/src/hooks/use-session';
import { newId } from '@/src/services/new-id';
import { space } from '@/src/theme';
import { Button, Capitals, Column, EmptyNotice, ErrorNotice, ListPage } from '../ui';
import { ReportCard } from './ReportCard';
import { ReportForm } from './ReportForm';

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const today = dateInZone(useNow(), useAccount().organization.timeZone);
  const query = useReports();
  const generating = useQueueReport('createReport');
  const periodFault = (fault: string): string =>
    fault === PERIOD_BACKWARDS ? t('reports.backwards') : t('reports.outOfRange', PERIOD_YEARS);
  const form = useForm<NewReport, NewReport>(
    { id: newId(), template: 'defects_summary', ...periodOf('month', today) },
    {
      schema: newReportSchema,
      isEager: true,
      messages: { periodFrom: periodFault, periodTo: periodFault },
    },
  );

  // The id stays the same until the request changes, so that trying again never makes two reports.
  function startAnother(change: Partial<NewReport> = {}): void {
    form.set({ ...change, id: newId() });
    generating.reset();
  }

  function onSuccess({ id }: Report): void {
    startAnother();
    router.push(`/reports/${id}`);
  }

  return (
    <ListPage
      heading={{ title: t('reports.title'), subtitle: t('reports.hint') }}
      controls={
        <Column gap={space.xl}>
          <ReportForm
            request={form.values}
            today={today}
            errorOf={form.errorOf}
            onChange={startAnother}
          />
          <Capitals role="heading" aria-level={2}>
            {t('reports.past')}
          </Capitals>
        </Column>
      }
      query={query}
      items={query.data}
      keyOf={({ id }) => id}
      renderItem={(report) => <ReportCard report={report} />}
      empty={
        <EmptyNotice icon="file-text" title={t('reports.none')} hint={t('reports.noneHint')} />
      }
      footer={
        <>
          <ErrorNotice error={generating.error} />
          <Button
            icon="file-plus"
            label={t('reports.generate')}
            status={generating.status}
            disabled={form.invalid.length > 0}
            onPress={() =>
              form.submit((request) => generating.mutate({ ...request, language }, { onSuccess }))
            }
            testID="report-generate"
          />
        </>
      }
      testID="reports"
    />
  );
}
