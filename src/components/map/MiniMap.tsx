import type { SpotCategory } from '@meguricho/domain/catalog/spot';
import type { Coordinates } from '@meguricho/domain/geography/coordinates';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SinglePinMap } from './SinglePinMap';

interface MiniMapProps {
  pin: Coordinates;
  name: string;
  category: SpotCategory;
}

/** A still map with square corners, for the top of a flush `Card`. */
export function MiniMap({ pin, name, category }: MiniMapProps) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('map.miniMap', { name })} style={styles.frame}>
      <SinglePinMap center={pin} pin={pin} pinLabel={name} category={category} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Touches pass through, so that the native map does not interrupt the screen's scrolling.
  frame: { height: 160, overflow: 'hidden', pointerEvents: 'none' },
});
