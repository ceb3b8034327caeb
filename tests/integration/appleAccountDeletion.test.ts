import { deleteAccount } from '../../src/services/auth/accountDeletion';
import { signInWithProvider } from '../../src/services/auth/authentication';
import type { SocialProvider } from '../../src/services/auth/SocialSignIn';
import { readDocument } from '../support/admin';
import { createTestPhone } from '../support/testPhone';

async function signIn(provider: SocialProvider) {
  const { services } = await createTestPhone();
  await signInWithProvider(services.auth, services.socialSignIn, provider);
  const { uid } = services.auth.currentUser!;
  const revokeAppleToken = jest.fn(async () => true);
  const socialSignIn = { ...services.socialSignIn, revokeAppleToken };
  return {
    revokeAppleToken,
    requestDeletion: () => deleteAccount({ ...services, socialSignIn }, uid),
    isDeletionRequested: async () => Boolean(await readDocument(`deletionRequests/${uid}`)),
  };
}

it.each([
  ['apple', 1],
  ['google', 0],
] as const)('deletes an account of %s after %i revocations', async (provider, revocationCount) => {
  const { revokeAppleToken, requestDeletion, isDeletionRequested } = await signIn(provider);

  await requestDeletion();

  expect(revokeAppleToken).toHaveBeenCalledTimes(revocationCount);
  expect(await isDeletionRequested()).toBe(true);
});

it('keeps the account when the user closes Apple’s screen', async () => {
  const { revokeAppleToken, requestDeletion, isDeletionRequested } = await signIn('apple');
  revokeAppleToken.mockResolvedValue(false);

  await requestDeletion();

  expect(await isDeletionRequested()).toBe(false);
});

it('keeps the account when the revocation fails', async () => {
  const { revokeAppleToken, requestDeletion, isDeletionRequested } = await signIn('apple');
  revokeAppleToken.mockRejectedValue(new Error('Apple is unreachable'));

  await expect(requestDeletion()).rejects.toThrow('unreachable');

  expect(await isDeletionRequested()).toBe(false);
});
