import Feather from '@expo/vector-icons/Feather';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tinted, useTheme, type Tone } from '@/src/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  colour?: string;
}

/** Decoration: the control around it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = 'secondary',
  colour,
}: IconProps): ReactNode {
  const { tones } = useTheme();
  return <Feather aria-hidden name={name} size={size} color={colour ?? tones[tone]} />;
});

/** An icon on a tinted disc, which leads a row or a card. */
export function IconDisc({
  name,
  tone = 'secondary',
  size = 40,
}: Omit<IconProps, 'colour'>): ReactNode {
  const { tones } = useTheme();
  return (
    <View
      style={[
        styles.disc,
        tinted(tones[tone]),
        { width: size, height: size, borderRadius: size / 2 },
      ]}
    >
      <Icon name={name} tone={tone} size={Math.round(size * 0.45)} />
    </View>
  );
}

const styles = StyleSheet.create({ disc: { alignItems: 'center', justifyContent: 'center' } });
