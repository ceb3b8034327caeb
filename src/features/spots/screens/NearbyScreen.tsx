import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpotSearchList } from '../../../components/spots/SpotSearchList';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { ScrollableBody } from '../../../components/ui/ScrollableBody';
import { SearchField } from '../../../components/ui/SearchField';
import { SPACING } from '../../../constants/theme';
import { useCurrentLocation } from '../../../hooks/device/useCurrentLocation';
import type { RootScreenProps } from '../../../navigation/routeParams';
import { LocationFallback } from '../components/LocationFallback';
import { NearbyResults } from '../components/NearbyResults';
import { ViewToggle, type CollectionView } from '../components/ViewToggle';

export function NearbyScreen({ navigation }: RootScreenProps<'Nearby'>) {
  const { t } = useTranslation();
  const location = useCurrentLocation({ shouldRequest: true });
  const [query, setQuery] = useState('');
  const [view, setView] = useState<CollectionView>('list');
  const origin = location.coordinates;
  const isSearching = query.trim() !== '';

  return (
    <Screen
      header={
        <Header title={t('spots.nearby.title')}>
          {origin && !isSearching && <ViewToggle view={view} onChange={setView} />}
        </Header>
      }
    >
      <View style={styles.search}>
        <SearchField label={t('spots.nearby.search')} value={query} onChangeText={setQuery} />
      </View>
      {isSearching && (
        <SpotSearchList
          query={query}
          origin={origin}
          onSelect={(spot) => navigation.navigate('SpotDetail', { spotId: spot.id })}
          onRequestSpot={() =>
            navigation.navigate('RequestSpot', { name: query.trim(), spotRequestId: randomUUID() })
          }
        />
      )}
      {!isSearching && origin && <NearbyResults origin={origin} view={view} />}
      {!isSearching && !origin && (
        <ScrollableBody>
          <LocationFallback location={location} />
        </ScrollableBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm } });
