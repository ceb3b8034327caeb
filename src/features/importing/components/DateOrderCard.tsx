import type { DateOrder, DateQuestion } from '@meguricho/domain/importing/spreadsheetDate';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Chip, ChipGroup } from '../../../components/ui/Chip';
import { Text } from '../../../components/ui/Text';
import { SPACING } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';

interface DateOrderCardProps {
  question: DateQuestion;
  order: DateOrder | null;
  onChange: (order: DateOrder) => void;
}

export function DateOrderCard({ question, order, onChange }: DateOrderCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="bodyStrong">
        {t('importing.dateOrder.question', { text: question.text })}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t('importing.dateOrder.hint')}
      </Text>
      <ChipGroup>
        {question.answers.map((answer) => (
          <Chip
            key={answer.order}
            label={format.formatDate(answer.date)}
            isSelected={answer.order === order}
            onPress={() => onChange(answer.order)}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs, paddingBottom: SPACING.md } });
