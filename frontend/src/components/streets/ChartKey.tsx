import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/src/theme';
import { AppText, Row } from '../ui';

export function ChartKey({
  entries,
}: {
  entries: [colour: string, label: string][];
}): ReactElement {
  return (
    <Row wrap style={styles.key}>
      {entries.map(([backgroundColor, label]) => (
        <Row key={label} gap={6}>
          <View style={[styles.swatch, { backgroundColor }]} />
          <AppText variant="caption" tone="secondary" tabular>
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  key: { columnGap: space.md, rowGap: space.xs },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
