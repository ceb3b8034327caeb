import type { ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ConfirmHost } from './ConfirmHost';
import { ToastHost } from './Toast';

interface OverlayProps {
  /** Called for the Android back button. */
  onClose: () => void;
  children: ReactNode;
}

/** A transparent native modal, open while mounted, in which gestures, dialogs and toasts still work. */
export function Overlay({ onClose, children }: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        {children}
        <ConfirmHost />
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
