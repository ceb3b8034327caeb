import { GOSHUIN_TYPES, type Goshuin } from '@meguricho/domain/visits/visit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Chip, ChipGroup } from '../../../components/ui/Chip';
import { IconButton } from '../../../components/ui/IconButton';
import { VisitImageView } from '../../../components/visits/VisitImageView';
import { FIXED_COLORS, MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import { useSession } from '../../../contexts/SessionContext';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { StampBookPicker } from './StampBookPicker';

const TYPE_ICONS = { handwritten: 'brush', preprinted: 'document-text' } as const;

interface GoshuinCardProps {
  goshuin: Goshuin;
  name: string;
  onChange: (goshuin: Goshuin) => void;
  onRemove: () => void;
}

export function GoshuinCard({ goshuin, name, onChange, onRemove }: GoshuinCardProps) {
  const { t } = useTranslation();
  const { uid } = useSession();
  const hasLargeText = useHasLargeText();

  return (
    <Card isFlush style={[styles.card, !hasLargeText && styles.cardRow]}>
      <View accessible role="img" aria-label={name}>
        <VisitImageView
          image={goshuin}
          ownerId={uid}
          size="thumbnail"
          contentFit="contain"
          style={styles.image}
        />
      </View>
      <View style={!hasLargeText && styles.optionsColumn}>
        <View style={!hasLargeText && styles.types}>
          <ChipGroup>
            {GOSHUIN_TYPES.map((type) => (
              <Chip
                key={type}
                label={t(`common.goshuinType.${type}`)}
                icon={goshuin.type === type ? TYPE_ICONS[type] : undefined}
                isSelected={goshuin.type === type}
                onPress={() => onChange({ ...goshuin, type })}
              />
            ))}
          </ChipGroup>
        </View>
        <ChipGroup>
          <StampBookPicker
            stampBookId={goshuin.stampBookId}
            onChange={(stampBookId) => onChange({ ...goshuin, stampBookId })}
          />
        </ChipGroup>
      </View>
      <View style={styles.remove}>
        <IconButton
          isPlain
          icon="trash-outline"
          color="textSecondary"
          label={t('record.images.remove', { name })}
          onPress={onRemove}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  cardRow: { flexDirection: 'row', alignItems: 'center' },
  image: {
    width: 84,
    height: 120,
    marginVertical: SPACING.xs,
    borderRadius: SPACING.sm,
    backgroundColor: FIXED_COLORS.paper,
  },
  optionsColumn: { flex: 1 },
  types: { marginRight: MIN_TOUCH_SIZE - SPACING.md },
  remove: { position: 'absolute', top: SPACING.sm, right: 0 },
});
