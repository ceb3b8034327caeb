import { CameraView, type CameraType } from 'expo-camera';
import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { showToast } from '../../../components/ui/Toast';
import { Touchable } from '../../../components/ui/Touchable';
import { FIXED_COLORS, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../constants/theme';

const SHUTTER_SIZE = 76;

/** The camera's preview and shutter, and then the picture for the user to keep or retake. */
export function Viewfinder({ onCapture }: { onCapture: (uri: string) => void }) {
  const { t } = useTranslation();
  const cameraRef = useRef<CameraView>(null);
  const [facing, setFacing] = useState<CameraType>('back');
  const [isReady, setIsReady] = useState(false);
  const [pictureUri, setPictureUri] = useState<string | null>(null);

  const showFailure = () => showToast('error', t('record.camera.failed'));

  async function takePicture() {
    setIsReady(false);
    try {
      const picture = await cameraRef.current?.takePictureAsync({ shutterSound: false });
      setPictureUri(picture?.uri ?? null);
    } catch {
      showFailure();
    }
    setIsReady(true);
  }

  return (
    <>
      <View style={styles.stage}>
        {/* The preview has the picture's own shape, so that nothing is cropped unseen. */}
        <View style={styles.frame}>
          <CameraView
            ref={cameraRef}
            facing={facing}
            responsiveOrientationWhenOrientationLocked
            onCameraReady={() => setIsReady(true)}
            onMountError={showFailure}
            style={styles.fill}
          />
          {pictureUri !== null && <Image source={pictureUri} contentFit="contain" style={styles.picture} />}
        </View>
      </View>
      {pictureUri === null ? (
        <View style={styles.controls}>
          <View style={styles.spacer} />
          <Touchable
            aria-label={t('record.camera.shutter')}
            disabled={!isReady}
            onPress={takePicture}
            style={styles.shutter}
          >
            <View style={styles.shutterCore} />
          </Touchable>
          <IconButton
            icon="camera-reverse-outline"
            label={t('record.camera.flip')}
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        </View>
      ) : (
        <View style={styles.controls}>
          <Button
            variant="outline"
            label={t('record.camera.retake')}
            onPress={() => setPictureUri(null)}
            style={styles.fill}
          />
          <Button label={t('record.camera.use')} onPress={() => onCapture(pictureUri)} style={styles.fill} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, justifyContent: 'center' },
  frame: {
    width: '100%',
    maxHeight: '100%',
    aspectRatio: 3 / 4,
    backgroundColor: FIXED_COLORS.viewerBackground,
  },
  picture: { ...StyleSheet.absoluteFill, backgroundColor: FIXED_COLORS.viewerBackground },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: SHUTTER_SIZE + SPACING.xxl,
    paddingHorizontal: SPACING.xl,
  },
  spacer: { width: MIN_TOUCH_SIZE },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.xs,
    borderRadius: RADIUS.full,
    borderWidth: 3,
    borderColor: FIXED_COLORS.onNavy,
  },
  shutterCore: { flex: 1, borderRadius: RADIUS.full, backgroundColor: FIXED_COLORS.onNavy },
});
