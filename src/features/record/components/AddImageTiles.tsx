import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '../../../constants/theme';
import type { ImageField } from '../hooks/useFormImages';
import type { VisitEditor } from '../hooks/useVisitEditor';
import { CameraOverlay } from './CameraOverlay';
import { AddImageTile } from './ImageTiles';

interface AddImageTilesProps {
  editor: VisitEditor;
  field: ImageField;
  /** The section's title, which tells the tiles of two sections apart for a screen reader. */
  title: string;
  remainingCount: number;
  cameraHint?: string;
  /** Called instead of adding when `remainingCount` is used up. */
  onLimitReached?: () => void;
  /** Without it the tiles share a full row. */
  tileStyle?: StyleProp<ViewStyle>;
}

/** The Camera and Library tiles of an image field. */
export function AddImageTiles({
  editor,
  field,
  title,
  remainingCount,
  cameraHint,
  onLimitReached,
  tileStyle = styles.wideTile,
}: AddImageTilesProps) {
  const { t } = useTranslation();
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  function openSource(open: () => void) {
    Keyboard.dismiss();
    if (remainingCount > 0) open();
    else onLimitReached?.();
  }

  return (
    <>
      <AddImageTile
        icon="camera-outline"
        label={t('record.images.camera')}
        accessibilityLabel={t('record.images.addFromCamera', { title })}
        onPress={() => openSource(() => setIsCameraOpen(true))}
        style={tileStyle}
      />
      <AddImageTile
        icon="images-outline"
        label={t('record.images.library')}
        accessibilityLabel={t('record.images.addFromLibrary', { title })}
        onPress={() => openSource(() => void editor.addFromLibrary(field, remainingCount))}
        style={tileStyle}
      />
      {isCameraOpen && (
        <CameraOverlay
          hint={cameraHint}
          onClose={() => setIsCameraOpen(false)}
          onCapture={(uri) => {
            setIsCameraOpen(false);
            void editor.images.addImages(field, [uri]);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wideTile: { flex: 1, flexDirection: 'row', gap: SPACING.sm, minHeight: 52 },
});
