import type { CalendarDate } from '@meguricho/domain/dates/calendarDate';

/** The picker is open for as long as it is mounted. */
export interface DatePickerProps {
  value: CalendarDate;
  minimumDate: CalendarDate;
  maximumDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onDismiss: () => void;
}
