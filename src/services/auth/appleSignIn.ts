import {
  AppleAuthenticationScope,
  signInAsync,
  type AppleAuthenticationCredential,
  type AppleAuthenticationSignInOptions,
} from 'expo-apple-authentication';
import { applicationId } from 'expo-application';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { type Auth, type AuthCredential, OAuthProvider } from 'firebase/auth';

import { runWithTimeout } from '../runWithTimeout';
import { APPLE_PROVIDER_ID } from './SocialSignIn';

/** Resolves to null when the user closes Apple's sheet. */
async function requestAuthorization(
  options?: AppleAuthenticationSignInOptions,
): Promise<AppleAuthenticationCredential | null> {
  try {
    return await signInAsync(options);
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

export async function requestAppleCredential(): Promise<AuthCredential | null> {
  // Apple signs the nonce's hash into the token, and Firebase checks it against the raw value.
  const rawNonce = randomUUID();
  const authorization = await requestAuthorization({
    requestedScopes: [AppleAuthenticationScope.EMAIL],
    nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
  });
  if (!authorization) return null;
  const idToken = authorization.identityToken ?? undefined;
  return new OAuthProvider(APPLE_PROVIDER_ID).credential({ idToken, rawNonce });
}

/**
 * Makes the request of the iOS SDK's `revokeToken(withAuthorizationCode:)`. The JavaScript SDK's `revokeAccessToken`
 * takes only an access token, which a native sign-in does not yield.
 */
export async function revokeAppleToken({ config, currentUser }: Auth): Promise<boolean> {
  if (!currentUser) throw new Error('revokeAppleToken requires a signed-in user');
  const authorization = await requestAuthorization();
  if (!authorization) return false;
  // The phone can have changed to another Apple Account, whose token is not this user's.
  if (!currentUser.providerData.some(({ uid }) => uid === authorization.user)) return true;

  const idToken = await runWithTimeout(currentUser.getIdToken());
  const response = await runWithTimeout(
    fetch(`${config.apiScheme}://${config.apiHost}/v2/accounts:revokeToken?key=${config.apiKey}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-Ios-Bundle-Identifier': applicationId ?? '' },
      body: JSON.stringify({
        providerId: APPLE_PROVIDER_ID,
        tokenType: 'CODE',
        token: authorization.authorizationCode,
        idToken,
      }),
    }),
  );
  if (!response.ok) throw new Error(`accounts:revokeToken failed with status ${response.status}`);
  return true;
}
