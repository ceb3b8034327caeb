import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../../components/ui/Skeleton';
import { SPACING } from '../../../constants/theme';
import { PAGE_ASPECT_RATIO, PAGE_RADIUS } from './pageDimensions';
import { TileRow } from './TileRow';

function renderTile() {
  return (
    <View style={styles.tile}>
      <SkeletonBlock radius={PAGE_RADIUS} style={styles.page} />
      <SkeletonBlock width="60%" />
      <SkeletonBlock width="80%" height={10} />
    </View>
  );
}

export function TileSkeleton() {
  return (
    <Skeleton>
      <TileRow columnCount={2} renderTile={renderTile} />
      <TileRow columnCount={2} renderTile={renderTile} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  tile: { gap: SPACING.sm },
  page: { height: 'auto', aspectRatio: PAGE_ASPECT_RATIO },
});
