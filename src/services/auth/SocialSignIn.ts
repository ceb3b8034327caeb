import type { Auth, AuthCredential } from 'firebase/auth';

export type SocialProvider = 'apple' | 'google';

export const APPLE_PROVIDER_ID = 'apple.com';

export interface SocialSignIn {
  providers: readonly SocialProvider[];
  /** Opens the provider's own screen. Resolves to null when the user cancels. */
  requestCredential: (provider: SocialProvider) => Promise<AuthCredential | null>;
  /** Opens Apple's screen and revokes the signed-in user's Apple token. Resolves to false when the user cancels. */
  revokeAppleToken: (auth: Auth) => Promise<boolean>;
}
