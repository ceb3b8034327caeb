import { FlashList } from '@shopify/flash-list';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { CardListItem } from '../../../components/ui/CardListItem';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { RefusalPanel } from '../../../components/visits/RefusalPanel';
import { NO_SCROLL_ANCHOR } from '../../../constants/lists';
import { SPACING } from '../../../constants/theme';
import { useOutbox } from '../../../hooks/journal/useJournal';
import { useListContentStyle } from '../../../hooks/useListContentStyle';
import { getEntryKey, type OutboxEntry } from '../../../services/journal/outboxEntries';
import { DeviceContents } from './DeviceContents';
import { OutboxEntryRow } from './OutboxEntryRow';
import { SyncSummary } from './SyncSummary';

interface SectionRow {
  entry: OutboxEntry;
  isFirst: boolean;
  isLast: boolean;
}

function listSectionRows(entries: OutboxEntry[]): SectionRow[] {
  return entries
    .sort((a, b) => a.queuedAt - b.queuedAt)
    .map((entry, index) => ({ entry, isFirst: index === 0, isLast: index === entries.length - 1 }));
}

const OutboxListItem = memo(function OutboxListItem({ entry, isFirst, isLast }: SectionRow) {
  const { t } = useTranslation();
  const { refusal } = entry;

  return (
    <>
      {isFirst && (
        <View style={styles.sectionHeader}>
          <SectionHeader title={t(refusal ? 'sync.refusedSection' : 'sync.pendingSection')} />
        </View>
      )}
      {refusal ? (
        <Card isFlush style={!isLast && styles.refusedCard}>
          <OutboxEntryRow entry={entry} />
          <View style={styles.refusal}>
            <RefusalPanel entry={entry} refusal={refusal} />
          </View>
        </Card>
      ) : (
        <CardListItem isFirst={isFirst} isLast={isLast}>
          <OutboxEntryRow entry={entry} />
        </CardListItem>
      )}
    </>
  );
});

/** The summary, then the refused entries, then those that are waiting. */
export function OutboxList() {
  const outbox = useOutbox();
  const contentStyle = useListContentStyle();
  const rows = useMemo(
    () => [
      ...listSectionRows(outbox.filter((entry) => entry.refusal)),
      ...listSectionRows(outbox.filter((entry) => !entry.refusal)),
    ],
    [outbox],
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={({ entry }) => getEntryKey(entry)}
      getItemType={({ entry }) => (entry.refusal ? 'refused' : 'pending')}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={SyncSummary}
      ListEmptyComponent={DeviceContents}
      renderItem={({ item }) => <OutboxListItem {...item} />}
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { marginTop: SPACING.md, marginBottom: SPACING.xs },
  refusedCard: { marginBottom: SPACING.md },
  refusal: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
