import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { CardListItem } from '../../../components/ui/CardListItem';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { RefusalPanel } from '../../../components/visits/RefusalPanel';
import { NO_SCROLL_ANCHOR } from '../../../constants/lists';
import { SPACING } from '../../../constants/theme';
import { useOutbox, useUnreadableEntries } from '../../../hooks/journal/useJournal';
import { useListContentStyle } from '../../../hooks/useListContentStyle';
import { listOutboxRows, type OutboxRow } from '../listOutboxRows';
import { DeviceContents } from './DeviceContents';
import { OutboxEntryRow } from './OutboxEntryRow';
import { SyncSummary } from './SyncSummary';
import { UnreadableEntryCard } from './UnreadableEntryCard';

function OutboxListItem({ row }: { row: OutboxRow }) {
  const { t } = useTranslation();

  switch (row.type) {
    case 'heading':
      return (
        <View style={styles.heading}>
          <SectionHeader title={t(`sync.${row.key}`)} />
        </View>
      );
    case 'unreadable':
      return (
        <View style={styles.separateCard}>
          <UnreadableEntryCard entry={row.entry} />
        </View>
      );
    case 'refused':
      return (
        <Card isFlush style={styles.separateCard}>
          <OutboxEntryRow entry={row.entry} />
          <View style={styles.refusal}>
            <RefusalPanel entry={row.entry} refusal={row.refusal} />
          </View>
        </Card>
      );
    case 'pending':
      return (
        <CardListItem isFirst={row.isFirst} isLast={row.isLast}>
          <OutboxEntryRow entry={row.entry} />
        </CardListItem>
      );
  }
}

export function OutboxList() {
  const outbox = useOutbox();
  const unreadableEntries = useUnreadableEntries();
  const contentStyle = useListContentStyle();
  const rows = useMemo(() => listOutboxRows(outbox, unreadableEntries), [outbox, unreadableEntries]);

  return (
    <FlashList
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={SyncSummary}
      ListEmptyComponent={DeviceContents}
      renderItem={({ item }) => <OutboxListItem row={item} />}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.md, marginBottom: SPACING.xs },
  separateCard: { marginBottom: SPACING.md },
  refusal: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
