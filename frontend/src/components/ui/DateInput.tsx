import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useFormat } from '@/src/hooks/use-format';
import { space, useTheme } from '@/src/theme';
import { AppText } from './AppText';
import { useInputStyles } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface DateInputProps {
  label: string;
  value: string | null;
  onChange: (date: string) => void;
  earliest?: string | undefined;
  latest?: string | undefined;
  trailing?: ReactNode;
  testID?: string;
}

// The picker works in the phone's own time zone, and dayjs reads and writes a bare date in that zone too.
function localDay(date: string | null | undefined): Date | undefined {
  return date ? dayjs(date).toDate() : undefined;
}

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
  const theme = useTheme();
  const [isOpen, setOpen] = useState(false);
  const shown = value ? format.calendarDate(value) : t('common.chooseDate');

  // Android's dialog goes back to `value` whenever a callback changes, so these two never do.
  const latestOnChange = useRef(onChange);
  useEffect(() => void (latestOnChange.current = onChange), [onChange]);
  const close = useCallback(() => setOpen(false), []);
  const pick = useCallback((_event: unknown, picked: Date) => {
    setOpen(false);
    latestOnChange.current(dayjs(picked).format('YYYY-MM-DD'));
  }, []);

  function toggle(): void {
    // iOS reports no tap on the day that is already marked, so an empty field takes that day as it opens.
    if (Platform.OS === 'ios' && !isOpen && value === null) {
      const today = dayjs().format('YYYY-MM-DD');
      onChange(earliest && earliest > today ? earliest : latest && latest < today ? latest : today);
    }
    setOpen(!isOpen);
  }

  return (
    <>
      <View style={[input.box, isOpen && input.focused]}>
        <Touchable
          aria-label={label}
          aria-valuetext={shown}
          onPress={toggle}
          style={styles.opener}
          testID={testID}
        >
          <Icon name="calendar" tone="muted" size={18} />
          <AppText tone={value ? 'text' : 'muted'}>{shown}</AppText>
        </Touchable>
        {trailing}
      </View>
      {isOpen && (
        <DateTimePicker
          testID={testID && `${testID}-picker`}
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          locale={format.language}
          themeVariant={theme.isDark ? 'dark' : 'light'}
          accentColor={theme.tones.action}
          value={localDay(value) ?? dayjs().startOf('day').toDate()}
          minimumDate={localDay(earliest)}
          maximumDate={localDay(latest)}
          onDismiss={close}
          onValueChange={pick}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  opener: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
});
