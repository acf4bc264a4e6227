import {
  severeCount,
  sumOfCounts,
  wearOf,
  type StreetDetail,
  type StreetSection,
} from '@road-inspect/domain';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { stripRuns } from '@/src/application/streets/street-shapes';
import { space, useTheme } from '@/src/theme';
import { mapPalette } from '../map/layers/map-palette';
import { AppText, Card, Column, LinkRow, Row, Section } from '../ui';
import { ChartKey } from './ChartKey';
import { openText } from './street-words';

const MAX_BARS = 60;
const BARS_HEIGHT = 72;
/** A lone defect is not drawn at full height. */
const LEAST_SCALE = 4;
const HOT_SPOTS = 3;

/** A bar of open defects over each stretch, which is drawn in the colour of its condition. */
function Bars({ sections }: { sections: StreetSection[] }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { condition: colours } = mapPalette(theme);
  const [severeColour, milderColour] = [colours.bad, mapPalette(theme).roadLines[2]];
  const bars = stripRuns(sections, MAX_BARS).map((run) => ({
    run,
    total: sumOfCounts(run.map(({ openBySeverity }) => sumOfCounts(openBySeverity))),
    severe: sumOfCounts(run.map(({ openBySeverity }) => severeCount(openBySeverity))),
  }));
  const pointsEach = BARS_HEIGHT / Math.max(LEAST_SCALE, ...bars.map(({ total }) => total));
  return (
    <Column gap={12} style={styles.chart}>
      <Column gap={6}>
        <Row gap={bars.length > 24 ? 1 : 3} aria-hidden style={styles.bars} testID="street-strip">
          {bars.map(({ run, total, severe }, index) => (
            <Column key={index} fill gap={3}>
              <View style={styles.bar}>
                <View
                  style={{ height: (total - severe) * pointsEach, backgroundColor: milderColour }}
                />
                <View style={{ height: severe * pointsEach, backgroundColor: severeColour }} />
              </View>
              <Row gap={0}>
                {run.map(({ condition }, part) => (
                  <View key={part} style={[styles.road, { backgroundColor: colours[condition] }]} />
                ))}
              </Row>
            </Column>
          ))}
        </Row>
        <Row gap={space.md} style={styles.ends}>
          <AppText variant="caption" tone="muted" style={styles.start}>
            {sections[0]?.nearName}
          </AppText>
          <AppText variant="caption" tone="muted" style={styles.end}>
            {sections.at(-1)?.nearName}
          </AppText>
        </Row>
      </Column>
      <ChartKey
        entries={[
          [severeColour, t('streets.severe')],
          [milderColour, t('streets.milder')],
        ]}
      />
    </Column>
  );
}

/** Where the defects gather: as a strip from end to end, and the worst stretches in words. */
export function StreetStrip({
  street: { id, sections, openBySeverity },
}: {
  street: StreetDetail;
}): ReactNode {
  const { t } = useTranslation();
  if (sections.length < 2 || !openBySeverity.some(Boolean)) return null;
  const hotSpots = sections
    .map((section, index) => ({
      ...section,
      number: index + 1,
      wear: wearOf(section.openBySeverity),
    }))
    .filter(({ wear }) => wear > 0)
    .sort((a, b) => b.wear - a.wear)
    // Two rows with one name could not be told apart.
    .filter(
      ({ nearName }, index, all) =>
        !nearName || all.findIndex((other) => other.nearName === nearName) === index,
    )
    .slice(0, HOT_SPOTS);
  return (
    <Section title={t('streets.along')}>
      <Card padding="none">
        <Bars sections={sections} />
        {hotSpots.map(({ number, nearName, lat, lng, ...spot }) => (
          <LinkRow
            key={number}
            title={
              nearName
                ? t('streets.near', { name: nearName })
                : t('streets.stretchNumber', { number })
            }
            hint={`${openText(t, spot.openBySeverity)} · ${t(`map.condition.${spot.condition}`)}`}
            onPress={() =>
              router.dismissTo({ pathname: '/map', params: { lat, lng, streetId: id } })
            }
            testID={`street-spot-${number}`}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { padding: space.md, paddingBottom: space.sm },
  bars: { height: BARS_HEIGHT + 11, alignItems: 'flex-end' },
  bar: { alignSelf: 'center', width: '100%', maxWidth: 22, borderRadius: 2, overflow: 'hidden' },
  road: { flex: 1, height: 8 },
  ends: { alignItems: 'flex-start' },
  start: { flex: 1 },
  end: { flex: 1, textAlign: 'right' },
});
