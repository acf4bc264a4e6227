import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, themedStyles, useTheme } from '@/src/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read out in place of the icon. */
  label: string;
  onPress: () => void;
  /** `floating` lies over a map or a photo; `main` is the large gold one. */
  kind?: 'outlined' | 'floating' | 'main' | 'bare';
  isActive?: boolean;
  count?: number;
  disabled?: boolean;
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  kind = 'outlined',
  isActive,
  count,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const { onGold } = useTheme();
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[
        styles.round,
        styles[kind],
        isActive && styles.active,
        props.disabled && styles.disabled,
        style,
      ]}
    >
      {kind === 'main' ? (
        <Icon name={icon} size={26} colour={onGold} />
      ) : (
        <Icon name={icon} tone={isActive ? 'action' : 'secondary'} />
      )}
      {count ? (
        <View style={styles.count}>
          <AppText variant="caption" maxFontSizeMultiplier={1.2} style={{ color: onGold }}>
            {count}
          </AppText>
        </View>
      ) : null}
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  round: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { borderWidth: 1, borderColor: theme.edge, backgroundColor: theme.surface },
  floating: {
    borderWidth: 1,
    borderColor: theme.edge,
    backgroundColor: theme.surface,
    boxShadow: theme.shadow,
  },
  main: { width: 60, height: 60, backgroundColor: theme.gold, boxShadow: theme.shadow },
  bare: {},
  active: { borderColor: theme.tones.action },
  disabled: { opacity: 0.45 },
  count: {
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 20,
    paddingHorizontal: 4,
    paddingVertical: 2,
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: theme.gold,
  },
}));
