import { getNextRank, getRank } from '@meguricho/domain/progress/rank';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** A bar towards the next rank, and how many places are left. */
export function RankProgress({ spotCount }: { spotCount: number }) {
  const { t } = useTranslation();
  const { minSpotCount } = getRank(spotCount);
  const nextRank = getNextRank(spotCount);

  return (
    <View style={styles.progress}>
      {nextRank && (
        <ProgressBar value={spotCount - minSpotCount} max={nextRank.minSpotCount - minSpotCount} />
      )}
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.6}>
        {nextRank
          ? t('profile.toNextRank', {
              count: nextRank.minSpotCount - spotCount,
              rank: t(`common.rank.${nextRank.code}`),
            })
          : t('profile.highestRank')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: 6, paddingTop: 6 } });
