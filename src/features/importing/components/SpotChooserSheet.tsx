import type { Spot } from '@meguricho/domain/catalog/spot';
import type { ReviewItem } from '@meguricho/domain/importing/importReview';
import { listRowCandidates } from '@meguricho/domain/importing/matchRows';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SpotRow } from '../../../components/spots/SpotRow';
import { SpotSearchList } from '../../../components/spots/SpotSearchList';
import { Button } from '../../../components/ui/Button';
import { Chip, ChipGroup } from '../../../components/ui/Chip';
import { RowGroup } from '../../../components/ui/RowGroup';
import { SearchField } from '../../../components/ui/SearchField';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { SPACING } from '../../../constants/theme';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { useFormat } from '../../../hooks/useFormat';
import { useListContentStyle } from '../../../hooks/useListContentStyle';
import { joinDetails } from '../../../i18n/createFormatter';

interface SpotChooserSheetProps {
  item: ReviewItem;
  items: readonly ReviewItem[];
  /** A null `spot` leaves the rows out. */
  onChoose: (rowNumbers: number[], spot: Spot | null) => void;
  onClose: () => void;
}

export function SpotChooserSheet({ item, items, onChoose, onClose }: SpotChooserSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const catalog = useCatalog();
  const contentStyle = useListContentStyle();
  const [query, setQuery] = useState('');
  // Off by default: two rows with one name can mean two places.
  const [isForAllRows, setIsForAllRows] = useState(false);
  const { row, resolution, group } = item;

  const rowsWithName = items.filter(
    (other) =>
      other.group === group && other.row.place === row.place && other.row.prefecture === row.prefecture,
  );
  const rowCandidates = useMemo(() => listRowCandidates(catalog, row), [catalog, row]);
  const candidates = row.spot && rowCandidates.length === 0 ? [row.spot] : rowCandidates;

  function chooseSpot(spot: Spot | null) {
    onChoose(
      (isForAllRows ? rowsWithName : [item]).map((chosen) => chosen.row.rowNumber),
      spot,
    );
    onClose();
  }

  return (
    <Sheet isVisible hasOwnList title={row.place || t('importing.row.noPlace')} onClose={onClose}>
      <View style={styles.top}>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {joinDetails(
            resolution.visitDate ? format.formatDate(resolution.visitDate) : row.date,
            row.prefecture,
            row.note,
          )}
        </Text>
        <SearchField label={t('importing.chooser.search')} value={query} onChangeText={setQuery} />
        {rowsWithName.length > 1 && (
          <ChipGroup>
            <Chip
              icon={isForAllRows ? 'checkbox' : 'square-outline'}
              label={t('importing.chooser.applyToAll', { count: rowsWithName.length })}
              isSelected={isForAllRows}
              onPress={() => setIsForAllRows(!isForAllRows)}
            />
          </ChipGroup>
        )}
      </View>
      {query.trim() === '' ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[contentStyle, styles.content]}
        >
          {candidates.length > 0 ? (
            <>
              <SectionHeader
                title={t(
                  row.namesakes.length > 0 || row.spot
                    ? 'importing.chooser.namesakes'
                    : 'importing.chooser.suggestions',
                )}
              />
              <RowGroup>
                {candidates.map((spot) => (
                  <SpotRow key={spot.id} spot={spot} onPress={() => chooseSpot(spot)} />
                ))}
              </RowGroup>
            </>
          ) : (
            <Text color="textSecondary">{t('importing.chooser.none')}</Text>
          )}
          <Button
            variant="outline"
            icon="remove-circle-outline"
            label={t('importing.chooser.exclude')}
            onPress={() => chooseSpot(null)}
          />
        </ScrollView>
      ) : (
        <SpotSearchList query={query} origin={null} onSelect={chooseSpot} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  top: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  content: { gap: SPACING.md },
});
