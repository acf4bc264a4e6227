import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/src/theme';
import { AppText, Column, Row } from '../ui';

interface Band {
  colour: string;
  /** As the map widens such a road. */
  widening: number;
  label: string;
  note?: string | undefined;
}

/** The key to a view that colours the roads. */
export function RoadScale({ bands, testID }: { bands: Band[]; testID: string }): ReactElement {
  return (
    <Row gap={space.xs} style={styles.scale} testID={testID}>
      {bands.map(({ colour, widening, label, note }) => (
        <Column key={label} gap={2} style={styles.step}>
          <View style={styles.bandLane}>
            <View style={[styles.band, { height: 3 + 3 * widening, backgroundColor: colour }]} />
          </View>
          <AppText variant="caption" tone="secondary" centred>
            {label}
          </AppText>
          {note ? (
            <AppText variant="caption" tone="muted" centred>
              {note}
            </AppText>
          ) : null}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  scale: { alignItems: 'flex-start' },
  // A long word takes room from the short ones, rather than break.
  step: { flexGrow: 1, flexShrink: 1 },
  bandLane: { height: 10, justifyContent: 'center' },
  band: { borderRadius: 4 },
});
