import type { Spot } from '@meguricho/domain/catalog/spot';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DetailLine } from '../../../components/DetailLine';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { VisitRow } from '../../../components/visits/VisitRow';
import { SPACING } from '../../../constants/theme';
import { useAndroidBack } from '../../../hooks/device/useAndroidBack';
import { useVisits } from '../../../hooks/journal/useJournal';
import { useFormat } from '../../../hooks/useFormat';
import { useHasLargeText } from '../../../hooks/useHasLargeText';

/** The spot's own screen lists all of them. */
const MAX_VISIT_ROWS = 2;

/** Lies over the bottom of the map, which stays usable, and shows a pin's spot with the latest visits to it. */
export function SelectedSpotCard({ spot, onClose }: { spot: Spot; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const visits = useVisits().filter(({ spotId }) => spotId === spot.id);
  const status = visits.length > 0 ? t('common.visitCount', { count: visits.length }) : t('map.notVisited');
  // With large text, a row would make the card cover the map.
  const visitRowCount = useHasLargeText() ? 0 : MAX_VISIT_ROWS;
  useAndroidBack(onClose);

  return (
    <Card isFlush style={styles.card}>
      <ScrollView>
        <View style={styles.heading}>
          <View style={styles.fill}>
            <Text role="heading" variant="subheading" maxFontSizeMultiplier={1.3}>
              {format.getName(spot)}
            </Text>
            <DetailLine
              maxFontSizeMultiplier={1.4}
              details={[format.getSecondaryName(spot), format.getPrefectureName(spot.prefectureCode), status]}
            />
          </View>
          <IconButton isPlain icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {visits.slice(0, visitRowCount).map((visit) => (
          <View key={visit.id}>
            <Divider />
            <VisitRow visit={visit} isTitledByDate />
          </View>
        ))}
      </ScrollView>
      <Button
        isCompact
        variant="primary"
        label={t('map.placeDetails')}
        onPress={() => navigation.navigate('SpotDetail', { spotId: spot.id })}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The gap below the card keeps Google's logo visible, as its terms require.
  card: { position: 'absolute', left: SPACING.sm, right: SPACING.sm, bottom: SPACING.xxl, maxHeight: '80%' },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  fill: { flex: 1 },
  button: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
