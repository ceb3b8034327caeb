import type { Spot } from '@meguricho/domain/catalog/spot';
import type { VisitImage } from '@meguricho/domain/visits/visit';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryIcon } from '../../../components/art/CategoryIcon';
import { CategoryPicture } from '../../../components/art/CategoryPicture';
import { Seal } from '../../../components/art/Seal';
import { VISIT_INSCRIPTIONS } from '../../../components/art/sealInscriptions';
import { DetailLine } from '../../../components/DetailLine';
import { NavigateSheet } from '../../../components/spots/NavigateSheet';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { VisitImageView } from '../../../components/visits/VisitImageView';
import { SPACING } from '../../../constants/theme';
import { useSession } from '../../../contexts/SessionContext';
import { useFormat } from '../../../hooks/useFormat';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { joinDetails } from '../../../i18n/createFormatter';

interface SpotSummaryCardProps {
  spot: Spot;
  isVisited: boolean;
  ownPhoto: VisitImage | undefined;
}

export function SpotSummaryCard({ spot, isVisited, ownPhoto }: SpotSummaryCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { uid } = useSession();
  const [isNavigating, setIsNavigating] = useState(false);

  return (
    <Card isFlush>
      {ownPhoto ? (
        <VisitImageView image={ownPhoto} ownerId={uid} size="thumbnail" style={styles.picture} />
      ) : (
        <CategoryPicture category={spot.category} style={styles.picture} />
      )}
      <View style={styles.body}>
        <View style={hasLargeText ? styles.stack : styles.row}>
          <View style={!hasLargeText && styles.names}>
            <Text role="heading" variant="title">
              {format.getName(spot)}
            </Text>
            <DetailLine selectable variant="body" details={[format.getSecondaryName(spot), spot.nameKana]} />
          </View>
          {isVisited && (
            <View accessible role="img" aria-label={t('spots.visited')} style={styles.seal}>
              <Seal inscription={VISIT_INSCRIPTIONS[spot.category]} size={56} />
            </View>
          )}
        </View>
        <View style={styles.row}>
          <CategoryIcon category={spot.category} size={20} />
          <Text variant="captionStrong" style={styles.names}>
            {joinDetails(
              t(`common.category.${spot.category}`),
              format.getPrefectureName(spot.prefectureCode),
            )}
          </Text>
        </View>
        <View style={styles.actions}>
          <Button
            variant="primary"
            isCompact
            icon="navigate"
            label={t('spots.navigate')}
            onPress={() => setIsNavigating(true)}
            style={styles.action}
          />
          <Button
            variant="outline"
            isCompact
            icon="book-outline"
            label={t('spots.history.title')}
            onPress={() => navigation.navigate('SpotHistory', { spotId: spot.id })}
            style={styles.action}
          />
        </View>
      </View>
      <NavigateSheet spot={spot} isVisible={isNavigating} onClose={() => setIsNavigating(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', height: 170 },
  body: { gap: SPACING.sm, padding: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stack: { gap: SPACING.sm },
  names: { flex: 1 },
  seal: { alignSelf: 'flex-start', transform: [{ rotate: '8deg' }] },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingTop: SPACING.xs },
  action: { flexGrow: 1, minWidth: '45%' },
});
