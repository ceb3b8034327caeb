import { OAuthProvider } from 'firebase/auth';

import type { SocialProvider, SocialSignIn } from '../../src/services/auth/SocialSignIn';
import type { FakeSettingsStore } from './fakeSettings';

/** The Auth emulator accepts unsigned claims in place of an ID token. `subject` selects the account. */
export function createEmulatorSocialSignIn(
  providers: readonly SocialProvider[],
  subject: string,
  settings: FakeSettingsStore,
): SocialSignIn {
  return {
    providers,
    async requestCredential(provider) {
      const { socialSignInOutcome } = settings.getState();
      if (socialSignInOutcome === 'failure') throw new Error('socialSignInOutcome is "failure"');
      if (socialSignInOutcome === 'cancel') return null;
      const claims = { sub: subject, email: `${subject}.${provider}@example.com`, email_verified: true };
      return new OAuthProvider(`${provider}.com`).credential({ idToken: JSON.stringify(claims) });
    },
  };
}
