import type { Report } from '@road-inspect/domain';
import { lazy, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ReportFile } from '@/src/application/reports/report-files';
import { showUnexpectedError } from '@/src/context/overlays';
import { useReportFile } from '@/src/hooks/reports/use-reports';
import { printPdf, sharePdf } from '@/src/services/pdf-export';
import { Button, EmptyNotice, LoadOnDemand, QueryFallback, Row } from '../ui';
import { ReportFrame } from './ReportFrame';

const PdfPages = lazy(() => import('./PdfPages'));

function ExportButtons({ file }: { file: ReportFile }): ReactNode {
  const { t } = useTranslation();
  const handOver = (way: typeof sharePdf): void => void way(file).catch(showUnexpectedError);
  return (
    <Row wrap>
      <Button
        kind="tinted"
        icon="printer"
        label={t('reports.print')}
        onPress={() => handOver(printPdf)}
        style={styles.action}
        testID="report-print"
      />
      <Button
        icon="share"
        label={t('reports.share')}
        onPress={() => handOver(sharePdf)}
        style={styles.action}
        testID="report-share"
      />
    </Row>
  );
}

export function ReadyReport({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const query = useReportFile(report);
  const file = query.data;
  const [isUnreadable, setUnreadable] = useState(false);
  const giveUp = useCallback(() => setUnreadable(true), []);
  const unreadable = (
    <EmptyNotice icon="file" title={t('reports.unreadable')} hint={t('reports.unreadableHint')} />
  );
  return (
    <ReportFrame report={report} footer={file && <ExportButtons file={file} />}>
      {!file && <QueryFallback query={query} />}
      {file && (
        <LoadOnDemand whenBroken={unreadable}>
          {isUnreadable ? unreadable : <PdfPages uri={file.uri} onError={giveUp} />}
        </LoadOnDemand>
      )}
    </ReportFrame>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
