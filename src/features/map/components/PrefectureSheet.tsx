import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BadgeSeal } from '../../../components/art/BadgeSeal';
import { SpotRow } from '../../../components/spots/SpotRow';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { RowGroup } from '../../../components/ui/RowGroup';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { VisitRow } from '../../../components/visits/VisitRow';
import { SPACING } from '../../../constants/theme';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { useVisits } from '../../../hooks/journal/useJournal';
import { useProgress } from '../../../hooks/progress/useProgress';
import { useFormat } from '../../../hooks/useFormat';

const MAX_VISIT_ROWS = 20;
const SUGGESTION_COUNT = 4;

/** The user's visits in a prefecture, or places to start with when there are none. */
export function PrefectureSheet({
  prefectureCode,
  onClose,
}: {
  prefectureCode: number;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  // A modal would cover the screen that a row opens, so the sheet hides until the user comes back.
  const isFocused = useIsFocused();
  const spotCount = useProgress().spotCountByPrefecture.get(prefectureCode) ?? 0;
  const visits = useVisits().filter((visit) => visit.prefectureCode === prefectureCode);

  return (
    <Sheet isVisible={isFocused} title={format.getPrefectureName(prefectureCode)} onClose={onClose}>
      <Card style={styles.summary}>
        <BadgeSeal badge={{ kind: 'prefecture', prefectureCode }} isLocked={spotCount === 0} size={56} />
        <View style={styles.summaryText}>
          <Text variant="subheading">
            {spotCount === 0 ? t('map.notVisited') : t('common.placeCount', { count: spotCount })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {spotCount === 0 ? t('map.notVisitedHint') : t('common.visitCount', { count: visits.length })}
          </Text>
        </View>
      </Card>
      {visits.length === 0 ? (
        <SuggestedSpots prefectureCode={prefectureCode} />
      ) : (
        <RowGroup>
          {visits.slice(0, MAX_VISIT_ROWS).map((visit) => (
            <VisitRow key={visit.id} visit={visit} />
          ))}
        </RowGroup>
      )}
      {visits.length > MAX_VISIT_ROWS && (
        <Button
          variant="outline"
          label={t('map.allVisits', { count: visits.length })}
          onPress={() => navigation.navigate('JournalSearch', { prefectureCode })}
        />
      )}
    </Sheet>
  );
}

function SuggestedSpots({ prefectureCode }: { prefectureCode: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalog = useCatalog();
  const spots = useMemo(
    () =>
      catalog.spots
        .filter((spot) => spot.prefectureCode === prefectureCode)
        .sort((a, b) => b.popularity - a.popularity)
        .slice(0, SUGGESTION_COUNT),
    [catalog, prefectureCode],
  );

  return (
    <>
      <SectionHeader title={t('map.suggestions')} />
      <RowGroup>
        {spots.map((spot) => (
          <SpotRow
            key={spot.id}
            spot={spot}
            onPress={() => navigation.navigate('SpotDetail', { spotId: spot.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.md },
  summaryText: { flex: 1 },
});
