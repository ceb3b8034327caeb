import type { VisitImage } from '@meguricho/domain/visits/visit';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getPagerProps } from '../../../components/ui/getPagerProps';
import { IconButton } from '../../../components/ui/IconButton';
import { Overlay } from '../../../components/ui/Overlay';
import { Text } from '../../../components/ui/Text';
import { ZoomableView } from '../../../components/ui/ZoomableView';
import { VisitImageView } from '../../../components/visits/VisitImageView';
import { FIXED_COLORS, SPACING } from '../../../constants/theme';
import { DARK_THEME, ThemeContext } from '../../../hooks/useTheme';

interface ImageViewerProps {
  images: readonly VisitImage[];
  ownerId: string;
  initialIndex: number;
  onClose: () => void;
}

/** Shows images full screen for as long as it is mounted: swipe between them, pinch to zoom. */
export function ImageViewer({ images, ownerId, initialIndex, onClose }: ImageViewerProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [pageHeight, setPageHeight] = useState(0);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const getPositionLabel = (index: number) =>
    t('visits.viewer.position', { number: index + 1, total: images.length });

  return (
    <Overlay onClose={onClose}>
      <ThemeContext value={DARK_THEME}>
        <StatusBar style="light" />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            {images.length > 1 && (
              <Text variant="captionStrong" aria-label={getPositionLabel(pageIndex)} style={styles.counter}>
                {pageIndex + 1} / {images.length}
              </Text>
            )}
          </View>
          <FlatList
            {...getPagerProps(width, setPageIndex)}
            data={images}
            scrollEnabled={!isZoomed}
            initialScrollIndex={initialIndex}
            initialNumToRender={1}
            windowSize={3}
            onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
            renderItem={({ item, index }) => (
              <View accessible role="img" aria-label={getPositionLabel(index)}>
                <ZoomableView
                  width={width}
                  height={pageHeight}
                  isZoomed={isZoomed}
                  onZoomChange={setIsZoomed}
                >
                  <VisitImageView
                    image={item}
                    ownerId={ownerId}
                    size="full"
                    contentFit="contain"
                    style={styles.image}
                  />
                </ZoomableView>
              </View>
            )}
          />
        </View>
      </ThemeContext>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: FIXED_COLORS.viewerBackground },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  counter: { paddingHorizontal: SPACING.sm },
  image: { flex: 1 },
});
