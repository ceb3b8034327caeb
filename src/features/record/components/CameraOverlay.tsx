import { CameraView, useCameraPermissions, type CameraType } from 'expo-camera';
import { Image } from 'expo-image';
import { openSettings } from 'expo-linking';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconButton } from '../../../components/ui/IconButton';
import { NavySurface } from '../../../components/ui/NavySurface';
import { Overlay } from '../../../components/ui/Overlay';
import { ScrollableBody } from '../../../components/ui/ScrollableBody';
import { Text } from '../../../components/ui/Text';
import { showToast } from '../../../components/ui/Toast';
import { Touchable } from '../../../components/ui/Touchable';
import { FIXED_COLORS, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../constants/theme';
import { useOnForeground } from '../../../hooks/device/useOnForeground';

const SHUTTER_SIZE = 76;

interface CameraOverlayProps {
  hint?: string;
  onCapture: (uri: string) => void;
  onClose: () => void;
}

/** A full-screen camera, open while mounted. It asks for the permission and explains a denial. */
export function CameraOverlay({ hint, onCapture, onClose }: CameraOverlayProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  useOnForeground(() => void refreshPermission());

  return (
    <Overlay onClose={onClose}>
      <StatusBar style="light" />
      <NavySurface style={[styles.fill, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          {permission?.granted && (
            <Text variant="caption" style={styles.fill}>
              {hint}
            </Text>
          )}
        </View>
        {permission?.granted && <Viewfinder onCapture={onCapture} />}
        {permission?.status === 'denied' && (
          <ScrollableBody>
            <EmptyState
              picture="gate"
              title={t('record.camera.deniedTitle')}
              message={t('record.camera.denied')}
              action={{ label: t('common.openSettings'), onPress: () => void openSettings() }}
            />
          </ScrollableBody>
        )}
      </NavySurface>
    </Overlay>
  );
}

function Viewfinder({ onCapture }: Pick<CameraOverlayProps, 'onCapture'>) {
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
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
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
