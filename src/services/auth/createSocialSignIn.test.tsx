import { createHash } from 'node:crypto';

import { signInAsync } from 'expo-apple-authentication';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import type { Auth } from 'firebase/auth';
import { Platform } from 'react-native';

import { createSocialSignIn } from './createSocialSignIn';

jest.mock('expo-application', () => ({ applicationId: 'app.meguricho' }));
jest.mock('expo-apple-authentication', () => ({
  signInAsync: jest.fn(),
  AppleAuthenticationScope: { EMAIL: 1 },
}));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(),
}));

const SETTINGS = { googleIosClientId: 'ios-client', googleAndroidClientId: 'android-client' };

function mockGooglePrompt(result: object) {
  jest.spyOn(AuthRequest.prototype, 'promptAsync').mockResolvedValue(result as never);
}

afterEach(() => jest.restoreAllMocks());

it('known fault 21: offers Apple beside Google on iOS', () => {
  expect(createSocialSignIn(SETTINGS).providers).toEqual(['apple', 'google']);
});

it('offers only Google on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(createSocialSignIn(SETTINGS).providers).toEqual(['google']);
});

it.each([{ type: 'dismiss' }, { type: 'cancel' }, { type: 'error', params: { error: 'access_denied' } }])(
  'known fault 18: treats the Google result %j as a cancellation',
  async (result) => {
    mockGooglePrompt(result);

    expect(await createSocialSignIn(SETTINGS).requestCredential('google')).toBeNull();
  },
);

it('exchanges Google’s authorization code for a credential', async () => {
  mockGooglePrompt({ type: 'success', params: { code: 'code' } });
  jest.mocked(exchangeCodeAsync).mockResolvedValue({ idToken: 'google-token' } as never);

  const credential = await createSocialSignIn(SETTINGS).requestCredential('google');

  expect(credential).toMatchObject({ providerId: 'google.com', idToken: 'google-token' });
});

it('known fault 18: treats a closed Apple sheet as a cancellation', async () => {
  jest.mocked(signInAsync).mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));

  expect(await createSocialSignIn(SETTINGS).requestCredential('apple')).toBeNull();
});

it('gives Apple the hash of the nonce that it gives Firebase', async () => {
  jest.mocked(signInAsync).mockResolvedValue({ identityToken: 'apple-token' } as never);

  const credential = await createSocialSignIn(SETTINGS).requestCredential('apple');

  const { nonce } = credential!.toJSON() as { nonce: string };
  expect(signInAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ nonce: createHash('sha256').update(nonce).digest('hex') }),
  );
});

describe('revoking the Apple token', () => {
  const auth = {
    config: { apiScheme: 'https', apiHost: 'auth.invalid', apiKey: 'api-key' },
    currentUser: { providerData: [{ uid: 'apple-user' }], getIdToken: async () => 'id-token' },
  } as Auth;
  const revokeAppleToken = () => createSocialSignIn(SETTINGS).revokeAppleToken(auth);
  const mockFetch = (status: number) =>
    jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('{}', { status }));

  beforeEach(() => {
    jest.mocked(signInAsync).mockResolvedValue({ user: 'apple-user', authorizationCode: 'code' } as never);
  });

  it('sends a new authorization code to Firebase Auth', async () => {
    const fetchMock = mockFetch(200);

    expect(await revokeAppleToken()).toBe(true);

    const [url, request] = fetchMock.mock.calls[0]!;
    expect(url).toBe('https://auth.invalid/v2/accounts:revokeToken?key=api-key');
    expect(JSON.parse(String(request?.body))).toEqual({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: 'code',
      idToken: 'id-token',
    });
  });

  it('rejects when Firebase Auth refuses', async () => {
    mockFetch(400);

    await expect(revokeAppleToken()).rejects.toThrow('status 400');
  });

  it('leaves the token of another Apple Account alone', async () => {
    const fetchMock = mockFetch(200);
    jest.mocked(signInAsync).mockResolvedValue({ user: 'other-user', authorizationCode: 'code' } as never);

    await revokeAppleToken();

    expect(fetchMock).not.toHaveBeenCalled();
  });
});
