import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { BannerContext } from '../components/ui/Screen';
import { useDeletedAccountCleanup } from '../features/account/hooks/useDeletedAccountCleanup';
import { OfflineNotice } from '../features/auth/components/OfflineNotice';
import { usePushTokenRemoval } from '../features/auth/hooks/usePushTokenRemoval';
import { ProfileSetupScreen } from '../features/auth/screens/ProfileSetupScreen';
import { ResetPasswordScreen } from '../features/auth/screens/ResetPasswordScreen';
import { SignInScreen } from '../features/auth/screens/SignInScreen';
import { SignUpScreen } from '../features/auth/screens/SignUpScreen';
import { LegalScreen } from '../features/legal/screens/LegalScreen';
import type { RootStackParamList } from './routeParams';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<RootStackParamList>();
const OFFLINE_NOTICE = <OfflineNotice />;

function OnboardingStack({ children }: { children: ReactNode }) {
  return (
    <BannerContext value={OFFLINE_NOTICE}>
      <NavigationContainer theme={useNavigationTheme()}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {children}
          <Stack.Screen name="Legal" component={LegalScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </BannerContext>
  );
}

export function AuthNavigator() {
  useDeletedAccountCleanup();
  usePushTokenRemoval();

  return (
    <OnboardingStack>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </OnboardingStack>
  );
}

export function ProfileSetupNavigator({ uid }: { uid: string }) {
  return (
    <OnboardingStack>
      <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} initialParams={{ uid }} />
    </OnboardingStack>
  );
}
