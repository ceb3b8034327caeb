import { findPrimaryRouteSite } from '@meguricho/domain/routes/primaryRouteSite';
import type { Goshuin, Visit } from '@meguricho/domain/visits/visit';
import { StyleSheet, View } from 'react-native';

import { FIXED_COLORS, RADIUS, SPACING } from '../../constants/theme';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../i18n/createFormatter';
import { CategoryPicture } from '../art/CategoryPicture';
import { Text } from '../ui/Text';
import { VisitImageView } from '../visits/VisitImageView';

export const GOSHUIN_MAX_WIDTH = 72;
const GOSHUIN_MAX_HEIGHT = 100;

function getGoshuinSize({ width, height }: Goshuin) {
  const scale = Math.min(GOSHUIN_MAX_WIDTH / width, GOSHUIN_MAX_HEIGHT / height);
  return { width: width * scale, height: height * scale };
}

function RouteLabel({ spotId }: { spotId: string }) {
  const format = useFormat();
  const membership = findPrimaryRouteSite(useCatalog(), spotId);
  if (!membership) return null;

  // No-break spaces move the whole site label to the second line.
  const siteLabel = format.formatSiteLabel(membership.site).replaceAll(' ', '\u00A0');
  return (
    <View style={styles.routeLabel}>
      <Text variant="captionStrong" numberOfLines={2} maxFontSizeMultiplier={1.3} style={styles.routeText}>
        {joinDetails(format.getName(membership.route), siteLabel)}
      </Text>
    </View>
  );
}

/** The cover photo with the route's label, and the first goshuin overlapping its lower edge. */
export function VisitCardPicture({ visit }: { visit: Visit }) {
  const [photo] = visit.photos;
  const [goshuin] = visit.goshuin;

  return (
    <View style={styles.picture}>
      {photo ? (
        <VisitImageView image={photo} ownerId={visit.userId} size="thumbnail" style={styles.fill} />
      ) : (
        <CategoryPicture category={visit.category} style={styles.fill} />
      )}
      <RouteLabel spotId={visit.spotId} />
      {goshuin && (
        <View style={styles.goshuin}>
          <VisitImageView
            image={goshuin}
            ownerId={visit.userId}
            size="thumbnail"
            contentFit="contain"
            style={[styles.goshuinImage, getGoshuinSize(goshuin)]}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 2, zIndex: 1 },
  fill: { width: '100%', height: '100%' },
  routeLabel: {
    position: 'absolute',
    top: SPACING.md,
    left: SPACING.md,
    maxWidth: '90%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tile,
    backgroundColor: FIXED_COLORS.scrim,
  },
  routeText: { color: FIXED_COLORS.onNavy },
  goshuin: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: -SPACING.xl,
    borderRadius: 4,
    backgroundColor: FIXED_COLORS.paper,
    boxShadow: '0px 3px 8px rgba(15, 24, 40, 0.28)',
    transform: [{ rotate: '4deg' }],
  },
  goshuinImage: { borderRadius: 4 },
});
