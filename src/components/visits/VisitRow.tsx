import type { JournalVisit } from '@meguricho/domain/visits/journalVisit';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW_STYLE } from '../../constants/lists';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { useFormat } from '../../hooks/useFormat';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { DetailLine } from '../DetailLine';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { VisitTags } from './VisitTags';
import { VisitThumbnail } from './VisitThumbnail';

interface VisitRowProps {
  visit: JournalVisit;
  /** For a list of visits to one spot, whose name stands above it. */
  isTitledByDate?: boolean;
}

/** One of the user's own visits. It has no background: put it in a `CardListItem` or a `RowGroup`. */
export const VisitRow = memo(function VisitRow({ visit, isTitledByDate = false }: VisitRowProps) {
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  const navigation = useNavigation();
  const spot = useCatalog().getSpot(visit.spotId);

  return (
    <Touchable onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })} style={styles.row}>
      <VisitThumbnail visit={visit} size={56} />
      <View style={styles.text}>
        {isTitledByDate ? (
          <Text variant="bodyStrong">{format.formatDate(visit.visitDate)}</Text>
        ) : (
          <>
            <Text variant="name">{format.getVisitTitle(visit, spot)}</Text>
            <DetailLine
              details={[
                format.formatShortDate(visit.visitDate),
                format.getPrefectureName(visit.prefectureCode),
              ]}
            />
          </>
        )}
        {visit.note !== '' && (
          <Text variant="caption" numberOfLines={1}>
            {visit.note}
          </Text>
        )}
        <VisitTags isPrivate={visit.isPrivate} syncState={visit.syncState} />
      </View>
      {!hasLargeText && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: ROW_STYLE,
  text: { flex: 1 },
});
