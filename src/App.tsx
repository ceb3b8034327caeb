import { StatusBar } from 'expo-status-bar';

import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './components/ErrorBoundary';
import { AccountProviders } from './contexts/AccountProviders';
import { QueryProvider } from './contexts/QueryProvider';
import { SessionProvider } from './contexts/SessionProvider';
import { LaunchScreen } from './features/auth/screens/LaunchScreen';
import { useAccount } from './hooks/account/useAccount';
import { useOwnProfile } from './hooks/account/useOwnProfile';
import { useTheme } from './hooks/useTheme';
import { AuthNavigator, ProfileSetupNavigator } from './navigation/AuthNavigator';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './services/AppServices';
import type { Account } from './services/auth/account';

export function App({ services }: { services: AppServices }) {
  return (
    <AppProviders services={services}>
      <ErrorBoundary>
        <AccountSwitch />
      </ErrorBoundary>
    </AppProviders>
  );
}

function AccountSwitch() {
  const { isDark } = useTheme();
  const account = useAccount();
  if (account === undefined) return <LaunchScreen />;

  return (
    <QueryProvider key={account?.uid}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {account ? <SignedInApp account={account} /> : <AuthNavigator />}
    </QueryProvider>
  );
}

function SignedInApp({ account }: { account: Account }) {
  const { state, retry } = useOwnProfile(account.uid);

  switch (state.status) {
    case 'loading':
      return <LaunchScreen />;
    case 'error':
      return <LaunchScreen onRetry={retry} />;
    case 'missing':
      return <ProfileSetupNavigator uid={account.uid} />;
    case 'ready':
      return (
        <SessionProvider account={account} profile={state.profile}>
          <AccountProviders>
            <RootNavigator />
          </AccountProviders>
        </SessionProvider>
      );
  }
}
