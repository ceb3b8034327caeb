import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../../components/ui/Notice';
import { SPACING } from '../../../constants/theme';
import { useIsOnline } from '../../../hooks/device/useIsOnline';

export function OfflineNotice() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <View style={styles.container}>
      <Notice icon="cloud-offline-outline" message={t('common.offline')} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm } });
