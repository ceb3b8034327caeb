import { toCalendarDate, toLocalNoon } from '@meguricho/domain/dates/calendarDate';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useLanguage } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import type { DatePickerProps } from '../../services/datePicker/DatePickerProps';
import { DatePickerSheet } from './DatePickerSheet';

const LOCALES = { en: 'en-GB', ja: 'ja-JP' };

export function IosDatePicker({ value, minimumDate, maximumDate, onSelect, onDismiss }: DatePickerProps) {
  const { colors, isDark } = useTheme();
  const language = useLanguage();
  // Turning the month or year wheel also changes the value, so the choice is final only at Done.
  const [date, setDate] = useState(value);

  return (
    <DatePickerSheet onDone={() => onSelect(date)} onClose={onDismiss}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={toLocalNoon(date)}
        minimumDate={toLocalNoon(minimumDate)}
        maximumDate={toLocalNoon(maximumDate)}
        onValueChange={(_event, nextDate) => setDate(toCalendarDate(nextDate))}
        locale={LOCALES[language]}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.accentText}
        style={styles.calendar}
      />
    </DatePickerSheet>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
