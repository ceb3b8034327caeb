import type { Spot } from '@meguricho/domain/catalog/spot';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SpotSearchList } from '../../../components/spots/SpotSearchList';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { ScrollableBody } from '../../../components/ui/ScrollableBody';
import { SearchField } from '../../../components/ui/SearchField';
import { SPACING } from '../../../constants/theme';
import { useAndroidBack } from '../../../hooks/device/useAndroidBack';
import { useCurrentLocation } from '../../../hooks/device/useCurrentLocation';
import { SpotVisitList } from '../components/SpotVisitList';

export function TimelineSearchScreen() {
  const { t } = useTranslation();
  const { coordinates } = useCurrentLocation({ shouldRequest: false });
  const [query, setQuery] = useState('');
  const [selectedSpot, setSelectedSpot] = useState<Spot | null>(null);

  function changeQuery(text: string) {
    setQuery(text);
    setSelectedSpot(null);
  }

  function selectSpot(spot: Spot) {
    Keyboard.dismiss();
    setSelectedSpot(spot);
  }

  function renderResults() {
    if (selectedSpot) return <SpotVisitList spot={selectedSpot} />;
    if (query.trim() !== '')
      return <SpotSearchList query={query} origin={coordinates} onSelect={selectSpot} />;
    return (
      <ScrollableBody>
        <EmptyState
          picture="search"
          title={t('timeline.search.promptTitle')}
          message={t('timeline.search.prompt')}
        />
      </ScrollableBody>
    );
  }

  // Back leaves a spot's visits for the search results before it leaves the screen.
  const onBack = selectedSpot ? () => setSelectedSpot(null) : undefined;
  useAndroidBack(onBack);

  return (
    <Screen header={<Header title={t('timeline.search.title')} onBack={onBack} />}>
      <View style={styles.field}>
        <SearchField autoFocus label={t('timeline.search.field')} value={query} onChangeText={changeQuery} />
      </View>
      {renderResults()}
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md } });
