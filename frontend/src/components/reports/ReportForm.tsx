import { REPORT_TEMPLATES, type NewReport } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { periodOf, QUICK_PERIODS } from '@/src/application/reports/report-periods';
import { space } from '@/src/theme';
import { Card, Column, DateField, Icon, LinkRow, Row, Section, SingleChoice } from '../ui';
import { TEMPLATE_ICONS } from './ReportCard';

interface ReportFormProps {
  request: NewReport;
  /** In the organization's time zone. */
  today: string;
  errorOf(date: 'periodFrom' | 'periodTo'): string | undefined;
  onChange(change: Partial<NewReport>): void;
}

export function ReportForm({ request, today, errorOf, onChange }: ReportFormProps): ReactNode {
  const { t } = useTranslation();
  const quickPeriod = QUICK_PERIODS.find((choice) => {
    const { periodFrom, periodTo } = periodOf(choice, today);
    return periodFrom === request.periodFrom && periodTo === request.periodTo;
  });
  return (
    <Column gap={space.lg}>
      <Card padding="none">
        <View role="radiogroup" aria-label={t('reports.template')}>
          {REPORT_TEMPLATES.map((template) => {
            const isOn = template === request.template;
            return (
              <LinkRow
                key={template}
                role="radio"
                aria-checked={isOn}
                icon={TEMPLATE_ICONS[template]}
                tone={isOn ? 'action' : 'secondary'}
                title={t(`terms.reportTemplate.${template}`)}
                hint={t(`reports.templateHints.${template}`)}
                trailing={
                  <Icon name={isOn ? 'check-circle' : 'circle'} tone={isOn ? 'action' : 'muted'} />
                }
                onPress={() => onChange({ template })}
                testID={`report-template-${template}`}
              />
            );
          })}
        </View>
      </Card>
      <Section title={t('reports.period')}>
        <SingleChoice
          label={t('reports.period')}
          choices={QUICK_PERIODS.map((value) => ({ value, label: t(`reports.periods.${value}`) }))}
          value={quickPeriod}
          onChange={(choice) => onChange(periodOf(choice, today))}
          testID="report-period"
        />
        <Row wrap style={styles.dates}>
          <View style={styles.date}>
            <DateField
              label={t('reports.from')}
              value={request.periodFrom}
              error={errorOf('periodFrom')}
              onChange={(periodFrom) => onChange({ periodFrom })}
              testID="report-from"
            />
          </View>
          <View style={styles.date}>
            <DateField
              label={t('reports.to')}
              value={request.periodTo}
              error={errorOf('periodTo')}
              onChange={(periodTo) => onChange({ periodTo })}
              testID="report-to"
            />
          </View>
        </Row>
      </Section>
    </Column>
  );
}

const styles = StyleSheet.create({
  dates: { alignItems: 'flex-start' },
  date: { flexGrow: 1, flexBasis: 164 },
});
