import {
  REVIEW_GROUPS,
  type ImportRow,
  type ReviewGroup,
  type ReviewItem,
} from '@meguricho/domain/importing/importReview';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BulkSummarySheet } from '../../../components/outcome/BulkSummarySheet';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { CardListItem } from '../../../components/ui/CardListItem';
import { Chip, ChipGroup } from '../../../components/ui/Chip';
import { Header } from '../../../components/ui/Header';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { NO_SCROLL_ANCHOR } from '../../../constants/lists';
import { SPACING } from '../../../constants/theme';
import { useBulkSave } from '../../../hooks/journal/useBulkSave';
import { useFormat } from '../../../hooks/useFormat';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useListContentStyle } from '../../../hooks/useListContentStyle';
import { useImportReview } from '../hooks/useImportReview';
import { DateOrderCard } from './DateOrderCard';
import { ImportFooter } from './ImportFooter';
import { ReviewRow } from './ReviewRow';
import { SpotChooserSheet } from './SpotChooserSheet';

interface ImportReviewProps {
  fileName: string;
  rows: readonly ImportRow[];
  onChangeFile: () => void;
}

function toBulkEntries({ row, resolution }: ReviewItem) {
  if (resolution.status !== 'matched') return [];
  const { spot, visitDate } = resolution;
  return [{ id: row.importId, spot, visitDate, note: row.note, isPrivate: row.isPrivate }];
}

export function ImportReview({ fileName, rows, onChangeFile }: ImportReviewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const contentStyle = useListContentStyle();
  const review = useImportReview(rows);
  const { saveEntries, isSaving, summary, clearSummary } = useBulkSave();
  const [selectedGroup, setSelectedGroup] = useState<ReviewGroup | null>(null);
  const [openItem, setOpenItem] = useState<ReviewItem | null>(null);

  const getItems = (itemGroup: ReviewGroup) => review.items.filter((item) => item.group === itemGroup);
  const groups = REVIEW_GROUPS.filter((candidate) => getItems(candidate).length > 0);
  const group = groups.find((candidate) => candidate === selectedGroup) ?? groups[0] ?? 'ready';
  const groupItems = getItems(group);

  useLeaveGuard(review.hasUnsavedChoices, {
    title: t('importing.leave.title'),
    message: t('importing.leave.message'),
    confirmLabel: t('importing.leave.confirm'),
  });

  function closeSummary() {
    clearSummary();
    // The review stays open while rows are left that the user can still do something about.
    if (groups.every((remaining) => remaining === 'recorded' || remaining === 'excluded'))
      navigation.goBack();
  }

  const listHeader = (
    <View style={styles.header}>
      <Card isFlush>
        <ListRow
          icon="document-text-outline"
          title={fileName}
          subtitle={t('importing.rowCount', { count: rows.length })}
          trailing={
            <Button variant="link" isCompact label={t('importing.changeFile')} onPress={onChangeFile} />
          }
        />
      </Card>
      {review.dateQuestion && (
        <DateOrderCard
          question={review.dateQuestion}
          order={review.dateOrder}
          onChange={review.setDateOrder}
        />
      )}
      <ChipGroup>
        {groups.map((chipGroup) => (
          <Chip
            key={chipGroup}
            label={`${t(`importing.group.${chipGroup}`)} ${format.formatNumber(getItems(chipGroup).length)}`}
            isSelected={chipGroup === group}
            onPress={() => setSelectedGroup(chipGroup)}
          />
        ))}
      </ChipGroup>
      {group === 'heldBack' ? (
        <Notice
          icon="lock-closed-outline"
          message={t('importing.groupHint.heldBack')}
          action={{ label: t('record.photos.seePremium'), onPress: () => navigation.navigate('Premium') }}
        />
      ) : (
        <Text variant="caption" color="textSecondary">
          {t(`importing.groupHint.${group}`)}
        </Text>
      )}
    </View>
  );

  return (
    <Screen
      header={<Header title={t('importing.reviewTitle')} />}
      footer={
        <ImportFooter
          readyItems={getItems('ready')}
          isSaving={isSaving}
          onSave={() => void saveEntries(getItems('ready').flatMap(toBulkEntries))}
        />
      }
    >
      <FlashList
        data={groupItems}
        keyExtractor={({ row }) => String(row.rowNumber)}
        renderItem={({ item, index }) => (
          <CardListItem isFirst={index === 0} isLast={index === groupItems.length - 1}>
            <ReviewRow item={item} onChooseSpot={setOpenItem} />
          </CardListItem>
        )}
        ListHeaderComponent={listHeader}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        contentContainerStyle={contentStyle}
      />
      {openItem && (
        <SpotChooserSheet
          item={openItem}
          items={review.items}
          onChoose={review.chooseSpot}
          onClose={() => setOpenItem(null)}
        />
      )}
      <BulkSummarySheet summary={summary} onClose={closeSummary} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
