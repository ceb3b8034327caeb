import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { BUILDING_PATHS } from '../../../components/art/buildingPaths';
import { Seal } from '../../../components/art/Seal';
import { OTHER_INSCRIPTIONS } from '../../../components/art/sealInscriptions';
import { NavySurface } from '../../../components/ui/NavySurface';
import { Text } from '../../../components/ui/Text';
import { FIXED_COLORS, RADIUS, SPACING } from '../../../constants/theme';
import { useHasLargeText } from '../../../hooks/useHasLargeText';

const LANDSCAPE_HEIGHT = 76;

/** Wider than any phone's card, which crops its sides. */
function NightLandscape() {
  return (
    <Svg
      aria-hidden
      width="100%"
      height={LANDSCAPE_HEIGHT}
      viewBox={`0 0 480 ${LANDSCAPE_HEIGHT}`}
      preserveAspectRatio="xMidYMax slice"
    >
      <Circle cx={288} cy={26} r={16} fill={FIXED_COLORS.paper} opacity={0.9} />
      <Path d="M0 50Q50 22 110 40T220 36T330 34T480 28V76H0Z" fill={FIXED_COLORS.onNavyTrack} />
      <G fill={FIXED_COLORS.gold} fillRule="evenodd">
        <Path d={BUILDING_PATHS.shrine} transform="translate(122 22) scale(0.95)" />
        <Path d={BUILDING_PATHS.temple} transform="translate(206 2) scale(1.4)" />
        <Path d={BUILDING_PATHS.castle} transform="translate(312 18) scale(1.05)" />
      </G>
      <Path d="M0 66Q120 60 240 63T480 60V76H0Z" fill={FIXED_COLORS.navy} />
    </Svg>
  );
}

export function PremiumHero({ title, detail }: { title: string; detail?: string }) {
  const hasLargeText = useHasLargeText();

  return (
    <NavySurface style={styles.card}>
      <View style={styles.content}>
        {!hasLargeText && <Seal inscription={OTHER_INSCRIPTIONS.premium} color="accent" size={56} />}
        <View style={styles.text}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {!!detail && (
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          )}
        </View>
      </View>
      <NightLandscape />
    </NavySurface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, borderRadius: RADIUS.card, overflow: 'hidden' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
  },
  text: { flex: 1, gap: SPACING.xs },
});
