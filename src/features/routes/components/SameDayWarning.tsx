import type { CalendarDate } from '@meguricho/domain/dates/calendarDate';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../constants/theme';
import { useVisits } from '../../../hooks/journal/useJournal';
import { useTheme } from '../../../hooks/useTheme';

interface SameDayWarningProps {
  spotIds: ReadonlySet<string>;
  visitDate: CalendarDate;
  onChangeSpotIds: (spotIds: string[]) => void;
}

/** Renders nothing unless one of `spotIds` already has a visit on `visitDate`. */
export function SameDayWarning({ spotIds, visitDate, onChangeSpotIds }: SameDayWarningProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sameDayVisits = useVisits().filter((visit) => visit.visitDate === visitDate);
  const recordedSpotIds = new Set(sameDayVisits.map(({ spotId }) => spotId));
  const newSpotIds = [...spotIds].filter((spotId) => !recordedSpotIds.has(spotId));
  const repeatCount = spotIds.size - newSpotIds.length;

  if (repeatCount === 0) return null;
  // Smaller than a Notice, because it stays in the footer and must leave room for the list with large text.
  return (
    <View role="alert" style={[styles.warning, { backgroundColor: colors.accentSurface }]}>
      <Icon name="warning-outline" color="accentText" />
      <Text variant="caption" maxFontSizeMultiplier={1.3} style={styles.message}>
        {t('routes.tick.sameDay', { count: repeatCount })}
      </Text>
      <Touchable onPress={() => onChangeSpotIds(newSpotIds)} style={styles.action}>
        <Text variant="captionStrong" color="accentText" maxFontSizeMultiplier={1.3}>
          {t('routes.tick.skipSameDay', { count: repeatCount })}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  message: { flex: 1 },
  action: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, maxWidth: '38%' },
});
