import { FirebaseError } from 'firebase/app';
import {
  type Auth,
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
} from 'firebase/auth';

import type { Language } from '../../i18n/createI18n';
import { runWithTimeout, TimeoutError } from '../runWithTimeout';
import type { SocialProvider, SocialSignIn } from './SocialSignIn';

export interface EmailCredentials {
  email: string;
  password: string;
}

export async function signInWithEmail(auth: Auth, { email, password }: EmailCredentials): Promise<void> {
  await runWithTimeout(signInWithEmailAndPassword(auth, email, password));
}

export async function signUpWithEmail(auth: Auth, { email, password }: EmailCredentials): Promise<void> {
  await runWithTimeout(createUserWithEmailAndPassword(auth, email, password));
}

/** Resolves without signing in when the user cancels. The timeout excludes time on the provider's screen. */
export async function signInWithProvider(
  auth: Auth,
  socialSignIn: Pick<SocialSignIn, 'requestCredential'>,
  provider: SocialProvider,
): Promise<void> {
  const credential = await socialSignIn.requestCredential(provider);
  if (credential) await runWithTimeout(signInWithCredential(auth, credential));
}

/** Resolves for an unknown address too, so that the screen does not reveal who has an account. */
export async function requestPasswordReset(auth: Auth, email: string, language: Language): Promise<void> {
  auth.languageCode = language;
  try {
    await runWithTimeout(sendPasswordResetEmail(auth, email));
  } catch (error) {
    if (!(error instanceof FirebaseError && error.code === 'auth/user-not-found')) throw error;
  }
}

const FAILURES_BY_CODE = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/email-already-in-use': 'emailInUse',
  'auth/account-exists-with-different-credential': 'otherProvider',
  'auth/invalid-email': 'invalidEmail',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/user-disabled': 'disabled',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/network-request-failed': 'offline',
} as const;

export type AuthFailure = (typeof FAILURES_BY_CODE)[keyof typeof FAILURES_BY_CODE] | 'timeout' | 'unknown';

export function getAuthFailure(error: unknown): AuthFailure {
  if (error instanceof TimeoutError) return 'timeout';
  const failuresByCode: Record<string, AuthFailure> = FAILURES_BY_CODE;
  return (error instanceof FirebaseError && failuresByCode[error.code]) || 'unknown';
}
