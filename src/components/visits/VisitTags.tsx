import type { SyncState } from '@meguricho/domain/visits/journalVisit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Tag } from '../ui/Tag';

interface VisitTagsProps {
  isPrivate: boolean;
  syncState: SyncState;
}

/** The pending, refused and private marks of the user's own visit. */
export function VisitTags({ isPrivate, syncState }: VisitTagsProps) {
  const { t } = useTranslation();
  if (!isPrivate && syncState === 'synced') return null;

  return (
    <View style={styles.tags}>
      {syncState === 'pending' && <Tag icon="cloud-upload-outline" label={t('visits.pending')} />}
      {syncState === 'refused' && (
        <Tag icon="alert-circle-outline" tone="danger" label={t('visits.refused')} />
      )}
      {isPrivate && <Tag icon="lock-closed" tone="neutral" label={t('visits.private')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
});
