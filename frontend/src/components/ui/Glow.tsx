import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { THEMES, useTheme } from '@/src/theme';

const GLOWS = [
  { colour: THEMES.dark.tones.live, cx: '90%', cy: '0%', strength: 1 },
  { colour: THEMES.dark.gold, cx: '0%', cy: '52%', strength: 0.6 },
];

/** The faint emerald and gold behind every page. It is still, because the phone must last a shift. */
export const Glow = memo(function Glow(): ReactNode {
  const { glowOpacity } = useTheme();
  const id = useId();
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%">
        <Defs>
          {GLOWS.map(({ colour, cx, cy, strength }, index) => (
            <RadialGradient
              key={index}
              id={`${id}${index}`}
              cx={cx}
              cy={cy}
              fx={cx}
              fy={cy}
              r="62%"
            >
              <Stop offset="0" stopColor={colour} stopOpacity={glowOpacity * strength} />
              <Stop offset="1" stopColor={colour} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {GLOWS.map((_glow, index) => (
          <Rect key={index} width="100%" height="100%" fill={`url(#${id}${index})`} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ fill: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
