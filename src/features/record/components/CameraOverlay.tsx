import { useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../../../components/ui/EmptyState';
import { IconButton } from '../../../components/ui/IconButton';
import { NavySurface } from '../../../components/ui/NavySurface';
import { Overlay } from '../../../components/ui/Overlay';
import { ScrollableBody } from '../../../components/ui/ScrollableBody';
import { Text } from '../../../components/ui/Text';
import { SPACING } from '../../../constants/theme';
import { useOnForeground } from '../../../hooks/device/useOnForeground';
import { Viewfinder } from './Viewfinder';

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
            <Text variant="caption" maxFontSizeMultiplier={1.4} style={styles.fill}>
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

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
