import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '../ui';

/** A symbol and its meaning. Two fit side by side in a wrapping `Row`. */
export function LegendEntry({
  symbol,
  label,
  isWide,
}: {
  symbol: ReactNode;
  label: string;
  isWide?: boolean;
}): ReactElement {
  return (
    <Row style={isWide ? styles.wideEntry : styles.entry}>
      <View style={styles.symbol}>{symbol}</View>
      <AppText variant="small" tone="secondary">
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  entry: { width: '48%', minHeight: 28 },
  wideEntry: { width: '100%', minHeight: 44 },
  symbol: { width: 42, alignItems: 'center' },
});
