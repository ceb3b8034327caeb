import type { AlbumEntry } from '@meguricho/domain/goshuin/album';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getPagerProps } from '../../../components/ui/getPagerProps';
import { IconButton } from '../../../components/ui/IconButton';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { ZoomableView } from '../../../components/ui/ZoomableView';
import { VisitImageView } from '../../../components/visits/VisitImageView';
import { SPACING } from '../../../constants/theme';
import { PageCaption } from './PageCaption';

/** Turns `pages` as a Japanese book does: the next page lies to the left. */
export function StampBookPager({ pages }: { pages: readonly AlbumEntry[] }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<AlbumEntry>>(null);
  const [pageHeight, setPageHeight] = useState(0);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);

  // The list can bounce past either end, and a page can be deleted while its visit is open.
  const pageIndex = Math.max(0, Math.min(scrolledIndex, pages.length - 1));
  const currentPage = pages[pageIndex];
  const scrollToPage = (index: number) =>
    listRef.current?.scrollToIndex({ index, animated: !isMotionReduced });

  function renderPage({ item: { goshuin, visit } }: { item: AlbumEntry }) {
    return (
      <ZoomableView width={width} height={pageHeight} isZoomed={isZoomed} onZoomChange={setIsZoomed}>
        <VisitImageView
          image={goshuin}
          ownerId={visit.userId}
          size="full"
          contentFit="contain"
          style={styles.image}
        />
      </ZoomableView>
    );
  }

  return (
    <View style={[styles.reader, { paddingBottom: insets.bottom + SPACING.lg }]}>
      {/* FlashList cannot be inverted. */}
      <FlatList
        ref={listRef}
        testID="stamp-book-pages"
        {...getPagerProps(width, setScrolledIndex)}
        inverted
        data={pages}
        keyExtractor={({ goshuin }) => goshuin.id}
        renderItem={renderPage}
        initialNumToRender={2}
        windowSize={5}
        scrollEnabled={!isZoomed}
        onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
        style={styles.pages}
      />
      {currentPage && <PageCaption entry={currentPage} />}
      <View style={styles.controls}>
        <IconButton
          icon="arrow-back"
          label={t('goshuin.reader.next')}
          isDisabled={isZoomed || pageIndex === pages.length - 1}
          onPress={() => scrollToPage(pageIndex + 1)}
        />
        <View style={styles.position}>
          <Text
            accessibilityLiveRegion="polite"
            variant="captionStrong"
            isCentered
            maxFontSizeMultiplier={1.4}
          >
            {t('goshuin.reader.page', { pageNumber: pageIndex + 1, pageCount: pages.length })}
          </Text>
          <ProgressBar value={pageIndex + 1} max={pages.length} style={styles.mirrored} />
        </View>
        <IconButton
          icon="arrow-forward"
          label={t('goshuin.reader.previous')}
          isDisabled={isZoomed || pageIndex === 0}
          onPress={() => scrollToPage(pageIndex - 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  reader: { flex: 1, gap: SPACING.lg },
  pages: { flex: 1 },
  image: { flex: 1, marginHorizontal: SPACING.lg },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  position: { flex: 1, gap: 6 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
