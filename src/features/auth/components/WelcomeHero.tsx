import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { BUILDING_PATHS } from '../../../components/art/buildingPaths';
import { NavySurface } from '../../../components/ui/NavySurface';
import { Paragraph } from '../../../components/ui/Paragraph';
import { Text } from '../../../components/ui/Text';
import { FIXED_COLORS, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';

export function WelcomeHero({ title, message }: { title?: string; message: string }) {
  const { colors } = useTheme();

  return (
    <NavySurface isVertical style={styles.hero}>
      <View style={styles.text}>
        {!!title && (
          <Text role="heading" variant="title" isCentered>
            {title}
          </Text>
        )}
        <Paragraph color="textSecondary">{message}</Paragraph>
      </View>
      <Svg
        aria-hidden
        width="100%"
        height={124}
        viewBox="0 0 600 124"
        preserveAspectRatio="xMidYMax slice"
        style={styles.scene}
      >
        <Circle cx={300} cy={66} r={56} fill={FIXED_COLORS.gold} />
        <Path d="M0 96Q90 60 180 82T300 104T420 80T600 92V124H0Z" fill={FIXED_COLORS.onNavyTrack} />
        <Path
          d={BUILDING_PATHS.temple}
          fill={FIXED_COLORS.onNavySecondary}
          fillRule="evenodd"
          transform="translate(158 28) scale(1.3)"
        />
        <Path
          d={BUILDING_PATHS.castle}
          fill={FIXED_COLORS.onNavySecondary}
          fillRule="evenodd"
          transform="translate(384 34) scale(1.2)"
        />
        <Path
          d={BUILDING_PATHS.shrine}
          fill={FIXED_COLORS.vermilion}
          fillRule="evenodd"
          transform="translate(254.4 25) scale(1.9)"
        />
        <Path d="M0 124Q300 92 600 124Z" fill={colors.background} />
      </Svg>
    </NavySurface>
  );
}

const styles = StyleSheet.create({
  hero: { marginHorizontal: -SPACING.lg, marginTop: -SPACING.xs },
  text: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  scene: { marginBottom: -1 },
});
