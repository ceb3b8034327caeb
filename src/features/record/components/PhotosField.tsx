import { getPhotoLimit, PREMIUM_PHOTO_LIMIT } from '@meguricho/domain/users/entitlement';
import type { VisitImage } from '@meguricho/domain/visits/visit';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Notice } from '../../../components/ui/Notice';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { SPACING } from '../../../constants/theme';
import { useSession } from '../../../contexts/SessionContext';
import { useConfirm } from '../../../hooks/useConfirm';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import type { VisitEditor } from '../hooks/useVisitEditor';
import { AddImageTiles } from './AddImageTiles';
import { PendingImageTiles } from './ImageTiles';
import { PhotoOrderSheet } from './PhotoOrderSheet';
import { PhotoTile } from './PhotoTile';

export function PhotosField({ editor }: { editor: VisitEditor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { hasPremium } = useSession();
  const { field, fieldState } = useController({ control: editor.form.control, name: 'photos' });
  const [openPhoto, setOpenPhoto] = useState<VisitImage | null>(null);

  const columnCount = useHasLargeText() ? 3 : 4;
  const gridWidth = useWindowDimensions().width - 2 * SPACING.lg;
  const tileSize = Math.floor((gridWidth - (columnCount - 1) * SPACING.sm) / columnCount);
  const tileStyle = { width: tileSize, height: tileSize };

  const photos = field.value;
  const limit = getPhotoLimit(hasPremium);
  const pendingCount = editor.images.pendingCounts.photos;
  const remainingCount = limit - photos.length - pendingCount;
  const openPremium = () => navigation.navigate('Premium');

  async function offerPremium() {
    const isConfirmed = await confirm({
      title: t('record.photos.freeLimitTitle'),
      message: t('record.photos.freeLimit', { limit, premiumLimit: PREMIUM_PHOTO_LIMIT }),
      confirmLabel: t('record.photos.seePremium'),
      cancelLabel: t('record.photos.notNow'),
    });
    if (isConfirmed) openPremium();
  }

  return (
    <View style={styles.field}>
      <SectionHeader title={t('record.photos.title')} detail={`${photos.length}/${limit}`} />
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            name={t('record.photos.item', { number: index + 1 })}
            isCover={index === 0 && photos.length > 1}
            onPress={() => setOpenPhoto(photo)}
            style={tileStyle}
          />
        ))}
        <PendingImageTiles count={pendingCount} style={tileStyle} />
        {(remainingCount > 0 || !hasPremium) && (
          <AddImageTiles
            editor={editor}
            field="photos"
            title={t('record.photos.title')}
            remainingCount={remainingCount}
            onLimitReached={offerPremium}
            tileStyle={photos.length + pendingCount > 0 ? tileStyle : undefined}
          />
        )}
      </View>
      {fieldState.invalid && !hasPremium && (
        <Notice
          tone="danger"
          message={t('record.errors.tooManyPhotos', { limit })}
          action={{ label: t('record.photos.seePremium'), onPress: openPremium }}
        />
      )}
      {openPhoto && (
        <PhotoOrderSheet
          photo={openPhoto}
          photos={photos}
          onReorder={field.onChange}
          onRemove={() => editor.images.removeImage('photos', openPhoto)}
          onClose={() => setOpenPhoto(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
