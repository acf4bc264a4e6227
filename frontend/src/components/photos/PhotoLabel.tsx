import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, space, THEMES } from '@/src/theme';
import { AppText, Icon, Row, type IconName } from '../ui';

const INK = THEMES.dark.tones.text;

/** A few words that stay readable over any photo. */
export function PhotoLabel({ label, icon }: { label: string; icon?: IconName }): ReactNode {
  return (
    <Row gap={6} style={styles.label}>
      {icon && <Icon name={icon} colour={INK} size={13} />}
      <AppText variant="caption" tabular maxFontSizeMultiplier={1.5} style={styles.text}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: space.xs + 1,
    borderRadius: radii.md,
    backgroundColor: THEMES.dark.frost,
  },
  text: { color: INK },
});
