import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useFormat } from '@/src/hooks/use-format';
import { typeScale, useTheme, type TextVariant, type Tone } from '@/src/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  centred?: boolean;
  /** Digits of one width, for figures that change or line up. */
  tabular?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  centred,
  tabular,
  style,
  ...props
}: AppTextProps): ReactNode {
  const color = useTheme().tones[tone];
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        typeScale[variant],
        { color },
        styles.shrinks,
        centred && styles.centred,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

/** Small spaced capitals, above a title or a section. */
export function Capitals({
  children,
  tone = 'muted',
  ...props
}: AppTextProps & { children: string }): ReactNode {
  return (
    <AppText variant="capitals" tone={tone} {...props}>
      {useFormat().capitals(children)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  shrinks: { flexShrink: 1 },
  centred: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
