import { useTranslation } from 'react-i18next';

import { LegalLinks } from '../../../components/LegalLinks';
import type { Billing } from '../../../services/billing/Billing';
import { useOffer } from '../hooks/useOffer';

export function RenewalTerms({ billing }: { billing: Billing }) {
  const { t } = useTranslation();
  const { data: offer } = useOffer(billing);
  if (!offer) return null;

  return <LegalLinks message={t(`premium.renewal.${offer.period}`)} documents={['terms', 'privacy']} />;
}
