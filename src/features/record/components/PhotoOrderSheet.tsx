import type { VisitImage } from '@meguricho/domain/visits/visit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Sheet } from '../../../components/ui/Sheet';
import { VisitImageView } from '../../../components/visits/VisitImageView';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useSession } from '../../../contexts/SessionContext';

/** Leaves room for all four actions on a short phone. */
const PREVIEW_HEIGHT_RATIO = 0.28;

interface PhotoOrderSheetProps {
  photo: VisitImage;
  photos: readonly VisitImage[];
  onReorder: (photos: VisitImage[]) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** Shows one photo, with the actions that move or remove it. */
export function PhotoOrderSheet({ photo, photos, onReorder, onRemove, onClose }: PhotoOrderSheetProps) {
  const { t } = useTranslation();
  const { uid } = useSession();
  const { width, height } = useWindowDimensions();
  const scale = Math.min(
    (width - 2 * SPACING.lg) / photo.width,
    (height * PREVIEW_HEIGHT_RATIO) / photo.height,
  );
  const index = photos.findIndex(({ id }) => id === photo.id);

  function moveTo(targetIndex: number) {
    const reorderedPhotos = photos.filter(({ id }) => id !== photo.id);
    reorderedPhotos.splice(targetIndex, 0, photo);
    onReorder(reorderedPhotos);
    onClose();
  }

  return (
    <Sheet isVisible title={t('record.photos.item', { number: index + 1 })} onClose={onClose}>
      <VisitImageView
        image={photo}
        ownerId={uid}
        size="thumbnail"
        style={[styles.preview, { width: photo.width * scale, height: photo.height * scale }]}
      />
      <RowGroup>
        {index > 0 && (
          <ListRow
            icon="star-outline"
            title={t('record.photos.makeCover')}
            trailing={null}
            onPress={() => moveTo(0)}
          />
        )}
        {index > 0 && (
          <ListRow
            icon="arrow-back"
            title={t('record.photos.moveEarlier')}
            trailing={null}
            onPress={() => moveTo(index - 1)}
          />
        )}
        {index < photos.length - 1 && (
          <ListRow
            icon="arrow-forward"
            title={t('record.photos.moveLater')}
            trailing={null}
            onPress={() => moveTo(index + 1)}
          />
        )}
        <ListRow
          icon="trash-outline"
          title={t('common.remove')}
          isDestructive
          trailing={null}
          onPress={() => {
            onRemove();
            onClose();
          }}
        />
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({ preview: { alignSelf: 'center', borderRadius: RADIUS.tile } });
