import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui/Notice';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { SkeletonRows } from '../../../components/ui/Skeleton';
import type { CurrentLocation } from '../../../hooks/device/useCurrentLocation';

/** Says why there are no nearby suggestions yet. */
export function LocationStatus({ location }: { location: CurrentLocation }) {
  const { t } = useTranslation();

  switch (location.status) {
    case 'located':
      return null;
    case 'locating':
      return (
        <>
          <SectionHeader title={t('record.chooser.locating')} />
          <SkeletonRows rowCount={3} />
        </>
      );
    case 'undetermined':
      return (
        <Notice
          icon="navigate-outline"
          message={t('record.chooser.askLocation')}
          action={{ label: t('record.chooser.allowLocation'), onPress: location.retry }}
        />
      );
    case 'denied':
      return (
        <Notice
          icon="navigate-outline"
          message={t('record.chooser.locationDenied')}
          action={{ label: t('common.openSettings'), onPress: () => void openSettings() }}
        />
      );
    case 'timedOut':
      return (
        <Notice
          icon="navigate-outline"
          message={t('record.chooser.locationTimedOut')}
          action={{ label: t('common.retry'), onPress: location.retry }}
        />
      );
  }
}
