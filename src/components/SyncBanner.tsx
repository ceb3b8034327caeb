import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/theme';
import { useIsOnline } from '../hooks/device/useIsOnline';
import { useSyncStatus } from '../hooks/journal/useJournal';
import { useSyncNow } from '../hooks/journal/useSyncNow';
import { useSyncProgressText } from '../hooks/journal/useSyncProgressText';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { useTheme } from '../hooks/useTheme';
import { Button } from './ui/Button';
import { Icon } from './ui/Icon';
import { IconButton } from './ui/IconButton';
import { ProgressBar } from './ui/ProgressBar';
import { TONE_COLORS } from './ui/Tag';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

/** A few writes finish in a moment, and a banner for them would only make the screen jump. */
const MIN_ANNOUNCED_WRITE_COUNT = 5;
/** The banner does not scroll away, so it must leave room for the screen. */
const MAX_FONT_SCALE = 1.5;

/** Shows that the phone is offline, or that changes are uploading, waiting or refused. Opens the sync status. */
export function SyncBanner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const navigation = useNavigation();
  const route = useRoute();
  const isOnline = useIsOnline();
  const { syncNow, isRunning } = useSyncNow();
  const status = useSyncStatus();
  const progressText = useSyncProgressText(status);
  const { pendingCount, attentionCount, hasSyncFailed, upload } = status;

  const isDisconnected = !isOnline || (hasSyncFailed && pendingCount > 0);
  const isBusy = upload !== null || pendingCount >= MIN_ANNOUNCED_WRITE_COUNT;
  const isRefusalShown = attentionCount > 0 && !isDisconnected && !isBusy;
  if (route.name === 'SyncStatus' || !(isDisconnected || isBusy || isRefusalShown)) return null;

  const { background, foreground } = TONE_COLORS[isRefusalShown ? 'danger' : 'accent'];
  const connectionIcon = isDisconnected ? 'cloud-offline-outline' : 'cloud-upload-outline';
  const statusText = isRefusalShown ? t('sync.refusedCount', { count: attentionCount }) : progressText;
  const canSyncNow = isDisconnected && pendingCount > 0;
  const openSyncStatus = () => navigation.navigate('SyncStatus');

  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Touchable onPress={openSyncStatus} style={styles.summary}>
        <Icon name={isRefusalShown ? 'alert-circle-outline' : connectionIcon} size={18} color={foreground} />
        <View style={styles.text}>
          <Text variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {isOnline ? statusText : t('common.offline')}
          </Text>
          {!isOnline && !!statusText && (
            <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {statusText}
            </Text>
          )}
          {upload && !isDisconnected && (
            <ProgressBar value={upload.uploadedCount} max={upload.totalCount} style={styles.progress} />
          )}
        </View>
      </Touchable>
      {isRefusalShown && (
        <Button variant="link" isCompact label={t('sync.review')} onPress={openSyncStatus} />
      )}
      {canSyncNow && hasLargeText && (
        <IconButton
          isPlain
          icon="sync"
          color="accentText"
          label={t('sync.syncNow')}
          isDisabled={isRunning}
          onPress={syncNow}
        />
      )}
      {canSyncNow && !hasLargeText && (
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
  text: { flex: 1, paddingVertical: SPACING.xs },
  progress: { marginVertical: SPACING.xs },
});
