import { toCalendarDate } from '@meguricho/domain/dates/calendarDate';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { Header } from '../../../components/ui/Header';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { useServices } from '../../../contexts/ServicesContext';
import { useSession } from '../../../contexts/SessionContext';
import { useFormat } from '../../../hooks/useFormat';
import type { RootScreenProps } from '../../../navigation/routeParams';
import { BenefitList } from '../components/BenefitList';
import { PremiumHero } from '../components/PremiumHero';
import { PurchaseBar } from '../components/PurchaseBar';
import { RenewalTerms } from '../components/RenewalTerms';

export function PremiumScreen({ navigation }: RootScreenProps<'Premium'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { billing } = useServices();
  const { profile, hasPremium } = useSession();
  const endDate =
    profile.premiumUntil === null ? null : format.formatDate(toCalendarDate(new Date(profile.premiumUntil)));
  const header = <Header kind="modal" title={t('premium.title')} />;

  if (hasPremium) {
    return (
      <Screen
        isScrollable
        header={header}
        footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
      >
        <PremiumHero title={t('premium.member')} detail={t('premium.memberUntil', { date: endDate })} />
        <BenefitList />
      </Screen>
    );
  }

  return (
    <Screen isScrollable header={header} footer={billing && <PurchaseBar billing={billing} />}>
      <PremiumHero title={t('premium.tagline')} />
      {profile.isPremium && endDate !== null && <Notice message={t('premium.lapsed', { date: endDate })} />}
      {!billing && <Notice message={t('premium.notOnSale')} />}
      <BenefitList />
      {billing && <RenewalTerms billing={billing} />}
    </Screen>
  );
}
