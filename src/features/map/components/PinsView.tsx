import { createJournalPins } from '@meguricho/domain/map/journalPins';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClusteredSpotMap } from '../../../components/map/ClusteredSpotMap';
import { Chip, ChipScroller } from '../../../components/ui/Chip';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ScrollableBody } from '../../../components/ui/ScrollableBody';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { useOwnedDocuments } from '../../../hooks/journal/useJournal';
import { useProgress } from '../../../hooks/progress/useProgress';
import { SelectedSpotCard } from './SelectedSpotCard';

type PinFilter = 'all' | 'visited' | 'bookmarked';

export function PinsView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalog = useCatalog();
  const { visitedSpots } = useProgress();
  const bookmarks = useOwnedDocuments('bookmarks');
  const [chosenFilter, setChosenFilter] = useState<PinFilter>('all');
  const [selectedSpotId, setSelectedSpotId] = useState<string>();

  const hasBothKinds = visitedSpots.size > 0 && bookmarks.length > 0;
  const filter = hasBothKinds ? chosenFilter : 'all';
  const pins = useMemo(
    () =>
      createJournalPins(
        catalog,
        filter === 'bookmarked' ? [] : visitedSpots.keys(),
        filter === 'visited' ? [] : bookmarks.map(({ spotId }) => spotId),
      ),
    [catalog, filter, visitedSpots, bookmarks],
  );

  if (visitedSpots.size === 0 && bookmarks.length === 0) {
    return (
      <ScrollableBody>
        <EmptyState
          picture="pin"
          title={t('map.noPins.title')}
          message={t('map.noPins.message')}
          action={{ label: t('map.recordVisit'), onPress: () => navigation.navigate('Record') }}
        />
      </ScrollableBody>
    );
  }

  const selectedSpot = pins.find(({ spot }) => spot.id === selectedSpotId)?.spot;
  const clearSelection = () => setSelectedSpotId(undefined);
  const filterOptions: { value: PinFilter; label: string }[] = [
    { value: 'all', label: t('common.all') },
    { value: 'visited', label: t('map.pinFilter.visited', { count: visitedSpots.size }) },
    { value: 'bookmarked', label: t('map.pinFilter.bookmarked', { count: bookmarks.length }) },
  ];

  return (
    <>
      {hasBothKinds && (
        <ChipScroller>
          {filterOptions.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              isSelected={value === filter}
              onPress={() => setChosenFilter(value)}
            />
          ))}
        </ChipScroller>
      )}
      <ClusteredSpotMap
        pins={pins}
        selectedSpotId={selectedSpotId}
        onSelectSpot={({ id }) => setSelectedSpotId(id)}
        onPressMap={clearSelection}
      >
        {selectedSpot && <SelectedSpotCard spot={selectedSpot} onClose={clearSelection} />}
      </ClusteredSpotMap>
    </>
  );
}
