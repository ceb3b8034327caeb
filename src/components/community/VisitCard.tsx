import type { CardVisit } from '@meguricho/domain/community/overlayOwnVisits';
import { isEqual } from 'es-toolkit/predicate';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { useOpenCommunityScreen } from '../../hooks/community/useOpenCommunityScreen';
import { useFormat } from '../../hooks/useFormat';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { CategoryIcon } from '../art/CategoryIcon';
import { DetailLine } from '../DetailLine';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { VisitTags } from '../visits/VisitTags';
import { LikeToggle } from './LikeToggle';
import { UserLink } from './UserLink';
import { GOSHUIN_MAX_WIDTH, VisitCardPicture } from './VisitCardPicture';

/** The author and the heart are siblings of the main button, because a screen reader skips nested buttons. */
function VisitCardContent({ visit }: { visit: CardVisit }) {
  const format = useFormat();
  const { openVisit } = useOpenCommunityScreen();
  const spot = useCatalog().getSpot(visit.spotId) ?? visit.spot;
  const hasLargeText = useHasLargeText();
  const goshuinClearance = hasLargeText ? styles.belowGoshuin : styles.besideGoshuin;
  const { syncState = 'synced' } = visit;

  return (
    <Card isFlush testID={`visit-card-${visit.id}`}>
      <Touchable onPress={() => openVisit(visit)}>
        <VisitCardPicture visit={visit} />
        <View style={styles.text}>
          <View style={[styles.nameRow, visit.goshuin.length > 0 && goshuinClearance]}>
            <CategoryIcon category={visit.category} size={20} />
            <Text variant="subheading" style={styles.name}>
              {format.getVisitTitle(visit, spot)}
            </Text>
          </View>
          <DetailLine
            details={[
              spot && format.getSecondaryName(spot),
              format.getPrefectureName(visit.prefectureCode),
              format.formatShortDate(visit.visitDate),
            ]}
          />
          {visit.note.trim() !== '' && (
            <Text numberOfLines={3} style={styles.note}>
              {visit.note.trim()}
            </Text>
          )}
        </View>
      </Touchable>
      <View style={styles.footer}>
        <UserLink user={visit.author} isCompact />
        {syncState === 'synced' ? (
          <LikeToggle visit={visit} />
        ) : (
          <VisitTags isPrivate={false} syncState={syncState} />
        )}
      </View>
    </Card>
  );
}

/** Compared by value, because the server's page replaces the stored cards with equal objects. */
export const VisitCard = memo(VisitCardContent, isEqual);

const styles = StyleSheet.create({
  text: { gap: 2, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  besideGoshuin: { paddingRight: GOSHUIN_MAX_WIDTH + SPACING.sm },
  belowGoshuin: { paddingTop: SPACING.lg },
  name: { flex: 1 },
  note: { marginTop: SPACING.xs },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: 2,
    paddingBottom: 6,
  },
});
