import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { faded, radii, space, useTheme, type Tone } from '@/src/theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** A coloured edge, for priority. */
  edge?: Tone | undefined;
  /** `row` is for lists; `none` for a card that a photo, a map or `LinkRow`s fill. */
  padding?: 'usual' | 'row' | 'none';
  onPress?: (() => void) | undefined;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** Smoked glass: a diagonal tint and a hairline edge. Its children stack with a gap. */
export function Card({
  children,
  edge,
  padding = 'usual',
  onPress,
  style,
  ...props
}: CardProps): ReactNode {
  const theme = useTheme();
  const Frame = onPress ? Touchable : View;
  const borderColor = edge ? faded(theme.tones[edge], 0.45) : theme.edge;
  return (
    <Frame
      {...props}
      {...(onPress && { onPress })}
      style={[styles.card, styles[padding], { borderColor, backgroundColor: theme.surface }, style]}
    >
      <LinearGradient
        colors={theme.cardTint}
        start={TOP_LEFT}
        end={BOTTOM_RIGHT}
        style={styles.tint}
      />
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg, borderWidth: 1, overflow: 'hidden' },
  tint: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  usual: { padding: 20, gap: space.md },
  row: { padding: 14, gap: space.sm, borderRadius: radii.md },
  none: {},
});
