import type { ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useConfirmStore } from '../../hooks/useConfirm';
import { ConfirmHost } from './ConfirmHost';
import { ToastHost } from './Toast';

interface OverlayProps {
  /** Called for the Android back button. */
  onClose: () => void;
  children: ReactNode;
}

/** A transparent native modal, open while mounted, in which gestures, dialogs and toasts still work. */
export function Overlay({ onClose, children }: OverlayProps) {
  const confirmStore = useConfirmStore();

  // An open modal takes Android's back button from `BackHandler`, and so from the dialog's own listener.
  function closeTopLayer() {
    const { request } = confirmStore.getState();
    if (request) request.settle(false);
    else onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={closeTopLayer}
    >
      <GestureHandlerRootView style={styles.fill}>
        <ConfirmHost>{children}</ConfirmHost>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
