import type { User } from '@meguricho/domain/users/user';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import type { FakeSettings } from '../../dev/fakes/fakeSettings';
import { AppProviders } from '../../src/AppProviders';
import { QueryProvider } from '../../src/contexts/QueryProvider';
import { SessionContext } from '../../src/contexts/SessionContext';
import type { AppServices } from '../../src/services/AppServices';
import { buildUser } from './builders';
import { TestDatePicker } from './TestDatePicker';
import { TestMapView } from './TestMapView';
import { createTestPhone, type TestPhone } from './testPhone';

const Stack = createNativeStackNavigator();

interface ProviderOptions {
  profile?: User;
  hasPremium?: boolean;
  fakes?: Partial<FakeSettings>;
  services?: Partial<AppServices>;
}

/**
 * Renders `element` as the only screen, with a session but without Firebase sign-in, catalogue or journal.
 * Wrap it in `AccountProviders` for the last two.
 */
export async function renderWithProviders(
  element: ReactElement,
  { profile = buildUser(), hasPremium = false, fakes, services }: ProviderOptions = {},
): Promise<TestPhone> {
  const phone = await createTestPhone({
    fakes,
    services: { MapView: TestMapView, DatePicker: TestDatePicker, ...services },
  });
  phone.setNetwork('offline');
  const session = { uid: profile.id, email: null, profile, hasPremium };

  function Providers({ children }: { children: ReactNode }) {
    return (
      <AppProviders services={phone.services}>
        <QueryProvider>
          <SessionContext value={session}>
            <NavigationContainer>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Subject">{() => children}</Stack.Screen>
              </Stack.Navigator>
            </NavigationContainer>
          </SessionContext>
        </QueryProvider>
      </AppProviders>
    );
  }

  render(element, { wrapper: Providers });
  // The providers render nothing until they have read the stored preferences.
  await act(async () => {});
  return phone;
}
