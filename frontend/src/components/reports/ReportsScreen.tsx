import { dateInZone, newReportSchema, type NewReport } from '@road-inspect/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { periodOf } from '@/src/application/reports/report-periods';
import { useFormat } from '@/src/hooks/use-format';
import { useNow } from '@/src/hooks/use-now';
import { useGenerateReport, useReports } from '@/src/hooks/use-reports';
import { useAccount } from '@/src/hooks/use-session';
import { newId } from '@/src/services/new-id';
import { space } from '@/src/theme';
import { BlankSlate, Button, Capitals, Column, ErrorNotice, ListPage } from '../ui';
import { ReportCard } from './ReportCard';
import { ReportForm } from './ReportForm';

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const today = dateInZone(useNow(), useAccount().organization.timeZone);
  const query = useReports();
  const generating = useGenerateReport();
  const [request, setRequest] = useState<NewReport>(() => ({
    id: newId(),
    template: 'defects_summary',
    ...periodOf('month', today),
  }));
  const isValid = newReportSchema.safeParse(request).success;

  // The id stays the same until the request changes, so that trying again never makes two reports.
  function startAnother(change: Partial<NewReport> = {}): void {
    setRequest({ ...request, ...change, id: newId() });
    generating.reset();
  }

  function generate(): void {
    generating.mutate(
      { ...request, language },
      {
        onSuccess({ id }) {
          startAnother();
          router.push(`/reports/${id}`);
        },
      },
    );
  }

  return (
    <ListPage
      heading={{ title: t('reports.title'), subtitle: t('reports.hint') }}
      controls={
        <Column gap={space.xl}>
          <ReportForm
            request={request}
            today={today}
            periodError={isValid ? undefined : t('reports.backwards')}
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
      empty={<BlankSlate icon="file-text" title={t('reports.none')} hint={t('reports.noneHint')} />}
      footer={
        <>
          <ErrorNotice error={generating.error} />
          <Button
            icon="file-plus"
            label={t('reports.generate')}
            status={generating.status}
            disabled={!isValid}
            onPress={generate}
            testID="report-generate"
          />
        </>
      }
      testID="reports"
    />
  );
}
