import { useEffect, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { haptics } from '@/src/services/haptics';
import { keyboardAccess } from '@/src/services/keyboard-access';
import { tapGuard, type TapPoint } from './tap-guard';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  /** Each of several quick taps counts, as on a zoom button. */
  repeatable?: boolean;
  /** For a photo or a backdrop, which should neither move nor tick. */
  still?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A press by a keyboard or a screen reader has no point, and is no slip. */
function pointOf(event: GestureResponderEvent | undefined): TapPoint | undefined {
  const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
  return x || y ? { x, y } : undefined;
}

/** The base of every control: it gives a little under the thumb, with a tick, once for a double tap. */
export function Touchable({
  onPress,
  role = 'button',
  repeatable,
  still,
  style,
  disabled,
  ...props
}: TouchableProps): ReactNode {
  useEffect(() => tapGuard.controlAppeared(), []);

  function press(event?: GestureResponderEvent): void {
    const point = pointOf(event);
    if (point && tapGuard.absorbs(point)) return;
    if (point && !repeatable) tapGuard.tapped(point);
    if (!still) haptics.tap();
    onPress?.();
  }
  return (
    <Pressable
      role={role}
      {...(role !== 'button' && !disabled && keyboardAccess.pressedBySpace(press))}
      {...props}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [style, pressed && !still && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] } });
