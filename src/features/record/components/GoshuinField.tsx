import { MAX_GOSHUIN_COUNT } from '@meguricho/domain/visits/visit';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../../components/ui/SectionHeader';
import { SPACING } from '../../../constants/theme';
import type { VisitEditor } from '../hooks/useVisitEditor';
import { AddImageTiles } from './AddImageTiles';
import { GoshuinCard } from './GoshuinCard';
import { PendingImageTiles } from './ImageTiles';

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

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  pendingTile: { height: 144 },
  addTiles: { flexDirection: 'row', gap: SPACING.sm },
});
