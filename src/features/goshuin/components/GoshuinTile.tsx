import type { AlbumEntry } from '@meguricho/domain/goshuin/album';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { DetailLine } from '../../../components/DetailLine';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { VisitImageView } from '../../../components/visits/VisitImageView';
import { CARD_SHADOW, FIXED_COLORS, SPACING } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useTheme } from '../../../hooks/useTheme';
import { joinDetails } from '../../../i18n/createFormatter';
import { useEntryLabels } from '../hooks/useEntryLabels';
import { PAGE_ASPECT_RATIO, PAGE_RADIUS } from './pageDimensions';

interface GoshuinTileProps {
  entry: AlbumEntry;
  /** Undefined unless the user is selecting. */
  isSelected: boolean | undefined;
  onPress: (entry: AlbumEntry) => void;
  onLongPress: (entry: AlbumEntry) => void;
}

export const GoshuinTile = memo(function GoshuinTile({
  entry,
  isSelected,
  onPress,
  onLongPress,
}: GoshuinTileProps) {
  const format = useFormat();
  const { colors } = useTheme();
  const { goshuin, visit } = entry;
  const { spotName, typeLabel } = useEntryLabels(entry);
  const details = [format.formatShortDate(visit.visitDate), typeLabel];
  const isSelecting = isSelected !== undefined;

  return (
    <Touchable
      testID="goshuin-tile"
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={joinDetails(spotName, ...details)}
      onPress={() => onPress(entry)}
      onLongPress={() => onLongPress(entry)}
      style={styles.tile}
    >
      <View style={[styles.page, isSelected && { boxShadow: `0px 0px 0px 3px ${colors.primary}` }]}>
        <VisitImageView
          image={goshuin}
          ownerId={visit.userId}
          size="thumbnail"
          contentFit="contain"
          style={styles.image}
        />
      </View>
      <View>
        <View style={styles.nameRow}>
          <Text
            variant="name"
            maxFontSizeMultiplier={1.3}
            numberOfLines={isSelecting ? 1 : 2}
            style={styles.name}
          >
            {spotName}
          </Text>
          {isSelecting && (
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={22}
              color={isSelected ? 'primary' : 'borderStrong'}
            />
          )}
        </View>
        <DetailLine details={details} maxFontSizeMultiplier={1.6} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { gap: SPACING.sm },
  page: {
    aspectRatio: PAGE_ASPECT_RATIO,
    borderRadius: PAGE_RADIUS,
    backgroundColor: FIXED_COLORS.paper,
    boxShadow: CARD_SHADOW,
  },
  image: { flex: 1, borderRadius: PAGE_RADIUS },
  nameRow: { flexDirection: 'row', gap: SPACING.xs },
  name: { flex: 1 },
});
