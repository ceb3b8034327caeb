import { getNextRank } from '@meguricho/domain/progress/rank';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { RankSeal } from '../art/RankSeal';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** Renders nothing at the highest rank. */
export function NextRankCard({ spotCount }: { spotCount: number }) {
  const { t } = useTranslation();
  const nextRank = getNextRank(spotCount);
  if (!nextRank) return null;

  return (
    <Card style={styles.card}>
      <RankSeal rank={nextRank} isLocked size={48} />
      <View style={styles.text}>
        <Text variant="bodyStrong">
          {t('record.result.nextRank', {
            count: nextRank.minSpotCount - spotCount,
            rank: t(`common.rank.${nextRank.code}`),
          })}
        </Text>
        <ProgressBar value={spotCount} max={nextRank.minSpotCount} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1, gap: 6 },
});
