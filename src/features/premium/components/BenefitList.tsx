import { FREE_PHOTO_LIMIT, PREMIUM_PHOTO_LIMIT } from '@meguricho/domain/users/entitlement';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';

const BENEFITS = [
  { key: 'photos', icon: 'images-outline' },
  { key: 'privacy', icon: 'lock-closed-outline' },
  { key: 'statistics', icon: 'stats-chart-outline' },
  { key: 'routes', icon: 'trail-sign-outline' },
  { key: 'badges', icon: 'ribbon-outline' },
] as const;

export function BenefitList() {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {BENEFITS.map(({ key, icon }) => (
        <ListRow
          key={key}
          icon={icon}
          title={t(`premium.benefits.${key}.title`, { premiumLimit: PREMIUM_PHOTO_LIMIT })}
          subtitle={t(`premium.benefits.${key}.detail`, { freeLimit: FREE_PHOTO_LIMIT })}
        />
      ))}
    </RowGroup>
  );
}
