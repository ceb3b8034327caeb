import { orderFeaturedBadges } from '@meguricho/domain/progress/badgeGoals';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Sheet } from '../../../components/ui/Sheet';
import { BadgeGrid, BadgeStrip } from './BadgeCards';

/** Another user's best badges, with a sheet of all of them. */
export function PublicBadgeStrip({ badgeCodes }: { badgeCodes: readonly string[] }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const badges = orderFeaturedBadges(badgeCodes);
  const openSheet = () => setIsSheetVisible(true);
  const seeAllAction = { label: t('badges.seeAll', { count: badges.length }), onPress: openSheet };

  return (
    <>
      <SectionHeader title={t('badges.title')} action={badges.length > 0 ? seeAllAction : undefined} />
      <BadgeStrip badges={badges} emptyMessage={t('badges.none')} onPress={openSheet} />
      <Sheet isVisible={isSheetVisible} title={t('badges.title')} onClose={() => setIsSheetVisible(false)}>
        <BadgeGrid badges={badges} />
      </Sheet>
    </>
  );
}
