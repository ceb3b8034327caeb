import type { Spot } from '@meguricho/domain/catalog/spot';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ROW_STYLE } from '../../constants/lists';
import { SPACING } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { CategoryIcon } from '../art/CategoryIcon';
import { DetailLine, type Detail } from '../DetailLine';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface SpotRowProps {
  spot: Spot;
  distanceMeters?: number | null;
  isVisited?: boolean;
  isBookmarked?: boolean;
  /** A third line: the name of one of the spot's routes, and its number there. */
  routeDetails?: readonly Detail[];
  /** A mark at the end of the row, such as a chevron. */
  trailing?: ReactNode;
  onPress: () => void;
}

/** A padded row for a `RowGroup` or `CardListItem`. It names the area, because hundreds of spots share a name. */
export function SpotRow({
  spot,
  distanceMeters = null,
  isVisited = false,
  isBookmarked = false,
  routeDetails,
  trailing,
  onPress,
}: SpotRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  const name = format.getName(spot);
  const municipality =
    spot.municipality && format.getName({ name: spot.municipality, nameEn: spot.municipalityEn });
  const prefecture = format.getPrefectureName(spot.prefectureCode);
  const areaName =
    municipality && !municipality.endsWith(prefecture)
      ? t('spotSearch.area', { municipality, prefecture })
      : (municipality ?? prefecture);
  const distance = distanceMeters === null ? null : format.formatDistance(distanceMeters);
  const label = [
    name,
    t(`common.category.${spot.category}`),
    areaName,
    ...(routeDetails ?? []),
    distance,
    isVisited && t('spotSearch.visited'),
    isBookmarked && t('spots.bookmark'),
  ];
  const status = (isVisited || isBookmarked || distance !== null) && (
    <View style={styles.status}>
      {isBookmarked && <Icon name="bookmark" size={16} color="accentText" />}
      {isVisited && <Icon name="checkmark-circle" size={18} color="seal" />}
      {distance !== null && (
        <Text variant="captionStrong" color="textSecondary">
          {distance}
        </Text>
      )}
    </View>
  );

  return (
    <Touchable aria-label={label.filter(Boolean).join(', ')} onPress={onPress} style={styles.row}>
      <IconTile size={44}>
        <CategoryIcon category={spot.category} size={26} />
      </IconTile>
      <View style={styles.fill}>
        <View style={styles.heading}>
          <Text variant="name" style={styles.fill}>
            {name}
          </Text>
          {!hasLargeText && status}
        </View>
        <DetailLine details={[format.getSecondaryName(spot), areaName]} />
        {routeDetails && <DetailLine color="accentText" details={routeDetails} />}
        {hasLargeText && status}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: ROW_STYLE,
  fill: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, minHeight: 22 },
});
