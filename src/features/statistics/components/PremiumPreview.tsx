import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { NavySurface } from '../../../components/ui/NavySurface';
import { Text } from '../../../components/ui/Text';
import { FIXED_COLORS, RADIUS, SPACING } from '../../../constants/theme';

const BENEFITS = [
  { name: 'charts', icon: 'bar-chart-outline' },
  { name: 'routes', icon: 'trail-sign-outline' },
  { name: 'routeDetails', icon: 'calendar-outline' },
] as const;

const PICTURE_BAR_HEIGHTS = [22, 40, 30, 58, 46, 72, 54, 84];

function ChartPicture() {
  return (
    <Svg aria-hidden width="100%" height={88} viewBox="0 0 300 88">
      {PICTURE_BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={height}
          x={index * 24}
          y={88 - height}
          width={16}
          height={height}
          rx={5}
          fill={FIXED_COLORS.gold}
          opacity={0.37 + index * 0.09}
        />
      ))}
      <Circle cx={254} cy={46} r={33} fill="none" stroke={FIXED_COLORS.onNavyTrack} strokeWidth={16} />
      <Circle
        cx={254}
        cy={46}
        r={33}
        fill="none"
        stroke={FIXED_COLORS.gold}
        strokeWidth={16}
        strokeDasharray="130 208"
      />
    </Svg>
  );
}

/** Tells a free user what Premium adds to this screen. */
export function PremiumPreview() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <NavySurface style={styles.card}>
      <ChartPicture />
      <View>
        <Text variant="overline" color="accentText">
          {t('statistics.premium.label')}
        </Text>
        <Text role="heading" variant="heading">
          {t('statistics.premium.title')}
        </Text>
      </View>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} style={styles.benefit}>
          <Icon name={icon} color="accentText" />
          <Text style={styles.benefitText}>{t(`statistics.premium.${name}`)}</Text>
        </View>
      ))}
      <Button label={t('statistics.premium.action')} onPress={() => navigation.navigate('Premium')} />
    </NavySurface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.xl, borderRadius: RADIUS.card },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  benefitText: { flex: 1 },
});
