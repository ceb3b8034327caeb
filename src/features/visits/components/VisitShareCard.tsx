import type { Spot } from '@meguricho/domain/catalog/spot';
import { findPrimaryRouteSite } from '@meguricho/domain/routes/primaryRouteSite';
import type { Visit } from '@meguricho/domain/visits/visit';
import { StyleSheet, View } from 'react-native';

import { CategoryPicture } from '../../../components/art/CategoryPicture';
import { ShareCardFrame } from '../../../components/sharing/ShareCardFrame';
import { Text } from '../../../components/ui/Text';
import { VisitImageView } from '../../../components/visits/VisitImageView';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../i18n/createFormatter';

const PICTURE_HEIGHT = 190;
const MAX_GOSHUIN_WIDTH_BESIDE_PHOTO = 135;

interface VisitShareCardProps {
  visit: Visit;
  spot: Spot;
  authorName: string;
}

/** Leaves out the note, which the author may not have written for this audience. */
export function VisitShareCard({ visit, spot, authorName }: VisitShareCardProps) {
  const format = useFormat();
  const membership = findPrimaryRouteSite(useCatalog(), spot.id);
  const [photo] = visit.photos;
  const [goshuin] = visit.goshuin;

  return (
    <ShareCardFrame authorName={authorName}>
      <View style={styles.pictures}>
        {photo && (
          <VisitImageView image={photo} ownerId={visit.userId} size="thumbnail" style={styles.photo} />
        )}
        {goshuin && (
          <VisitImageView
            image={goshuin}
            ownerId={visit.userId}
            size="thumbnail"
            contentFit="contain"
            style={photo ? styles.goshuinBesidePhoto : styles.goshuin}
          />
        )}
        {!photo && !goshuin && <CategoryPicture category={visit.category} style={styles.photo} />}
      </View>
      <View style={styles.text}>
        {membership && (
          <Text variant="captionStrong" color="accentText">
            {joinDetails(format.getName(membership.route), format.formatSiteLabel(membership.site))}
          </Text>
        )}
        <Text variant="title">{format.getName(spot)}</Text>
        <Text color="textSecondary">{format.formatSpotSubtitle(spot)}</Text>
        <Text variant="bodyStrong">{format.formatDate(visit.visitDate)}</Text>
      </View>
    </ShareCardFrame>
  );
}

const styles = StyleSheet.create({
  pictures: { flexDirection: 'row', gap: SPACING.sm },
  photo: { flex: 1, height: PICTURE_HEIGHT, borderRadius: RADIUS.tile },
  goshuin: { flex: 1, height: PICTURE_HEIGHT * 1.4 },
  goshuinBesidePhoto: { width: MAX_GOSHUIN_WIDTH_BESIDE_PHOTO, height: PICTURE_HEIGHT },
  text: { gap: 2 },
});
