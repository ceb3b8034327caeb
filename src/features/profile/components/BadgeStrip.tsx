import { findNextGoal, orderFeaturedBadges } from '@meguricho/domain/progress/badgeGoals';
import { getBadgeCode } from '@meguricho/domain/progress/badges';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BadgeTile } from '../../../components/badges/BadgeTile';
import { formatRemaining } from '../../../components/badges/formatRemaining';
import { Card } from '../../../components/ui/Card';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { SPACING } from '../../../constants/theme';
import { useBadgeGoals } from '../../../hooks/progress/useBadgeGoals';
import { useColumnCount } from '../../../hooks/useColumnCount';
import { useHasLargeText } from '../../../hooks/useHasLargeText';

const MIN_TILE_WIDTH = 80;
const SEAL_SIZE = 58;

interface BadgeStripProps {
  badgeCodes: Iterable<string>;
  /** The owner also sees the next badge to earn, and goes on to the Badges screen. */
  isOwner: boolean;
}

/** A profile's badge section, with its heading. */
export function BadgeStrip({ badgeCodes, isOwner }: BadgeStripProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const columnCount = useColumnCount(MIN_TILE_WIDTH);
  const hasLargeText = useHasLargeText();
  const goals = useBadgeGoals();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const badges = orderFeaturedBadges([...badgeCodes]);
  const nextGoal = isOwner ? findNextGoal(goals) : null;
  const featuredBadges = badges.slice(0, nextGoal ? columnCount - 1 : columnCount);
  const showAll = () => (isOwner ? navigation.navigate('Badges') : setIsSheetVisible(true));
  const showAllLabel = badges.length > 0 ? t('badges.seeAll', { count: badges.length }) : t('common.seeAll');
  const tileProps = { columnCount, sealSize: SEAL_SIZE };
  const stripTileProps = { ...tileProps, maxNameLineCount: hasLargeText ? undefined : 2, onPress: showAll };

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('badges.title')}
        action={isOwner || badges.length > 0 ? { label: showAllLabel, onPress: showAll } : undefined}
      />
      <Card isFlush style={styles.tiles}>
        {featuredBadges.map((badge) => (
          <BadgeTile key={getBadgeCode(badge)} badge={badge} {...stripTileProps} />
        ))}
        {nextGoal && (
          <BadgeTile
            badge={nextGoal.badge}
            isLocked
            caption={formatRemaining(nextGoal, t)}
            {...stripTileProps}
          />
        )}
        {badges.length === 0 && (
          <Text
            color="textSecondary"
            isCentered={!nextGoal}
            style={[styles.emptyMessage, hasLargeText && styles.fullWidth]}
          >
            {t(isOwner ? 'badges.firstBadgeHint' : 'badges.none')}
          </Text>
        )}
      </Card>
      <Sheet isVisible={isSheetVisible} title={t('badges.title')} onClose={() => setIsSheetVisible(false)}>
        <Card isFlush style={styles.tiles}>
          {badges.map((badge) => (
            <BadgeTile key={getBadgeCode(badge)} badge={badge} {...tileProps} />
          ))}
        </Card>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACING.xs },
  emptyMessage: { flex: 1, alignSelf: 'center', padding: SPACING.lg },
  fullWidth: { minWidth: '100%' },
});
