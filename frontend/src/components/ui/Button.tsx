import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, space, toneFill, useTheme, type Tone } from '@/src/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `main` is solid gold, one to a screen. `tinted` takes `tone`. `bare` has no ground. */
  kind?: 'main' | 'tinted' | 'bare';
  tone?: Tone;
  icon?: IconName;
  /** A mutation's status fits as it is: busy while pending, a tick on success, "Try again" on error. */
  status?: 'idle' | 'pending' | 'success' | 'error';
  disabled?: boolean;
  /** 48 high and as wide as its label, in place of 56 and the full width. */
  compact?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const STATUS_ICONS: Partial<Record<string, IconName>> = { success: 'check', error: 'rotate-cw' };

export function Button({
  label,
  kind = 'main',
  tone = 'secondary',
  icon,
  status = 'idle',
  disabled,
  compact,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const isBusy = status === 'pending';
  const ink = kind === 'main' ? theme.onGold : theme.tones[tone];
  const ground = {
    main: { backgroundColor: theme.gold },
    tinted: toneFill(theme, tone),
    bare: null,
  }[kind];
  const shownIcon = STATUS_ICONS[status] ?? icon;
  return (
    <Touchable
      {...props}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[styles.pill, compact && styles.compact, ground, disabled && styles.disabled, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        shownIcon && <Icon name={shownIcon} colour={ink} size={18} />
      )}
      <AppText variant="strong" centred style={{ color: ink }}>
        {status === 'error' ? t('common.retry') : label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.fieldTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.lg + 2,
  },
  compact: {
    minHeight: sizes.target,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 20,
  },
  disabled: { opacity: 0.45 },
});
