import { useTranslation } from 'react-i18next';

import type { ConfirmOptions } from './useConfirm';
import { useLeaveGuard } from './useLeaveGuard';

/** Returns the dialog that asks whether to discard a form's changes. */
export function useDiscardDialog(): ConfirmOptions {
  const { t } = useTranslation();
  return {
    title: t('common.discardChanges.title'),
    confirmLabel: t('common.discardChanges.confirm'),
    cancelLabel: t('common.discardChanges.cancel'),
    isDestructive: true,
  };
}

/** Asks whether to discard the changes before the screen is left. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  useLeaveGuard(hasUnsavedChanges, useDiscardDialog());
}
