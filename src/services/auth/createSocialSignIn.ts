import * as AppleAuthentication from 'expo-apple-authentication';
import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { type AuthCredential, GoogleAuthProvider, OAuthProvider } from 'firebase/auth';
import { Platform } from 'react-native';

import { runWithTimeout } from '../runWithTimeout';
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

async function requestAppleCredential(): Promise<AuthCredential | null> {
  // Apple signs the nonce's hash into the token, and Firebase checks it against the raw value.
  const rawNonce = randomUUID();
  try {
    const { identityToken } = await AppleAuthentication.signInAsync({
      requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    });
    return new OAuthProvider('apple.com').credential({ idToken: identityToken ?? undefined, rawNonce });
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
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
  };
}
