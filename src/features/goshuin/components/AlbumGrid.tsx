import { layOutAlbum, type AlbumEntry, type AlbumRow } from '@meguricho/domain/goshuin/album';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../../components/ui/SectionHeader';
import { SPACING } from '../../../constants/theme';
import { useColumnCount } from '../../../hooks/useColumnCount';
import { useFormat } from '../../../hooks/useFormat';
import { useListContentStyle } from '../../../hooks/useListContentStyle';
import { GoshuinTile } from './GoshuinTile';
import { MIN_PAGE_WIDTH } from './pageDimensions';
import { TileRow } from './TileRow';

interface AlbumGridProps {
  entries: readonly AlbumEntry[];
  /** Null unless the user is selecting. */
  selectedIds: ReadonlySet<string> | null;
  onToggle: (entries: readonly AlbumEntry[]) => void;
}

export function AlbumGrid({ entries, selectedIds, onToggle }: AlbumGridProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const contentStyle = useListContentStyle();
  const columnCount = useColumnCount(MIN_PAGE_WIDTH);
  const rows = useMemo(() => layOutAlbum(entries, columnCount), [entries, columnCount]);

  const toggleEntry = useCallback((entry: AlbumEntry) => onToggle([entry]), [onToggle]);
  const openVisit = useCallback(
    ({ visit }: AlbumEntry) => navigation.navigate('VisitDetail', { visitId: visit.id }),
    [navigation],
  );

  function renderMonth(month: string, monthEntries: readonly AlbumEntry[]) {
    const isMonthSelected = monthEntries.every(({ goshuin }) => selectedIds?.has(goshuin.id));
    const toggleAction = {
      label: t(isMonthSelected ? 'goshuin.selection.deselectMonth' : 'goshuin.selection.selectMonth'),
      onPress: () => onToggle(monthEntries),
    };
    return (
      <View style={styles.month}>
        <SectionHeader
          title={format.formatMonth(month)}
          {...(selectedIds ? { action: toggleAction } : { detail: format.formatNumber(monthEntries.length) })}
        />
      </View>
    );
  }

  function renderTile(entry: AlbumEntry | undefined) {
    if (!entry) return null;
    return (
      <GoshuinTile
        entry={entry}
        isSelected={selectedIds?.has(entry.goshuin.id)}
        onPress={selectedIds ? toggleEntry : openVisit}
        onLongPress={toggleEntry}
      />
    );
  }

  function renderRow({ item: row }: { item: AlbumRow }) {
    if (row.kind === 'month') return renderMonth(row.month, row.entries);
    return <TileRow columnCount={columnCount} renderTile={(index) => renderTile(row.entries[index])} />;
  }

  return (
    <FlashList
      data={rows}
      extraData={selectedIds}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({ month: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm } });
