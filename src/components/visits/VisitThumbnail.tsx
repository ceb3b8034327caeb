import type { Visit } from '@meguricho/domain/visits/visit';
import { StyleSheet } from 'react-native';

import { FIXED_COLORS, RADIUS } from '../../constants/theme';
import { CategoryIcon } from '../art/CategoryIcon';
import { IconTile } from '../ui/IconTile';
import { VisitImageView } from './VisitImageView';

const THUMBNAIL_SIZE = 56;

/** The visit's first photo, else its first goshuin, else its category. */
export function VisitThumbnail({ visit }: { visit: Visit }) {
  const [photo] = visit.photos;
  const image = photo ?? visit.goshuin[0];
  if (!image) {
    return (
      <IconTile size={THUMBNAIL_SIZE}>
        <CategoryIcon category={visit.category} size={30} />
      </IconTile>
    );
  }

  return (
    <VisitImageView
      image={image}
      ownerId={visit.userId}
      size="thumbnail"
      contentFit={photo ? 'cover' : 'contain'}
      style={photo ? styles.photo : styles.goshuin}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.tile },
  goshuin: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: 4,
    backgroundColor: FIXED_COLORS.paper,
  },
});
