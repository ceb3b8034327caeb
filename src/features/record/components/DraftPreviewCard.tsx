import type { VisitFormValues } from '@meguricho/domain/visits/visitForm';
import { listImages } from '@meguricho/domain/visits/visitImages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { VisitImageView } from '../../../components/visits/VisitImageView';
import { SPACING } from '../../../constants/theme';
import { useSession } from '../../../contexts/SessionContext';
import { useFormat } from '../../../hooks/useFormat';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { joinDetails } from '../../../i18n/createFormatter';
import { PendingImageTiles } from './ImageTiles';

interface DraftPreviewCardProps {
  values: VisitFormValues;
  isPreparingImage: boolean;
  onDiscard: () => void;
}

/** Shows what a draft already holds while its spot is still to be chosen. */
export function DraftPreviewCard({ values, isPreparingImage, onDiscard }: DraftPreviewCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { uid } = useSession();
  const [image] = listImages(values);
  const hasLargeText = useHasLargeText();
  const summary = (
    <>
      <Text variant="bodyStrong">{t('record.chooser.whereWasThis')}</Text>
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {joinDetails(format.formatDate(values.visitDate), values.note)}
      </Text>
    </>
  );

  return (
    <Card isFlush style={styles.card}>
      <View style={styles.row}>
        {image ? (
          <VisitImageView
            image={image}
            ownerId={uid}
            size="thumbnail"
            contentFit="contain"
            style={styles.image}
          />
        ) : (
          <PendingImageTiles count={isPreparingImage ? 1 : 0} style={styles.image} />
        )}
        {!hasLargeText && <View style={styles.text}>{summary}</View>}
        <IconButton
          isPlain
          icon="trash-outline"
          color="textSecondary"
          label={t('record.draft.discard')}
          onPress={onDiscard}
        />
      </View>
      {hasLargeText && summary}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md },
  image: { width: 56, height: 56, borderRadius: SPACING.xs },
  text: { flex: 1 },
});
