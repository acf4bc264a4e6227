import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '@/src/theme';

/** Fills its parent with real blur. That is costly, so a view has two or three at most. */
export function Frost({ radius }: { radius: number }): ReactNode {
  const theme = useTheme();
  // Android blurs nothing by default, so it gets an opaque ground.
  const canBlur = Platform.OS !== 'android';
  return (
    <View style={[styles.fill, { borderRadius: radius, borderColor: theme.edge }]}>
      {canBlur && (
        <BlurView
          intensity={50}
          tint={theme.isDark ? 'dark' : 'light'}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: canBlur ? theme.frost : theme.surface },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFill, borderWidth: 1, overflow: 'hidden', pointerEvents: 'none' },
});
