import { toCalendarDate, toLocalNoon } from '@meguricho/domain/dates/calendarDate';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from '../../services/datePicker/DatePickerProps';

/** Uses the imperative API: the component form resets the open dialog whenever a callback's identity changes. */
export function AndroidDatePicker({ value, minimumDate, maximumDate, onSelect, onDismiss }: DatePickerProps) {
  const selectDate = useEffectEvent((date: Date) => onSelect(toCalendarDate(date)));
  const dismissPicker = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(value),
      minimumDate: toLocalNoon(minimumDate),
      maximumDate: toLocalNoon(maximumDate),
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => dismissPicker(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value, minimumDate, maximumDate]);

  return null;
}
