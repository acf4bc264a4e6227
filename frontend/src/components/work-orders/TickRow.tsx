import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, space } from '@/src/theme';
import { Icon, Touchable } from '../ui';

interface TickRowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  children: ReactNode;
  testID: string;
}

/** A checkbox that fills the rest of its row. */
export function TickRow({ isOn, onChange, children, testID }: TickRowProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.tick}
      testID={testID}
    >
      <Icon name={isOn ? 'check-square' : 'square'} tone={isOn ? 'action' : 'muted'} size={22} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tick: {
    flex: 1,
    minHeight: sizes.fieldTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingLeft: 20,
    paddingVertical: space.sm,
  },
});
