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
import { RADIUS, SPACING } from '../../../constants/theme';
import { useSession } from '../../../contexts/SessionContext';
import { useFormat } from '../../../hooks/useFormat';
import { useTheme } from '../../../hooks/useTheme';
import { joinDetails } from '../../../i18n/createFormatter';

const PICTURE_HEIGHT = 170;
const SEAL_SIZE = 60;

interface SpotSummaryCardProps {
  spot: Spot;
  isVisited: boolean;
  ownPhoto: VisitImage | undefined;
}

export function SpotSummaryCard({ spot, isVisited, ownPhoto }: SpotSummaryCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { uid } = useSession();
  const [isNavigating, setIsNavigating] = useState(false);

  return (
    <Card isFlush>
      {ownPhoto ? (
        <VisitImageView image={ownPhoto} ownerId={uid} size="thumbnail" style={styles.picture} />
      ) : (
        <CategoryPicture category={spot.category} style={styles.picture} />
      )}
      {isVisited && (
        <View
          accessible
          role="img"
          aria-label={t('spots.visited')}
          style={[styles.seal, { backgroundColor: colors.surface }]}
        >
          <Seal inscription={VISIT_INSCRIPTIONS[spot.category]} size={SEAL_SIZE} />
        </View>
      )}
      <View style={styles.body}>
        <View>
          <Text role="heading" variant="title">
            {format.getName(spot)}
          </Text>
          <DetailLine selectable variant="body" details={[format.getSecondaryName(spot), spot.nameKana]} />
        </View>
        <View style={styles.row}>
          <CategoryIcon category={spot.category} size={20} />
          <Text variant="captionStrong" style={styles.category}>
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
  picture: { width: '100%', height: PICTURE_HEIGHT },
  body: { gap: SPACING.sm, padding: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  category: { flex: 1 },
  seal: {
    position: 'absolute',
    top: PICTURE_HEIGHT - SEAL_SIZE + SPACING.sm,
    right: SPACING.lg,
    padding: SPACING.xs,
    borderRadius: RADIUS.full,
    transform: [{ rotate: '8deg' }],
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingTop: SPACING.xs },
  action: { flexGrow: 1, minWidth: '45%' },
});
