import type { Report } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/src/hooks/use-format';
import { LANGUAGE_NAMES } from '@/src/i18n/i18n';
import { space } from '@/src/theme';
import { PageFrame, PageHeading, useColumn, type PageFrameProps } from '../ui';
import { periodText } from './ReportCard';

export function ReportFrame({
  report,
  children,
  footer,
}: PageFrameProps & { report: Report }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const column = useColumn();
  return (
    <PageFrame footer={footer} testID="report">
      <View style={[styles.fill, column]}>
        <View style={styles.heading}>
          <PageHeading
            title={t(`terms.reportTemplate.${report.template}`)}
            subtitle={`${periodText(report, format)} · ${LANGUAGE_NAMES[report.language]}`}
          />
        </View>
        {children}
      </View>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { paddingHorizontal: space.lg, paddingVertical: 12 },
});
