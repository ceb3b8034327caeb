import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './useConfirm';

/** Asks before the screen is left, by button, swipe or Android back, while `hasUnsavedChanges` is true. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldDiscard = await confirm({
      title: t('settings.discardTitle'),
      confirmLabel: t('settings.discard'),
      cancelLabel: t('settings.keepEditing'),
      isDestructive: true,
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });
}
