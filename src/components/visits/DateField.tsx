import { toCalendarDate, type CalendarDate } from '@meguricho/domain/dates/calendarDate';
import { formatEraDate } from '@meguricho/domain/dates/japaneseEra';
import { MIN_VISIT_DATE } from '@meguricho/domain/visits/visit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useFormat } from '../../hooks/useFormat';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { DetailLine } from '../DetailLine';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface DateFieldProps {
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

/** Picks today or an earlier date, and shows it with the era date that a goshuin carries. */
export function DateField({ value, onChange }: DateFieldProps) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const today = toCalendarDate(new Date());
  const date = format.formatDate(value);
  const dateText = value === today ? t('record.date.today', { date }) : date;

  return (
    <>
      <Card
        aria-label={`${t('record.date.label')}: ${dateText}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
        style={styles.card}
      >
        {!hasLargeText && <Icon name="calendar-outline" size={22} color="textSecondary" />}
        <View style={styles.text}>
          <Text variant="bodyStrong" maxFontSizeMultiplier={1.8}>
            {hasLargeText ? date : dateText}
          </Text>
          <DetailLine
            details={[hasLargeText && value === today && t('common.today'), formatEraDate(value)]}
          />
        </View>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </Card>
      {isPickerOpen && (
        <DatePicker
          value={value}
          minimumDate={MIN_VISIT_DATE}
          maximumDate={today}
          onSelect={(selectedDate) => {
            setIsPickerOpen(false);
            onChange(selectedDate);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1 },
});
