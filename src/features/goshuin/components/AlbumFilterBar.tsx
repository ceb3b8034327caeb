import {
  filterAlbumEntries,
  getStampKind,
  NO_STAMP_BOOK,
  STAMP_KINDS,
  type AlbumEntry,
  type AlbumFilter,
} from '@meguricho/domain/goshuin/album';
import type { StampBook } from '@meguricho/domain/visits/ownedDocuments';
import { GOSHUIN_TYPES } from '@meguricho/domain/visits/visit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipScroller } from '../../../components/ui/Chip';
import { OptionChip } from '../../../components/ui/OptionChip';

interface AlbumFilterBarProps {
  entries: readonly AlbumEntry[];
  stampBooks: readonly StampBook[];
  filter: AlbumFilter;
  onChange: (filter: AlbumFilter) => void;
}

export function AlbumFilterBar({ entries, stampBooks, filter, onChange }: AlbumFilterBarProps) {
  const { t } = useTranslation();
  const typeCounts = useMemo(
    () =>
      [null, ...GOSHUIN_TYPES].map((type) => ({
        type,
        count: filterAlbumEntries(entries, { ...filter, type }).length,
      })),
    [entries, filter],
  );
  const hasBookFilter = stampBooks.length > 0;
  const hasKindFilter =
    filter.kind !== null || entries.some(({ visit }) => getStampKind(visit) === 'castleStamp');

  return (
    <View>
      <ChipScroller>
        {typeCounts.map(({ type, count }) => (
          <Chip
            key={String(type)}
            label={t('goshuin.album.filterWithCount', {
              label: type ? t(`common.goshuinType.${type}`) : t('common.all'),
              count,
            })}
            isSelected={filter.type === type}
            onPress={() => onChange({ ...filter, type })}
          />
        ))}
      </ChipScroller>
      {(hasBookFilter || hasKindFilter) && (
        <ChipScroller>
          {hasBookFilter && (
            <OptionChip
              icon="book-outline"
              title={t('goshuin.books.pickerTitle')}
              options={[
                { value: null, label: t('goshuin.album.allBooks') },
                ...stampBooks.map(({ id, name }) => ({ value: id, label: name })),
                { value: NO_STAMP_BOOK, label: t('goshuin.books.none') },
              ]}
              value={filter.stampBookId}
              onChange={(stampBookId) => onChange({ ...filter, stampBookId })}
            />
          )}
          {hasKindFilter && (
            <OptionChip
              title={t('goshuin.album.kindTitle')}
              options={[
                { value: null, label: t('goshuin.album.allKinds') },
                ...STAMP_KINDS.map((kind) => ({ value: kind, label: t(`goshuin.album.kind.${kind}`) })),
              ]}
              value={filter.kind}
              onChange={(kind) => onChange({ ...filter, kind })}
            />
          )}
        </ChipScroller>
      )}
    </View>
  );
}
