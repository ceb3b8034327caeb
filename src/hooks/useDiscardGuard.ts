import { useTranslation } from 'react-i18next';

import { useLeaveGuard } from './useLeaveGuard';

/** Asks whether to discard the changes before the screen is left. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();

  useLeaveGuard(hasUnsavedChanges, {
    title: t('common.discardChanges.title'),
    confirmLabel: t('common.discardChanges.confirm'),
    cancelLabel: t('common.discardChanges.cancel'),
  });
}
