import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PrefectureMap } from '../../../components/map/PrefectureMap';
import { ShareCardFrame } from '../../../components/sharing/ShareCardFrame';
import { Text } from '../../../components/ui/Text';
import { DARK_COLORS, FIXED_COLORS } from '../../../constants/theme';
import { useProgress } from '../../../hooks/progress/useProgress';
import { ThemeContext, type Theme } from '../../../hooks/useTheme';
import { joinDetails } from '../../../i18n/createFormatter';
import { PrefectureCounter } from './PrefectureCounter';

/** The dark theme's unvisited shade would disappear against the lighter end of the card's gradient. */
const MAP_THEME: Theme = { isDark: true, colors: { ...DARK_COLORS, mapShade0: FIXED_COLORS.onNavyTrack } };

export function MapShareCard() {
  const { t } = useTranslation();
  const { spotCountByPrefecture, spotCount, rank } = useProgress();

  return (
    <ShareCardFrame>
      <View>
        <Text variant="heading">{t('map.shareTitle')}</Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(t(`common.rank.${rank.code}`), t('common.placeCount', { count: spotCount }))}
        </Text>
      </View>
      <View>
        <ThemeContext value={MAP_THEME}>
          <PrefectureMap spotCountByPrefecture={spotCountByPrefecture} />
        </ThemeContext>
        <PrefectureCounter color="accent" />
      </View>
    </ShareCardFrame>
  );
}
