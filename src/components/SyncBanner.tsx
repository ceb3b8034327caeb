import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/theme';
import { useIsOnline } from '../hooks/useIsOnline';
import { useSyncStatus } from '../hooks/useJournal';
import { useSyncNow } from '../hooks/useSyncNow';
import { useSyncProgressText } from '../hooks/useSyncProgressText';
import { useTheme } from '../hooks/useTheme';
import { joinDetails } from '../i18n/createFormatter';
import { Button } from './ui/Button';
import { Icon } from './ui/Icon';
import { ProgressBar } from './ui/ProgressBar';
import { TONE_COLORS } from './ui/Tag';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

/** A few writes finish in a moment, and a banner for them would only make the screen jump. */
const MIN_ANNOUNCED_WRITE_COUNT = 5;

/** Shows that the phone is offline, or that changes are uploading, waiting or refused. Opens the sync status. */
export function SyncBanner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const route = useRoute();
  const isOnline = useIsOnline();
  const { syncNow, isRunning } = useSyncNow();
  const status = useSyncStatus();
  const progressText = useSyncProgressText(status);
  const { pendingCount, refusedCount, hasSyncFailed, upload } = status;

  const isDisconnected = !isOnline || (hasSyncFailed && pendingCount > 0);
  const isBusy = upload !== null || pendingCount >= MIN_ANNOUNCED_WRITE_COUNT;
  const isRefusalShown = refusedCount > 0 && !isDisconnected && !isBusy;
  if (route.name === 'SyncStatus' || !(isDisconnected || isBusy || isRefusalShown)) return null;

  const { background, foreground } = TONE_COLORS[isRefusalShown ? 'danger' : 'accent'];
  const connectionIcon = isDisconnected ? 'cloud-offline-outline' : 'cloud-upload-outline';
  const openSyncStatus = () => navigation.navigate('SyncStatus');

  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Touchable onPress={openSyncStatus} style={styles.summary}>
        <Icon name={isRefusalShown ? 'alert-circle-outline' : connectionIcon} size={18} color={foreground} />
        <View style={styles.text}>
          <Text variant="captionStrong" maxFontSizeMultiplier={1.5}>
            {isRefusalShown
              ? t('sync.refusedCount', { count: refusedCount })
              : joinDetails(!isOnline && t('common.offline'), progressText)}
          </Text>
          {upload && !isDisconnected && <ProgressBar value={upload.uploadedCount} max={upload.totalCount} />}
        </View>
      </Touchable>
      {isRefusalShown && (
        <Button variant="link" isCompact label={t('sync.review')} onPress={openSyncStatus} />
      )}
      {isDisconnected && pendingCount > 0 && (
        <Button variant="link" isCompact label={t('sync.syncNow')} isLoading={isRunning} onPress={syncNow} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.tile,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  text: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.sm },
});
