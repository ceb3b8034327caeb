import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmHost } from './components/ui/ConfirmHost';
import { ToastHost } from './components/ui/Toast';
import { PreferencesProvider } from './contexts/PreferencesProvider';
import { ServicesContext } from './contexts/ServicesContext';
import { ConfirmContext, createConfirmStore } from './hooks/useConfirm';
import type { AppServices } from './services/AppServices';

/** Everything that does not depend on an account. */
export function AppProviders({ services, children }: { services: AppServices; children: ReactNode }) {
  const [confirmStore] = useState(createConfirmStore);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <PreferencesProvider>
              <ConfirmContext value={confirmStore}>
                <ConfirmHost>{children}</ConfirmHost>
                <ToastHost />
              </ConfirmContext>
            </PreferencesProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
