import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, space, themedStyles, toneFill } from '@/src/theme';
import { AppText } from './AppText';
import type { Choice } from './Chips';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SegmentedProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
  /** Each segment gets `<testID>-<value>`. */
  testID?: string;
}

export function Segmented<Value extends string>({
  label,
  choices,
  value,
  onChange,
  style,
  testID,
}: SegmentedProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {choices.map((choice) => {
        const isOn = choice.value === value;
        const tone = isOn ? 'action' : 'secondary';
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={isOn}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, isOn && styles.on]}
            testID={testID && `${testID}-${choice.value}`}
          >
            {choice.icon && <Icon name={choice.icon} tone={tone} size={16} />}
            <AppText variant="label" tone={tone} centred maxFontSizeMultiplier={1.5}>
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: theme.edge,
    backgroundColor: theme.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.sm + 2,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  on: toneFill(theme, 'action'),
}));
