import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { faded, radii, useTheme, type Tone } from '@/src/theme';

interface ProgressProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read out. */
  label: string;
  tone?: Tone;
}

function progressRole(fraction: number, label: string): React.ComponentProps<typeof View> {
  return {
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(fraction * 100),
  };
}

export function ProgressBar({
  fraction,
  label,
  tone = 'action',
  colour,
}: ProgressProps & { colour?: string }): ReactNode {
  const theme = useTheme();
  return (
    <View
      {...progressRole(fraction, label)}
      style={[styles.track, { backgroundColor: theme.edge }]}
    >
      <View
        style={[
          styles.track,
          {
            width: `${Math.min(1, fraction) * 100}%`,
            backgroundColor: colour ?? theme.tones[tone],
          },
        ]}
      />
    </View>
  );
}

/** A ring around a figure or an icon. */
export function ProgressRing({
  fraction,
  label,
  tone = 'live',
  size = 96,
  children,
}: ProgressProps & { size?: number; children?: ReactNode }): ReactNode {
  const colour = useTheme().tones[tone];
  const strokeWidth = Math.max(3, size / 14);
  const ring = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * ring.r;
  return (
    <View {...progressRole(fraction, label)} style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.fromTop}>
        <Circle {...ring} stroke={faded(colour, 0.16)} />
        {fraction > 0 && (
          <Circle
            {...ring}
            stroke={colour}
            strokeLinecap="round"
            strokeDasharray={[circumference * fraction, circumference]}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, overflow: 'hidden' },
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
