import type { Visit } from '@meguricho/domain/visits/visit';
import { StyleSheet } from 'react-native';

import { FIXED_COLORS, RADIUS } from '../../constants/theme';
import { CategoryIcon } from '../art/CategoryIcon';
import { IconTile } from '../ui/IconTile';
import { VisitImageView } from './VisitImageView';

/** The visit's first photo, else its first goshuin, else its category. */
export function VisitThumbnail({ visit, size }: { visit: Visit; size: number }) {
  const [photo] = visit.photos;
  const image = photo ?? visit.goshuin[0];
  if (!image) {
    return (
      <IconTile size={size}>
        <CategoryIcon category={visit.category} size={size * 0.56} />
      </IconTile>
    );
  }

  return (
    <VisitImageView
      image={image}
      ownerId={visit.userId}
      size="thumbnail"
      contentFit={photo ? 'cover' : 'contain'}
      style={[{ width: size, height: size }, photo ? styles.photo : styles.goshuin]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: RADIUS.tile },
  goshuin: {
    borderRadius: 4,
    backgroundColor: FIXED_COLORS.paper,
  },
});
