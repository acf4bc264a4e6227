import { OPEN_DEFECT_STATUSES, SEVERITIES, type Dashboard } from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/src/hooks/use-format';
import { severityColour, sizes } from '@/src/theme';
import {
  AppText,
  Capitals,
  Card,
  Column,
  findingsLink,
  Icon,
  ProgressBar,
  Row,
  SeverityBadge,
  Touchable,
} from '../ui';

const WORST_FIRST = [...SEVERITIES].reverse();

function openFindings(severity?: number): void {
  router.dismissTo(
    findingsLink({ status: [...OPEN_DEFECT_STATUSES], severity: severity ? [severity] : [] }),
  );
}

export function SeverityBars({ total, bySeverity }: Dashboard['openDefects']): ReactNode {
  const { t } = useTranslation();
  const { number } = useFormat();
  const longest = Math.max(1, ...bySeverity);
  return (
    <Card>
      <Touchable onPress={() => openFindings()} style={styles.row} testID="dashboard-defects">
        <Column fill gap={4}>
          <Capitals>{t('dashboard.openDefects')}</Capitals>
          <AppText variant="display" tabular>
            {number(total)}
          </AppText>
        </Column>
        <Icon name="chevron-right" tone="muted" />
      </Touchable>
      <View>
        {WORST_FIRST.map((severity) => {
          const count = bySeverity[severity - 1] ?? 0;
          const name = t(`terms.severity.${severity}`);
          return (
            <Touchable
              key={severity}
              onPress={() => openFindings(severity)}
              style={styles.row}
              testID={`dashboard-severity-${severity}`}
            >
              <SeverityBadge severity={severity} />
              <Column fill gap={4}>
                <Row spread>
                  <AppText variant="small" tone="secondary">
                    {name}
                  </AppText>
                  <AppText variant="label" tabular>
                    {number(count)}
                  </AppText>
                </Row>
                <View aria-hidden>
                  <ProgressBar
                    fraction={count / longest}
                    label={name}
                    colour={severityColour(severity)}
                  />
                </View>
              </Column>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: 12 },
});
