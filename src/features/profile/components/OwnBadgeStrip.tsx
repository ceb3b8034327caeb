import { findNextGoal, orderFeaturedBadges } from '@meguricho/domain/progress/badgeGoals';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '../../../components/ui/SectionHeader';
import { useBadgeGoals } from '../../../hooks/progress/useBadgeGoals';
import { useEarnedBadgeCodes } from '../../../hooks/progress/useProgress';
import { BadgeStrip } from './BadgeCards';

/** The signed-in user's best badges and the next one to earn. */
export function OwnBadgeStrip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const badges = orderFeaturedBadges([...useEarnedBadgeCodes()]);
  const nextGoal = findNextGoal(useBadgeGoals());
  const openBadges = () => navigation.navigate('Badges');
  const seeAllLabel = badges.length > 0 ? t('badges.seeAll', { count: badges.length }) : t('common.seeAll');

  return (
    <>
      <SectionHeader title={t('badges.title')} action={{ label: seeAllLabel, onPress: openBadges }} />
      <BadgeStrip
        badges={badges}
        nextGoal={nextGoal}
        emptyMessage={t('badges.firstBadgeHint')}
        onPress={openBadges}
      />
    </>
  );
}
