import type { AuthCredential } from 'firebase/auth';

export type SocialProvider = 'apple' | 'google';

export interface SocialSignIn {
  providers: readonly SocialProvider[];
  /** Opens the provider's own screen. Resolves to null when the user cancels. */
  requestCredential: (provider: SocialProvider) => Promise<AuthCredential | null>;
}
