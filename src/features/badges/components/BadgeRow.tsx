import type { CalendarDate } from '@meguricho/domain/dates/calendarDate';
import type { BadgeGoal } from '@meguricho/domain/progress/badgeGoals';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BadgeTile } from '../../../components/badges/BadgeTile';
import { formatRemaining } from '../../../components/badges/formatRemaining';
import { SPACING } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';

const SEAL_SIZE = 68;

interface BadgeRowProps {
  goals: readonly BadgeGoal[];
  columnCount: number;
  getEarnedDate: (badgeCode: string) => CalendarDate | null;
  onSelect: (badgeCode: string) => void;
}

export function BadgeRow({ goals, columnCount, getEarnedDate, onSelect }: BadgeRowProps) {
  const { t } = useTranslation();
  const format = useFormat();

  function formatCaption(goal: BadgeGoal): string {
    if (goal.status !== 'earned') return formatRemaining(goal, t);
    const earnedDate = getEarnedDate(goal.code);
    return earnedDate ? format.formatShortDate(earnedDate) : t('badges.earned');
  }

  return (
    <View style={styles.row}>
      {goals.map((goal, columnIndex) => (
        <BadgeTile
          key={columnIndex}
          badge={goal.badge}
          columnCount={columnCount}
          sealSize={SEAL_SIZE}
          isLocked={goal.status !== 'earned'}
          caption={formatCaption(goal)}
          onPress={() => onSelect(goal.code)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', padding: SPACING.xs } });
