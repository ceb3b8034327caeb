import { toCalendarDate } from '@meguricho/domain/dates/calendarDate';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Seal } from '../../../components/art/Seal';
import { OTHER_INSCRIPTIONS } from '../../../components/art/sealInscriptions';
import { Button } from '../../../components/ui/Button';
import { Header } from '../../../components/ui/Header';
import { NavySurface } from '../../../components/ui/NavySurface';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { useSession } from '../../../contexts/SessionContext';
import { useFormat } from '../../../hooks/useFormat';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import type { RootScreenProps } from '../../../navigation/routeParams';
import { BenefitList } from '../components/BenefitList';
import { PurchasePanel } from '../components/PurchasePanel';

export function PremiumScreen({ navigation }: RootScreenProps<'Premium'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { billing } = useServices();
  const { profile, hasPremium } = useSession();
  const hasLargeText = useHasLargeText();
  const endDate =
    profile.premiumUntil === null ? null : format.formatDate(toCalendarDate(new Date(profile.premiumUntil)));

  return (
    <Screen
      isScrollable
      header={<Header kind="modal" title={t('premium.title')} />}
      footer={hasPremium && <Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <NavySurface style={[styles.hero, !hasLargeText && styles.row]}>
        <Seal inscription={OTHER_INSCRIPTIONS.premium} color="accent" />
        <View style={[styles.heroText, !hasLargeText && styles.fill]}>
          <Text variant="heading">{t(hasPremium ? 'premium.member' : 'premium.tagline')}</Text>
          {hasPremium && (
            <Text variant="caption" color="textSecondary">
              {t('premium.memberUntil', { date: endDate })}
            </Text>
          )}
        </View>
      </NavySurface>
      {!hasPremium && profile.isPremium && endDate !== null && (
        <Notice message={t('premium.lapsed', { date: endDate })} />
      )}
      <BenefitList />
      {!hasPremium &&
        (billing ? <PurchasePanel billing={billing} /> : <Notice message={t('premium.notOnSale')} />)}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  heroText: { gap: SPACING.xs },
  fill: { flex: 1 },
});
