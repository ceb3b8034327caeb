import type { Visit } from '@meguricho/domain/visits/visit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { VisitImageView } from '../../../components/visits/VisitImageView';
import { FIXED_COLORS, SPACING } from '../../../constants/theme';
import { useOwnedDocuments } from '../../../hooks/journal/useJournal';
import { joinDetails } from '../../../i18n/createFormatter';

/** A taller image is letterboxed, so that a panorama on its side does not fill several screens. */
const MIN_ASPECT_RATIO = 0.5;

interface GoshuinSectionProps {
  visit: Visit;
  onOpen: (goshuinIndex: number) => void;
}

export function GoshuinSection({ visit, onOpen }: GoshuinSectionProps) {
  const { t } = useTranslation();
  const stampBooks = useOwnedDocuments('stampBooks');
  if (visit.goshuin.length === 0) return null;

  const title = t(visit.category === 'castle' ? 'visits.detail.castleStamp' : 'visits.detail.goshuin');
  const isSingle = visit.goshuin.length === 1;

  return (
    <View style={styles.section}>
      <SectionHeader title={title} detail={isSingle ? undefined : String(visit.goshuin.length)} />
      <Card style={styles.pages}>
        {visit.goshuin.map((goshuin, index) => {
          const stampBook = stampBooks.find(({ id }) => id === goshuin.stampBookId);
          const caption = joinDetails(t(`common.goshuinType.${goshuin.type}`), stampBook?.name);
          const aspectRatio = Math.max(goshuin.width / goshuin.height, MIN_ASPECT_RATIO);
          const isSpread = aspectRatio > 1;
          return (
            <Touchable
              key={goshuin.id}
              aria-label={joinDetails(title, caption)}
              onPress={() => onOpen(index)}
              style={[styles.page, (isSingle || isSpread) && styles.fullWidthPage]}
            >
              <View style={[styles.paper, isSingle && !isSpread && styles.singlePaper]}>
                <VisitImageView
                  image={goshuin}
                  ownerId={visit.userId}
                  size="thumbnail"
                  contentFit="contain"
                  style={[styles.image, { aspectRatio }]}
                />
              </View>
              <Text variant="caption" color="textSecondary" isCentered>
                {caption}
              </Text>
            </Touchable>
          );
        })}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  pages: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.md },
  page: { width: '47%', gap: SPACING.sm },
  fullWidthPage: { width: '100%' },
  paper: {
    borderRadius: 4,
    backgroundColor: FIXED_COLORS.paper,
    boxShadow: '0px 2px 8px rgba(15, 24, 40, 0.2)',
  },
  singlePaper: { alignSelf: 'center', width: '64%' },
  image: { width: '100%', borderRadius: 4 },
});
