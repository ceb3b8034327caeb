import type { AlbumEntry } from '@meguricho/domain/goshuin/album';
import type { StampBook } from '@meguricho/domain/visits/ownedDocuments';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DetailLine } from '../../../components/DetailLine';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { FIXED_COLORS, SPACING } from '../../../constants/theme';
import { DARK_THEME, ThemeContext } from '../../../hooks/useTheme';
import { joinDetails } from '../../../i18n/createFormatter';
import { StampBookCover } from './StampBookCover';

export interface StampBookItem {
  /** Null for the goshuin that are in no book. */
  stampBook: StampBook | null;
  /** Oldest first. */
  pages: readonly AlbumEntry[];
}

/** Depends on the id alone, so that a book keeps its colour when others come and go. */
function getClothColor(stampBook: StampBook | null): string {
  if (!stampBook) return FIXED_COLORS.inkSecondary;
  const colorIndex = Number.parseInt(stampBook.id.slice(0, 8), 16) % FIXED_COLORS.avatars.length;
  return FIXED_COLORS.avatars[colorIndex] ?? FIXED_COLORS.navy;
}

/** 2025–2027, or one year. */
function formatYearRange(pages: readonly AlbumEntry[]): string {
  const years = [pages[0], pages.at(-1)].map((page) => page?.visit.visitDate.split('-')[0]);
  return [...new Set(years)].join('–');
}

export function StampBookTile({
  stampBook,
  pages,
  onEdit,
}: StampBookItem & { onEdit: (stampBook: StampBook) => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = stampBook?.name ?? t('goshuin.books.none');
  const details = [t('goshuin.books.pageCount', { count: pages.length }), formatYearRange(pages)];

  return (
    <View>
      <Touchable
        aria-label={joinDetails(name, ...details)}
        onPress={() => navigation.navigate('StampBookReader', { stampBookId: stampBook?.id ?? null })}
      >
        <StampBookCover clothColor={getClothColor(stampBook)} />
        <Text variant="name" maxFontSizeMultiplier={1.4} style={styles.name}>
          {name}
        </Text>
        <DetailLine details={details} maxFontSizeMultiplier={1.6} />
      </Touchable>
      {stampBook && (
        <View style={styles.editButton}>
          <ThemeContext value={DARK_THEME}>
            <IconButton
              isPlain
              icon="ellipsis-horizontal"
              label={t('goshuin.books.editNamed', { name })}
              onPress={() => onEdit(stampBook)}
            />
          </ThemeContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  name: { marginTop: SPACING.sm },
  editButton: { position: 'absolute', top: 0, right: SPACING.sm },
});
