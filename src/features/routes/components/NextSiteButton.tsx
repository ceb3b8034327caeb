import type { Spot } from '@meguricho/domain/catalog/spot';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { NavigateSheet } from '../../../components/spots/NavigateSheet';
import { Button } from '../../../components/ui/Button';

/** Marks the next site and starts navigation to it. */
export function NextSiteButton({ spot, style }: { spot: Spot; style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const [isNavigating, setIsNavigating] = useState(false);

  return (
    <>
      <Button
        isCompact
        variant="primary"
        icon="navigate"
        label={t('routes.site.next')}
        onPress={() => setIsNavigating(true)}
        style={style}
      />
      <NavigateSheet spot={spot} isVisible={isNavigating} onClose={() => setIsNavigating(false)} />
    </>
  );
}
