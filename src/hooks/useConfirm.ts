import { createStore } from 'zustand';

import { createRequiredContext } from '../contexts/createRequiredContext';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ConfirmRequest extends ConfirmOptions {
  settle: (isConfirmed: boolean) => void;
}

interface ConfirmState {
  request: ConfirmRequest | null;
  /** The mounted `ConfirmHost` components. The last one is on top and shows the dialog. */
  hostIds: string[];
  confirm: (options: ConfirmOptions) => Promise<boolean>;
}

export function createConfirmStore() {
  return createStore<ConfirmState>((set, get) => ({
    request: null,
    hostIds: [],
    confirm: (options) =>
      new Promise((resolve) => {
        get().request?.settle(false);
        function settle(isConfirmed: boolean) {
          set({ request: null });
          resolve(isConfirmed);
        }
        set({ request: { ...options, settle } });
      }),
  }));
}

export const [ConfirmContext, useConfirmStore] =
  createRequiredContext<ReturnType<typeof createConfirmStore>>('ConfirmContext');

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): ConfirmState['confirm'] {
  return useConfirmStore().getState().confirm;
}
