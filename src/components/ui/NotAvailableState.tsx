import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

/** For a link to something that is deleted, private or unknown. */
export function NotAvailableState({ title, message }: { title?: string; message?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      picture="gate"
      title={title ?? t('common.notAvailable.title')}
      message={message ?? t('common.notAvailable.message')}
      action={{ label: t('common.notAvailable.action'), onPress: () => navigation.goBack() }}
    />
  );
}
