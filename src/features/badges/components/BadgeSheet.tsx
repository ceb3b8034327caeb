import type { CalendarDate } from '@meguricho/domain/dates/calendarDate';
import type { BadgeGoal } from '@meguricho/domain/progress/badgeGoals';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BadgeSeal } from '../../../components/art/BadgeSeal';
import { formatRemaining } from '../../../components/badges/formatRemaining';
import { Button } from '../../../components/ui/Button';
import type { Action } from '../../../components/ui/Notice';
import { Paragraph } from '../../../components/ui/Paragraph';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { SPACING } from '../../../constants/theme';
import { useBadgeName } from '../../../hooks/progress/useBadgeName';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../i18n/createFormatter';

interface BadgeSheetProps {
  goal: BadgeGoal;
  earnedDate: CalendarDate | null;
  onClose: () => void;
}

function useBadgeAction({ badge, status, currentCount }: BadgeGoal): Action | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (status === 'needsPremium') {
    return { label: t('badges.seePremium'), onPress: () => navigation.navigate('Premium') };
  }
  if (badge.kind === 'route') {
    const { routeId } = badge;
    return { label: t('badges.openRoute'), onPress: () => navigation.navigate('RouteDetail', { routeId }) };
  }
  if (badge.kind === 'prefecture' && currentCount > 0) {
    const { prefectureCode } = badge;
    return {
      label: t('badges.openVisits'),
      onPress: () => navigation.navigate('JournalSearch', { prefectureCode }),
    };
  }
  return null;
}

/** Open for as long as it is mounted. */
export function BadgeSheet({ goal, earnedDate, onClose }: BadgeSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { badge, status, currentCount, targetCount } = goal;
  const name = useBadgeName(badge);
  const action = useBadgeAction(goal);

  function runAction() {
    onClose();
    action?.onPress();
  }

  const footer = (
    <>
      {action && <Button label={action.label} onPress={runAction} />}
      <Button variant="outline" label={t('common.close')} onPress={onClose} />
    </>
  );

  return (
    <Sheet isVisible onClose={onClose} footer={footer}>
      <View style={styles.content}>
        <BadgeSeal badge={badge} isLocked={status !== 'earned'} size={132} />
        <Text role="heading" variant="title" isCentered maxFontSizeMultiplier={1.2}>
          {name}
        </Text>
        <Paragraph color="textSecondary">
          {status === 'needsPremium'
            ? t('badges.routeCompleted')
            : t(`badges.requirement.${badge.kind}`, { name, count: targetCount })}
        </Paragraph>
        {status === 'earned' && (
          <Text variant="bodyStrong" color="accentText" isCentered>
            {earnedDate ? t('badges.earnedOn', { date: format.formatDate(earnedDate) }) : t('badges.earned')}
          </Text>
        )}
        {status === 'locked' && targetCount > 1 && (
          <>
            <ProgressBar value={currentCount} max={targetCount} style={styles.progress} />
            <Text variant="bodyStrong" isCentered>
              {joinDetails(
                `${format.formatNumber(currentCount)}/${format.formatNumber(targetCount)}`,
                formatRemaining(goal, t),
              )}
            </Text>
          </>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm },
  progress: { alignSelf: 'stretch', marginTop: SPACING.sm },
});
