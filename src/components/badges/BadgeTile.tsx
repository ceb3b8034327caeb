import type { Badge } from '@meguricho/domain/progress/badges';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useBadgeName } from '../../hooks/progress/useBadgeName';
import { joinDetails } from '../../i18n/createFormatter';
import { BadgeSeal } from '../art/BadgeSeal';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface BadgeTileProps {
  badge: Badge;
  /** The tile takes this fraction of its row, so that a short last row keeps the columns. */
  columnCount: number;
  sealSize: number;
  isLocked?: boolean;
  caption?: string;
  /** Counts the lines of the name and one for the caption. */
  maxLineCount?: number;
  onPress?: () => void;
}

export function BadgeTile({
  badge,
  columnCount,
  sealSize,
  isLocked = false,
  caption,
  maxLineCount,
  onPress,
}: BadgeTileProps) {
  const name = useBadgeName(badge);
  const Tile = onPress ? Touchable : View;

  return (
    <Tile
      accessible
      aria-label={joinDetails(name, caption)}
      onPress={onPress}
      style={[styles.tile, { width: `${100 / columnCount}%` }]}
    >
      <BadgeSeal badge={badge} isLocked={isLocked} size={sealSize} />
      <Text
        variant="captionStrong"
        color={isLocked ? 'textSecondary' : 'text'}
        isCentered
        maxFontSizeMultiplier={1.6}
        numberOfLines={maxLineCount && caption ? maxLineCount - 1 : maxLineCount}
        style={styles.name}
      >
        {name}
      </Text>
      {!!caption && (
        <Text variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={1.6}>
          {caption}
        </Text>
      )}
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
  name: { marginTop: 6 },
});
