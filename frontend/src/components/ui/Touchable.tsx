import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { haptics } from '@/src/services/haptics';
import { keyboardAccess } from '@/src/services/keyboard-access';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: it gives a little under the thumb, with a tick. */
export function Touchable({
  onPress,
  role = 'button',
  style,
  disabled,
  ...props
}: TouchableProps): ReactNode {
  function press(): void {
    haptics.tap();
    onPress?.();
  }
  return (
    <Pressable
      role={role}
      {...(role !== 'button' && !disabled && keyboardAccess.pressedBySpace(press))}
      {...props}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] } });
