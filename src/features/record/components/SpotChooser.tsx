import type { Spot } from '@meguricho/domain/catalog/spot';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SpotSearchList } from '../../../components/spots/SpotSearchList';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { SearchField } from '../../../components/ui/SearchField';
import { SPACING } from '../../../constants/theme';
import { useAndroidBack } from '../../../hooks/device/useAndroidBack';
import { useListContentStyle } from '../../../hooks/useListContentStyle';
import type { VisitEditor } from '../hooks/useVisitEditor';
import { LocationStatus } from './LocationStatus';
import { NearbySuggestions } from './NearbySuggestions';

interface SpotChooserProps {
  editor: VisitEditor;
  onRequestSpot?: (name: string) => void;
  onOpenNearby?: () => void;
  /** Shown above the suggestions while nothing is typed. */
  header?: ReactNode;
  /** Shown below the suggestions while nothing is typed. */
  footer?: ReactNode;
}

/** The first step of recording, and the view behind "Change". */
export function SpotChooser({ editor, onRequestSpot, onOpenNearby, header, footer }: SpotChooserProps) {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const [query, setQuery] = useState('');
  const { location, capture, isChangingSpot, setIsChangingSpot } = editor;
  const selectSpot = (spot: Spot) => editor.setSpotId(spot.id);
  const cancelChange = () => setIsChangingSpot(false);

  useAndroidBack(isChangingSpot ? cancelChange : undefined);

  return (
    <Screen
      header={
        isChangingSpot ? (
          <Header title={t('record.spot.changeTitle')} onBack={cancelChange} />
        ) : (
          <Header kind="modal" title={t('record.title')} />
        )
      }
    >
      <View style={styles.search}>
        <SearchField label={t('record.chooser.search')} value={query} onChangeText={setQuery} />
      </View>
      {query.trim() === '' ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={[contentStyle, styles.content]}
        >
          {header}
          {capture.position && (
            <NearbySuggestions
              origin={capture.position}
              title={t('record.chooser.nearPhoto')}
              onSelect={selectSpot}
            />
          )}
          <LocationStatus location={location} />
          {location.coordinates && (
            <NearbySuggestions
              origin={location.coordinates}
              action={onOpenNearby && { label: t('common.seeAll'), onPress: onOpenNearby }}
              onSelect={selectSpot}
            />
          )}
          {footer}
        </ScrollView>
      ) : (
        <SpotSearchList
          query={query}
          origin={capture.position ?? location.coordinates}
          onSelect={selectSpot}
          onRequestSpot={onRequestSpot && (() => onRequestSpot(query.trim()))}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  content: { gap: SPACING.md },
});
