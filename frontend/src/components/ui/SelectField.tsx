import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { sizes, space, useTheme } from '@/src/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { Choice } from './Chips';
import { Field, useInputStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';

interface SelectFieldProps<Value> extends FieldProps {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  testID?: string;
}

/** The platform's own picker: a menu on Android and in a browser, a wheel that unfolds on iOS. */
export function SelectField<Value extends string>({
  choices,
  value,
  onChange,
  testID,
  ...field
}: SelectFieldProps<Value>): ReactNode {
  const { t } = useTranslation();
  const input = useInputStyles();
  const theme = useTheme();
  const [isWheelOpen, setWheelOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const picker = (
    <Picker
      testID={testID}
      accessibilityLabel={field.label}
      prompt={field.label}
      selectedValue={value}
      onValueChange={(picked) => onChange(picked)}
      dropdownIconColor={theme.tones.secondary}
      itemStyle={{ color: theme.tones.text }}
      style={!isWheel && [input.input, styles.menu, { backgroundColor: theme.surface }]}
    >
      {choices.map((choice) => (
        <Picker.Item key={choice.value} value={choice.value} label={choice.label} />
      ))}
    </Picker>
  );
  const box = [input.box, styles.box, Boolean(field.error) && input.invalid];

  if (!isWheel) {
    return (
      <Field {...field}>
        <View style={box}>{picker}</View>
      </Field>
    );
  }
  const chosen = choices.find((choice) => choice.value === value)?.label;
  return (
    <Field {...field}>
      <Touchable
        aria-label={field.label}
        aria-valuetext={chosen}
        aria-expanded={isWheelOpen}
        onPress={() => setWheelOpen(!isWheelOpen)}
        style={box}
        testID={testID && `${testID}-open`}
      >
        <Column fill>
          <AppText>{chosen}</AppText>
        </Column>
        <Icon name={isWheelOpen ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isWheelOpen && picker}
      {isWheelOpen && (
        <Button kind="tinted" label={t('common.done')} onPress={() => setWheelOpen(false)} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: space.md },
  menu: { minHeight: sizes.fieldTarget - 2, paddingVertical: 0, borderWidth: 0 },
});
