import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, space, tinted, useTheme, type Tone } from '@/src/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  testID?: string;
}

/** A status or a count, in words on a tint. */
export function Tag({ label, tone = 'secondary', icon, testID }: TagProps): ReactNode {
  const { tones } = useTheme();
  return (
    <View testID={testID} style={[styles.tag, tinted(tones[tone])]}>
      {icon && <Icon name={icon} tone={tone} size={12} />}
      <AppText variant="caption" tone={tone} tabular>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.md,
  },
});
