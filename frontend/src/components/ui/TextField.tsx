import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { radii, sizes, useTheme } from '@/src/theme';
import { Field, useInputStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
}

interface InputBoxProps extends InputProps {
  isInvalid?: boolean;
  isPill?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

function InputBox({
  isInvalid,
  isPill,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps): ReactNode {
  const input = useInputStyles();
  const { tones } = useTheme();
  const [isFocused, setFocused] = useState(false);
  return (
    <View
      style={[
        input.box,
        isPill && styles.pill,
        isFocused && input.focused,
        isInvalid && input.invalid,
      ]}
    >
      {leading}
      <TextInput
        placeholderTextColor={tones.muted}
        maxFontSizeMultiplier={2}
        // A note grows with its text. iOS lifts it clear of the keyboard only if it does not scroll itself.
        scrollEnabled={!props.multiline}
        {...props}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[input.input, props.multiline && styles.multiline]}
      />
      {trailing}
    </View>
  );
}

export type TextFieldProps = FieldProps & InputProps & { trailing?: ReactNode };

export function TextField({ label, hint, error, ...props }: TextFieldProps): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      <InputBox aria-label={label} isInvalid={Boolean(error)} {...props} />
    </Field>
  );
}

export function PasswordField(props: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  const toggle = (
    <IconButton
      kind="bare"
      icon={isShown ? 'eye-off' : 'eye'}
      label={t(isShown ? 'auth.hidePassword' : 'auth.showPassword')}
      onPress={() => setShown(!isShown)}
    />
  );
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isShown}
      trailing={toggle}
      {...props}
    />
  );
}

interface SearchFieldProps extends InputProps {
  /** Shown as the placeholder, and read out. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <InputBox
      isPill
      aria-label={label}
      placeholder={label}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={200}
      leading={<Icon name="search" tone="muted" size={18} />}
      trailing={
        props.value !== '' && (
          <IconButton
            kind="bare"
            icon="x"
            label={t('common.clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pill: { minHeight: sizes.target + 2, borderRadius: radii.lg },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
