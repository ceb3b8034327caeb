import { useTranslation } from 'react-i18next';

import { useLeaveGuard } from './useLeaveGuard';

/** Asks whether to discard the changes before the screen is left. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();

  useLeaveGuard(hasUnsavedChanges, {
    title: t('settings.discardTitle'),
    confirmLabel: t('settings.discard'),
    cancelLabel: t('settings.keepEditing'),
  });
}
