import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';

/** Stands where a Premium feature would be, says what it adds, and opens the Premium screen. */
export function PremiumHint({ feature }: { feature: 'list' | 'statistics' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card isFlush>
      <ListRow
        icon="sparkles-outline"
        title={t(`routes.premium.${feature}Title`)}
        subtitle={t(`routes.premium.${feature}Message`)}
        onPress={() => navigation.navigate('Premium')}
      />
    </Card>
  );
}
