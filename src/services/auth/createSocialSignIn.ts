import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import { type AuthCredential, GoogleAuthProvider } from 'firebase/auth';
import { Platform } from 'react-native';

import { runWithTimeout } from '../runWithTimeout';
import { requestAppleCredential, revokeAppleToken } from './appleSignIn';
import type { SocialSignIn } from './SocialSignIn';

interface SocialSignInSettings {
  googleIosClientId: string;
  googleAndroidClientId: string;
}

async function requestGoogleCredential(clientId: string): Promise<AuthCredential | null> {
  // Google requires the bundle identifier or package name as the redirect scheme.
  const redirectUri = `${applicationId}:/oauthredirect`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email'],
    extraParams: { prompt: 'select_account' },
  });

  const result = await request.promptAsync(discovery);
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new Error(`Google authorization failed with error "${result.params.error}"`, {
      cause: result.error,
    });
  }
  if (result.type !== 'success') return null;

  const { idToken } = await runWithTimeout(
    exchangeCodeAsync(
      {
        clientId,
        redirectUri,
        code: result.params.code ?? '',
        extraParams: { code_verifier: request.codeVerifier ?? '' },
      },
      discovery,
    ),
  );
  return GoogleAuthProvider.credential(idToken);
}

export function createSocialSignIn({
  googleIosClientId,
  googleAndroidClientId,
}: SocialSignInSettings): SocialSignIn {
  const isIos = Platform.OS === 'ios';
  const googleClientId = isIos ? googleIosClientId : googleAndroidClientId;

  return {
    providers: isIos ? ['apple', 'google'] : ['google'],
    requestCredential: (provider) =>
      provider === 'apple' ? requestAppleCredential() : requestGoogleCredential(googleClientId),
    revokeAppleToken,
  };
}
