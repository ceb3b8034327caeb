import type { BadgeGoal } from '@meguricho/domain/progress/badgeGoals';
import { getBadgeCode, type Badge } from '@meguricho/domain/progress/badges';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BadgeTile } from '../../../components/badges/BadgeTile';
import { formatRemaining } from '../../../components/badges/formatRemaining';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { SPACING } from '../../../constants/theme';
import { useColumnCount } from '../../../hooks/useColumnCount';
import { useHasLargeText } from '../../../hooks/useHasLargeText';

const MIN_TILE_WIDTH = 80;
const SEAL_SIZE = 58;
const MAX_LINE_COUNT = 3;

interface BadgeStripProps {
  badges: readonly Badge[];
  /** Takes the last column, as a locked seal. */
  nextGoal?: BadgeGoal | null;
  emptyMessage: string;
  onPress: () => void;
}

/** As many of `badges` as fit in one row. */
export function BadgeStrip({ badges, nextGoal, emptyMessage, onPress }: BadgeStripProps) {
  const { t } = useTranslation();
  const columnCount = useColumnCount(MIN_TILE_WIDTH);
  const hasLargeText = useHasLargeText();
  const tileProps = {
    columnCount,
    sealSize: SEAL_SIZE,
    maxLineCount: hasLargeText ? undefined : MAX_LINE_COUNT,
    onPress,
  };

  return (
    <Card isFlush style={[styles.tiles, badges.length === 0 && styles.centered]}>
      {badges.slice(0, nextGoal ? columnCount - 1 : columnCount).map((badge) => (
        <BadgeTile key={getBadgeCode(badge)} badge={badge} {...tileProps} />
      ))}
      {nextGoal && (
        <BadgeTile badge={nextGoal.badge} isLocked caption={formatRemaining(nextGoal, t)} {...tileProps} />
      )}
      {badges.length === 0 && (
        <Text
          color="textSecondary"
          isCentered={!nextGoal || hasLargeText}
          style={[styles.emptyMessage, hasLargeText && styles.fullWidth]}
        >
          {emptyMessage}
        </Text>
      )}
    </Card>
  );
}

export function BadgeGrid({ badges }: { badges: readonly Badge[] }) {
  const columnCount = useColumnCount(MIN_TILE_WIDTH);

  return (
    <Card isFlush style={styles.tiles}>
      {badges.map((badge) => (
        <BadgeTile key={getBadgeCode(badge)} badge={badge} columnCount={columnCount} sealSize={SEAL_SIZE} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACING.xs },
  centered: { justifyContent: 'center' },
  emptyMessage: { flex: 1, alignSelf: 'center', padding: SPACING.lg },
  fullWidth: { minWidth: '100%' },
});
