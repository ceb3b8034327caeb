import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LegalLinks } from '../../../components/LegalLinks';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { Skeleton, SkeletonBlock } from '../../../components/ui/Skeleton';
import { Text } from '../../../components/ui/Text';
import { SPACING } from '../../../constants/theme';
import { useIsOnline } from '../../../hooks/device/useIsOnline';
import type { Billing } from '../../../services/billing/Billing';
import { usePurchase } from '../hooks/usePurchase';

export function PurchasePanel({ billing }: { billing: Billing }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { offer, runAction, pendingAction, outcome } = usePurchase(billing);
  const isBusy = pendingAction !== null;

  return (
    <>
      <Card style={styles.card}>
        {offer.isPending && (
          <Skeleton>
            <SkeletonBlock width="50%" height={26} style={styles.priceSkeleton} />
          </Skeleton>
        )}
        {offer.data && (
          <Text variant="counter" isCentered>
            {t(`premium.price.${offer.data.period}`, { price: offer.data.price })}
          </Text>
        )}
        {!isOnline && <Notice icon="cloud-offline-outline" message={t('premium.offline')} />}
        {offer.isLoadingError && (
          <Notice
            tone="danger"
            message={t('premium.offerFailed')}
            action={{ label: t('common.retry'), onPress: () => offer.refetch() }}
          />
        )}
        {outcome && outcome !== 'activated' && (
          <Notice
            tone={outcome === 'failed' || outcome === 'invalidReceipt' ? 'danger' : 'accent'}
            message={t(`premium.outcome.${outcome}`)}
          />
        )}
        <Button
          label={t('premium.subscribe')}
          isLoading={pendingAction === 'purchase'}
          isDisabled={!offer.data || isBusy}
          onPress={() => runAction('purchase')}
        />
        <Button
          variant="link"
          label={t('premium.restore')}
          isLoading={pendingAction === 'restore'}
          isDisabled={isBusy}
          onPress={() => runAction('restore')}
          style={styles.restore}
        />
      </Card>
      {offer.data && (
        <LegalLinks message={t(`premium.renewal.${offer.data.period}`)} documents={['terms', 'privacy']} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  priceSkeleton: { alignSelf: 'center' },
  restore: { marginVertical: -SPACING.sm },
});
