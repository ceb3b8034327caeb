import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../../components/ui/Icon';
import { NavySurface } from '../../../components/ui/NavySurface';
import { Paragraph } from '../../../components/ui/Paragraph';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { FIXED_COLORS, RADIUS, SPACING } from '../../../constants/theme';
import { useIsOnline } from '../../../hooks/device/useIsOnline';
import { useSyncStatus } from '../../../hooks/journal/useJournal';
import { useSyncProgressText } from '../../../hooks/journal/useSyncProgressText';
import { useHasLargeText } from '../../../hooks/useHasLargeText';

interface Summary {
  icon: IconName;
  title: string;
  message: string;
}

export function SyncSummary() {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const status = useSyncStatus();
  const progressText = useSyncProgressText(status);
  const { attentionCount, unreadableCount, hasSyncFailed, upload } = status;
  const isDisconnected = !useIsOnline() || hasSyncFailed;

  function getSummary(): Summary {
    if (progressText) {
      return isDisconnected
        ? { icon: 'cloud-offline-outline', title: progressText, message: t('sync.summary.waitingMessage') }
        : { icon: 'cloud-upload-outline', title: progressText, message: t('sync.summary.sendingMessage') };
    }
    if (attentionCount > 0) {
      const title = t('sync.refusedCount', { count: attentionCount });
      const message = t(
        unreadableCount > 0 ? 'sync.summary.unreadableMessage' : 'sync.summary.refusedMessage',
      );
      return { icon: 'alert-circle-outline', title, message };
    }
    if (isDisconnected) {
      const title = t('sync.summary.nothingWaitingTitle');
      return { icon: 'cloud-offline-outline', title, message: t('sync.summary.unreachableMessage') };
    }
    return {
      icon: 'cloud-done-outline',
      title: t('sync.summary.syncedTitle'),
      message: t('sync.summary.syncedMessage'),
    };
  }

  const { icon, title, message } = getSummary();
  return (
    <NavySurface style={styles.card}>
      {!hasLargeText && (
        <View style={styles.ring}>
          <Icon name={icon} size={32} color="accentText" />
        </View>
      )}
      <Text role="heading" accessibilityLiveRegion="polite" variant="heading" isCentered>
        {title}
      </Text>
      <Paragraph color="textSecondary">{message}</Paragraph>
      {upload && <ProgressBar value={upload.uploadedCount} max={upload.totalCount} style={styles.progress} />}
    </NavySurface>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xl, borderRadius: RADIUS.card },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 64,
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: FIXED_COLORS.gold,
  },
  progress: { alignSelf: 'stretch', marginTop: SPACING.sm },
});
