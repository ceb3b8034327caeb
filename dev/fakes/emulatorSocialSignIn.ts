import { OAuthProvider } from 'firebase/auth';

import type { SocialProvider, SocialSignIn } from '../../src/services/auth/SocialSignIn';
import type { FakeSettingsStore } from './fakeSettings';

/** The Auth emulator accepts unsigned claims in place of an ID token. `subject` selects the account. */
export function createEmulatorSocialSignIn(
  providers: readonly SocialProvider[],
  subject: string,
  settings: FakeSettingsStore,
): SocialSignIn {
  /** Resolves to false when the fake user cancels. */
  async function openProviderScreen(): Promise<boolean> {
    const { socialSignInOutcome } = settings.getState();
    if (socialSignInOutcome === 'failure') throw new Error('socialSignInOutcome is "failure"');
    return socialSignInOutcome === 'success';
  }

  return {
    providers,
    async requestCredential(provider) {
      if (!(await openProviderScreen())) return null;
      const claims = { sub: subject, email: `${subject}.${provider}@example.com`, email_verified: true };
      return new OAuthProvider(`${provider}.com`).credential({ idToken: JSON.stringify(claims) });
    },
    // The Auth emulator has no endpoint that revokes a token.
    revokeAppleToken: openProviderScreen,
  };
}
