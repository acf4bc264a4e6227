import { sumOfCounts, type StreetDetail } from '@road-inspect/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/src/hooks/use-format';
import { useTheme } from '@/src/theme';
import { mapPalette } from '../map/layers/map-palette';
import { AppText, Card, Column, Row, Section } from '../ui';
import { ChartKey } from './ChartKey';
import { ChangeTag } from './StreetFigures';

const BARS_HEIGHT = 72;
const LEAST_SCALE = 4;
/** A name for each month would not fit. */
const MONTHS_A_LABEL = 3;

/** Found and repaired, month by month. In each pair found is on the left. */
export function StreetHistory({
  street: { months, openChange },
}: {
  street: StreetDetail;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const theme = useTheme();
  const { strongEdge } = theme;
  const { poor: foundColour, good: repairedColour } = mapPalette(theme).condition;
  const most = Math.max(0, ...months.flatMap(({ found, repaired }) => [found, repaired]));
  if (most === 0) return null;
  const pointsEach = BARS_HEIGHT / Math.max(LEAST_SCALE, most);
  const totalOf = (what: 'found' | 'repaired'): string =>
    t(`streets.${what}`, { total: sumOfCounts(months.map((month) => month[what])) });
  return (
    <Section title={t('streets.year')} trailing={<ChangeTag change={openChange} />}>
      <Card testID="street-history">
        <Column gap={6}>
          <Row gap={0} style={[styles.plot, { borderColor: strongEdge }]}>
            {months.map(({ month, found, repaired }) => (
              <Row
                key={month}
                fill
                gap={1}
                accessible
                role="img"
                aria-label={`${format.month(month)}. ${t('streets.found', { total: found })}. ${t('streets.repaired', { total: repaired })}`}
                style={styles.pair}
              >
                <View
                  style={[styles.bar, { height: found * pointsEach, backgroundColor: foundColour }]}
                />
                <View
                  style={[
                    styles.bar,
                    { height: repaired * pointsEach, backgroundColor: repairedColour },
                  ]}
                />
              </Row>
            ))}
            <AppText
              variant="caption"
              tone="muted"
              aria-hidden
              style={[styles.top, { borderColor: strongEdge }]}
            >
              {format.number(Math.max(LEAST_SCALE, most))}
            </AppText>
          </Row>
          <Row gap={0} aria-hidden>
            {months
              .filter((_, index) => index % MONTHS_A_LABEL === 1)
              .map(({ month }) => (
                <AppText key={month} variant="caption" tone="muted" centred style={styles.label}>
                  {format.month(month)}
                </AppText>
              ))}
          </Row>
        </Column>
        <ChartKey
          entries={[
            [foundColour, totalOf('found')],
            [repairedColour, totalOf('repaired')],
          ]}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  plot: { height: BARS_HEIGHT + 18, alignItems: 'flex-end', borderBottomWidth: 1 },
  top: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: BARS_HEIGHT,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  pair: { alignItems: 'flex-end', justifyContent: 'center' },
  bar: { width: '36%', borderTopLeftRadius: 2, borderTopRightRadius: 2 },
  label: { flex: 1 },
});
