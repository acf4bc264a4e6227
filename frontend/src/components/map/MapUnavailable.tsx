import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconDisc } from '@/src/components/ui';
import { space } from '@/src/theme';

export function MapUnavailable({ message }: { message: string }): ReactElement {
  return (
    <View style={styles.centre} testID="map-unavailable">
      <IconDisc name="map" />
      <AppText variant="small" tone="muted" centred>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xxl,
  },
});
