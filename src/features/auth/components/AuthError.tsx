import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui/Notice';
import { getAuthFailure } from '../../../services/auth/authentication';

export function AuthError({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  const { t } = useTranslation();
  if (!error) return null;

  const failure = getAuthFailure(error);
  const canRetry = failure === 'timeout' || failure === 'offline' || failure === 'unknown';
  return (
    <Notice
      tone="danger"
      message={t(`auth.failure.${failure}`)}
      action={canRetry ? { label: t('common.retry'), onPress: onRetry } : undefined}
    />
  );
}
