import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PrefectureMap } from '../../../components/map/PrefectureMap';
import { ShareCardFrame } from '../../../components/sharing/ShareCardFrame';
import { Text } from '../../../components/ui/Text';
import { useProgress } from '../../../hooks/useProgress';
import { joinDetails } from '../../../i18n/createFormatter';
import { PrefectureCounter } from './PrefectureCounter';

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
        <PrefectureMap spotCountByPrefecture={spotCountByPrefecture} />
        <PrefectureCounter color="accent" />
      </View>
    </ShareCardFrame>
  );
}
