import type { VisitImage } from '@meguricho/domain/visits/visit';
import { Image, type ImageContentFit, type ImageStyle } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import { useTheme } from '../../hooks/useTheme';
import { getImagePath, type ImageSize } from '../../services/files/filePaths';
import { Icon } from '../ui/Icon';

const FADE_DURATION_MS = 120;

interface VisitImageViewProps {
  image: VisitImage;
  ownerId: string;
  size: ImageSize;
  contentFit?: ImageContentFit;
  style: StyleProp<ImageStyle>;
}

/** Returns the image's possible sources for each size, best first. */
function useImageUris(image: VisitImage, ownerId: string): Record<ImageSize, string[]> {
  const { fileStore, mediaStore } = useServices();
  const { uid } = useSession();
  const getFileUris = (size: ImageSize) =>
    ownerId === uid ? [fileStore.getUri(getImagePath(uid, image.id, size))] : [];
  const getTrustedUrls = (url: string | undefined) => (url && mediaStore.isTrustedUrl(url) ? [url] : []);

  const thumbnail = [...getFileUris('thumbnail'), ...getTrustedUrls(image.thumbnailUrl)];
  // The device keeps the full-size file only until it has synced.
  const full = image.url ? getTrustedUrls(image.url) : getFileUris('full');
  return { thumbnail, full: [...full, ...thumbnail] };
}

/** Decorative: the control around it carries the accessibility label. */
export function VisitImageView({ image, ownerId, size, contentFit = 'cover', style }: VisitImageViewProps) {
  const { colors } = useTheme();
  const uris = useImageUris(image, ownerId);
  const [failedUris, setFailedUris] = useState<readonly string[]>([]);
  const uri = uris[size].find((candidate) => !failedUris.includes(candidate));

  if (!uri) {
    return (
      <View aria-hidden style={[styles.unavailable, { backgroundColor: colors.border }, style]}>
        <Icon name="image-outline" color="textSecondary" />
      </View>
    );
  }

  return (
    <Image
      aria-hidden
      source={uri}
      placeholder={size === 'full' ? uris.thumbnail[0] : undefined}
      placeholderContentFit={contentFit}
      contentFit={contentFit}
      recyclingKey={image.id}
      transition={FADE_DURATION_MS}
      onError={() => setFailedUris((previousUris) => [...previousUris, uri])}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  unavailable: { alignItems: 'center', justifyContent: 'center' },
});
