import { GOSHUIN_TYPES, MAX_GOSHUIN_COUNT, type Goshuin } from '@meguricho/domain/visits/visit';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Chip, ChipGroup } from '../../../components/ui/Chip';
import { IconButton } from '../../../components/ui/IconButton';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { VisitImageView } from '../../../components/visits/VisitImageView';
import { FIXED_COLORS, SPACING } from '../../../constants/theme';
import { useSession } from '../../../contexts/SessionContext';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import type { VisitEditor } from '../hooks/useVisitEditor';
import { AddImageTiles } from './AddImageTiles';
import { PendingImageTiles } from './ImageTiles';
import { StampBookPicker } from './StampBookPicker';

const TYPE_ICONS = { handwritten: 'brush', preprinted: 'document-text' } as const;

export function GoshuinField({ editor }: { editor: VisitEditor }) {
  const { t } = useTranslation();
  const { field } = useController({ control: editor.form.control, name: 'goshuin' });
  const title = t(editor.spot?.category === 'castle' ? 'record.castleStamp' : 'record.goshuin');
  const pendingCount = editor.images.pendingCounts.goshuin;
  const remainingCount = MAX_GOSHUIN_COUNT - field.value.length - pendingCount;

  return (
    <View style={styles.field}>
      <SectionHeader title={title} detail={`${field.value.length}/${MAX_GOSHUIN_COUNT}`} />
      {field.value.map((goshuin, index) => (
        <GoshuinCard
          key={goshuin.id}
          goshuin={goshuin}
          name={`${title} ${index + 1}`}
          onChange={(changed) =>
            field.onChange(field.value.map((item) => (item === goshuin ? changed : item)))
          }
          onRemove={() => editor.images.removeImage('goshuin', goshuin)}
        />
      ))}
      <PendingImageTiles count={pendingCount} style={styles.pendingTile} />
      {remainingCount > 0 && (
        <View style={styles.addTiles}>
          <AddImageTiles
            editor={editor}
            field="goshuin"
            title={title}
            remainingCount={remainingCount}
            cameraHint={t('record.stampHint')}
          />
        </View>
      )}
    </View>
  );
}

interface GoshuinCardProps {
  goshuin: Goshuin;
  name: string;
  onChange: (goshuin: Goshuin) => void;
  onRemove: () => void;
}

function GoshuinCard({ goshuin, name, onChange, onRemove }: GoshuinCardProps) {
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
      <View style={[styles.options, !hasLargeText && styles.optionsColumn]}>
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
        <View style={styles.bookRow}>
          <View style={styles.book}>
            <StampBookPicker
              stampBookId={goshuin.stampBookId}
              onChange={(stampBookId) => onChange({ ...goshuin, stampBookId })}
            />
          </View>
          <IconButton
            isPlain
            icon="trash-outline"
            color="textSecondary"
            label={t('record.images.remove', { name })}
            onPress={onRemove}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  card: { gap: SPACING.md, padding: SPACING.md, paddingRight: SPACING.xs },
  cardRow: { flexDirection: 'row', alignItems: 'center' },
  image: { width: 80, height: 112, borderRadius: SPACING.sm, backgroundColor: FIXED_COLORS.paper },
  options: { gap: SPACING.xs },
  optionsColumn: { flex: 1 },
  bookRow: { flexDirection: 'row', alignItems: 'center' },
  book: { flex: 1, alignItems: 'flex-start' },
  pendingTile: { height: 136 },
  addTiles: { flexDirection: 'row', gap: SPACING.sm },
});
