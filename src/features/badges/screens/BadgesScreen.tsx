import { BADGE_GROUPS, type BadgeGroup } from '@meguricho/domain/progress/badgeGoals';
import { FlashList } from '@shopify/flash-list';
import { chunk } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { JournalGate } from '../../../components/JournalGate';
import { CardListItem } from '../../../components/ui/CardListItem';
import { Chip, ChipGroup } from '../../../components/ui/Chip';
import { Header } from '../../../components/ui/Header';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Skeleton, SkeletonBlock } from '../../../components/ui/Skeleton';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../constants/theme';
import { useSession } from '../../../contexts/SessionContext';
import { useBadgeGoals } from '../../../hooks/progress/useBadgeGoals';
import { useColumnCount } from '../../../hooks/useColumnCount';
import { useListContentStyle } from '../../../hooks/useListContentStyle';
import type { RootScreenProps } from '../../../navigation/routeParams';
import { BadgeRow } from '../components/BadgeRow';
import { BadgeSheet } from '../components/BadgeSheet';
import { RankCard } from '../components/RankCard';
import { useBadgeDates } from '../hooks/useBadgeDates';

const MIN_TILE_WIDTH = 96;

export function BadgesScreen({ navigation }: RootScreenProps<'Badges'>) {
  const { t } = useTranslation();
  const { hasPremium } = useSession();
  const contentStyle = useListContentStyle();
  const columnCount = useColumnCount(MIN_TILE_WIDTH);
  const getEarnedDate = useBadgeDates();
  const [group, setGroup] = useState<BadgeGroup>('prefectures');
  const [selectedCode, setSelectedCode] = useState<string | null>(null);

  const goals = useBadgeGoals()[group];
  const rows = chunk(goals, columnCount);
  const earnedCount = goals.filter(({ status }) => status === 'earned').length;
  const selectedGoal = goals.find(({ code }) => code === selectedCode);

  const listHeader = (
    <View style={styles.listHeader}>
      <RankCard />
      <ChipGroup>
        {BADGE_GROUPS.map((name) => (
          <Chip
            key={name}
            label={t(`badges.group.${name}`)}
            isSelected={name === group}
            onPress={() => setGroup(name)}
          />
        ))}
      </ChipGroup>
      {group === 'routes' && !hasPremium && (
        <Notice
          icon="sparkles-outline"
          message={t('badges.routesArePremium')}
          action={{ label: t('badges.seePremium'), onPress: () => navigation.navigate('Premium') }}
        />
      )}
      <SectionHeader title={t('badges.earnedCount', { earnedCount, totalCount: goals.length })} />
    </View>
  );

  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={216} radius={RADIUS.card} />
      <SkeletonBlock height={MIN_TOUCH_SIZE} radius={RADIUS.full} />
      <SkeletonBlock height={400} radius={RADIUS.card} />
    </Skeleton>
  );

  return (
    <Screen header={<Header title={t('badges.title')} />}>
      <JournalGate skeleton={skeleton}>
        <FlashList
          data={rows}
          ListHeaderComponent={listHeader}
          renderItem={({ item, index }) => (
            <CardListItem isFirst={index === 0} isLast={index === rows.length - 1}>
              <BadgeRow
                goals={item}
                columnCount={columnCount}
                getEarnedDate={getEarnedDate}
                onSelect={setSelectedCode}
              />
            </CardListItem>
          )}
          contentContainerStyle={contentStyle}
        />
      </JournalGate>
      {selectedGoal && (
        <BadgeSheet
          goal={selectedGoal}
          earnedDate={getEarnedDate(selectedGoal.code)}
          onClose={() => setSelectedCode(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { gap: SPACING.sm, paddingBottom: SPACING.md } });
