import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useConfirm, type ConfirmOptions } from './useConfirm';

/** Asks before the screen is left, by button, swipe or Android back, while `isActive` is true. */
export function useLeaveGuard(isActive: boolean, dialog: Omit<ConfirmOptions, 'isDestructive'>): void {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(isActive, async ({ data }) => {
    if (await confirm({ ...dialog, isDestructive: true })) navigation.dispatch(data.action);
  });
}
