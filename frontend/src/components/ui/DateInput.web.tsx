import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/src/hooks/use-format';
import { typeScale, useTheme } from '@/src/theme';
import { AppText } from './AppText';
import type { DateInputProps } from './DateInput';
import { useInputStyles } from './Field';
import { Icon } from './Icon';
import { Row } from './Layout';

/** A browser writes dates in its own language, so its field shows only while someone types in it. */
export function DateInput({
  label,
  value,
  onChange,
  earliest,
  latest,
  trailing,
  testID,
}: DateInputProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const input = useInputStyles();
  const color = useTheme().tones.text;
  const { fontFamily, fontSize } = typeScale.body;
  const [mode, setMode] = useState<'none' | 'focused' | 'typing'>('none');
  return (
    <View style={[input.box, mode !== 'none' && input.focused]}>
      <Row fill style={styles.face}>
        {mode !== 'typing' && (
          <Row aria-hidden fill>
            <Icon name="calendar" tone="muted" size={18} />
            <AppText tone={value ? 'text' : 'muted'} style={styles.date}>
              {value ? format.calendarDate(value) : t('common.chooseDate')}
            </AppText>
          </Row>
        )}
        <input
          type="date"
          aria-label={label}
          data-testid={testID}
          value={value ?? ''}
          min={earliest}
          max={latest}
          onChange={({ target }) => target.value && onChange(target.value)}
          onClick={({ currentTarget }) => currentTarget.showPicker()}
          onFocus={() => setMode('focused')}
          onKeyDown={() => setMode('typing')}
          onBlur={() => setMode('none')}
          style={{
            position: 'absolute',
            width: '100%',
            height: '100%',
            padding: 0,
            border: 0,
            outline: 0,
            background: 'none',
            cursor: 'pointer',
            opacity: mode === 'typing' ? 1 : 0,
            color,
            fontFamily,
            fontSize,
          }}
        />
      </Row>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({ face: { alignSelf: 'stretch' }, date: { flexShrink: 1 } });
