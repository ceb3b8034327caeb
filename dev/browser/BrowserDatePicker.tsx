import { useState } from 'react';

import { DatePickerSheet } from '../../src/components/datePicker/DatePickerSheet';
import { RADIUS, SPACING } from '../../src/constants/theme';
import { useTheme } from '../../src/hooks/useTheme';
import type { DatePickerProps } from '../../src/services/datePicker/DatePickerProps';

export function BrowserDatePicker({ value, minimumDate, maximumDate, onSelect, onDismiss }: DatePickerProps) {
  const { colors, isDark } = useTheme();
  const [date, setDate] = useState(value);
  const isInRange = date >= minimumDate && date <= maximumDate;

  return (
    <DatePickerSheet onDone={() => (isInRange ? onSelect(date) : setDate(value))} onClose={onDismiss}>
      <input
        type="date"
        data-testid="date-picker"
        value={date}
        min={minimumDate}
        max={maximumDate}
        onChange={(event) => setDate(event.target.value)}
        style={{
          padding: SPACING.lg,
          border: `1px solid ${isInRange ? colors.border : colors.seal}`,
          borderRadius: RADIUS.button,
          background: colors.surface,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          font: '17px system-ui',
        }}
      />
    </DatePickerSheet>
  );
}
