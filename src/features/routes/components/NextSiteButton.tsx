import type { Spot } from '@meguricho/domain/catalog/spot';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NavigateSheet } from '../../../components/spots/NavigateSheet';
import { Button } from '../../../components/ui/Button';
import { SPACING } from '../../../constants/theme';

/** Marks the next site and starts navigation to it. */
export function NextSiteButton({ spot }: { spot: Spot }) {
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
        style={styles.button}
      />
      <NavigateSheet spot={spot} isVisible={isNavigating} onClose={() => setIsNavigating(false)} />
    </>
  );
}

const styles = StyleSheet.create({ button: { marginRight: SPACING.lg } });
