import { View } from 'react-native';

import type { DatePickerProps } from '../../src/services/datePicker/DatePickerProps';

/** Drive it with `fireEvent(getByTestId('date-picker'), 'select', '2024-05-03')`. */
export function TestDatePicker({ value }: DatePickerProps) {
  return <View testID="date-picker" accessibilityValue={{ text: value }} />;
}
