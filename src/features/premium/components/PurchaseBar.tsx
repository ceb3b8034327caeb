import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { Skeleton, SkeletonBlock } from '../../../components/ui/Skeleton';
import { Text } from '../../../components/ui/Text';
import { SPACING } from '../../../constants/theme';
import { useIsOnline } from '../../../hooks/device/useIsOnline';
import type { Billing } from '../../../services/billing/Billing';
import { useOffer } from '../hooks/useOffer';
import { usePurchase } from '../hooks/usePurchase';

/** The footer takes room from the benefits, so its text grows less than theirs. */
const MAX_FONT_SCALE = 1.3;

function StatusMessage({ message, isError }: { message: string; isError: boolean }) {
  return (
    <Text
      role="alert"
      variant="caption"
      color={isError ? 'seal' : 'text'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {message}
    </Text>
  );
}

/** The price, Subscribe and Restore, and the outcome of either, for the screen's footer. */
export function PurchaseBar({ billing }: { billing: Billing }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const offer = useOffer(billing);
  const { runAction, pendingAction, outcome } = usePurchase(billing);
  const isBusy = pendingAction !== null;

  function renderStatus() {
    if (outcome && outcome !== 'activated') {
      const isError = outcome === 'failed' || outcome === 'invalidReceipt';
      return <StatusMessage message={t(`premium.outcome.${outcome}`)} isError={isError} />;
    }
    return !isOnline && <StatusMessage message={t('premium.offline')} isError={false} />;
  }

  return (
    <>
      {renderStatus()}
      <View style={styles.priceRow}>
        {offer.isPending && (
          <Skeleton>
            <SkeletonBlock width={120} height={26} />
          </Skeleton>
        )}
        {offer.isLoadingError && <StatusMessage message={t('premium.offerFailed')} isError />}
        {offer.data && (
          <Text variant="counter" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t(`premium.price.${offer.data.period}`, { price: offer.data.price })}
          </Text>
        )}
        <Button
          variant="link"
          isCompact
          label={t('premium.restore')}
          isLoading={pendingAction === 'restore'}
          isDisabled={isBusy}
          onPress={() => runAction('restore')}
          style={styles.restore}
        />
      </View>
      {offer.isLoadingError ? (
        <Button label={t('common.retry')} onPress={() => offer.refetch()} />
      ) : (
        <Button
          label={t('premium.subscribe')}
          isLoading={pendingAction === 'purchase'}
          isDisabled={!offer.data || isBusy}
          onPress={() => runAction('purchase')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
  restore: { marginHorizontal: -SPACING.xs },
});
