import type { Visit } from '@meguricho/domain/visits/visit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { CategoryPicture } from '../../../components/art/CategoryPicture';
import { getPagerProps } from '../../../components/ui/getPagerProps';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { VisitImageView } from '../../../components/visits/VisitImageView';
import { FIXED_COLORS, RADIUS, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';

const PHOTO_ASPECT_RATIO = 4 / 3;

interface PhotoPagerProps {
  visit: Visit;
  onOpen: (photoIndex: number) => void;
}

/** The visit's photos, one at a time, or its category's picture when it has none. */
export function PhotoPager({ visit, onOpen }: PhotoPagerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const width = useWindowDimensions().width - 2 * SPACING.lg;
  const [pageIndex, setPageIndex] = useState(0);
  const total = visit.photos.length;

  if (total === 0)
    return <CategoryPicture category={visit.category} style={[styles.frame, styles.picture]} />;

  return (
    <View style={[styles.frame, { backgroundColor: colors.border }]}>
      <FlatList
        {...getPagerProps(width, setPageIndex)}
        data={visit.photos}
        initialNumToRender={1}
        windowSize={3}
        renderItem={({ item, index }) => (
          <Touchable
            aria-label={t('visits.detail.photo', { number: index + 1, total })}
            onPress={() => onOpen(index)}
          >
            <VisitImageView
              image={item}
              ownerId={visit.userId}
              size="full"
              style={{ width, height: width / PHOTO_ASPECT_RATIO }}
            />
          </Touchable>
        )}
      />
      {total > 1 && (
        <View aria-hidden style={styles.counter}>
          <Text variant="captionStrong" maxFontSizeMultiplier={1.3} style={styles.counterText}>
            {Math.min(pageIndex + 1, total)} / {total}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.card, overflow: 'hidden' },
  picture: { aspectRatio: 2 },
  counter: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: FIXED_COLORS.scrim,
    pointerEvents: 'none',
  },
  counterText: { color: FIXED_COLORS.onNavy },
});
