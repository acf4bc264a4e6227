import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space, typeScale, useTheme } from '@/src/theme';
import type { DateInputProps } from './DateInput';
import { useInputStyles } from './Field';

export function DateInput({
  label,
  value,
  onChange,
  earliest,
  latest,
  trailing,
  testID,
}: DateInputProps): ReactNode {
  const { fontFamily, fontSize } = typeScale.body;
  const color = useTheme().tones[value ? 'text' : 'muted'];
  return (
    <View style={useInputStyles().box}>
      <input
        type="date"
        aria-label={label}
        data-testid={testID}
        value={value ?? ''}
        min={earliest}
        max={latest}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={{
          flex: 1,
          minWidth: 0,
          alignSelf: 'stretch',
          marginRight: space.sm,
          border: 0,
          background: 'none',
          fontFamily,
          fontSize,
          color,
        }}
      />
      {trailing}
    </View>
  );
}
