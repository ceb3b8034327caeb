import {
  type Auth,
  GoogleAuthProvider,
  signInWithCredential,
  signInWithEmailAndPassword,
} from 'firebase/auth';

import { getAuthFailure, signInWithEmail, signInWithProvider } from './authentication';

jest.mock('firebase/auth', () => ({
  ...jest.requireActual('firebase/auth'),
  signInWithCredential: jest.fn(async () => ({})),
  signInWithEmailAndPassword: jest.fn(() => new Promise(() => {})),
}));

const auth = {} as Auth;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

it('reports a timeout when sign-in takes 15 seconds', async () => {
  const failure = signInWithEmail(auth, { email: 'aoi@example.com', password: 'password' }).catch(
    getAuthFailure,
  );

  await jest.advanceTimersByTimeAsync(15_000);

  expect(signInWithEmailAndPassword).toHaveBeenCalled();
  expect(await failure).toBe('timeout');
});

it('known fault 18: the timeout excludes time on the provider’s screen', async () => {
  const credential = GoogleAuthProvider.credential('token');
  const requestCredential = () =>
    new Promise<typeof credential>((resolve) => setTimeout(resolve, 60_000, credential));

  const signIn = signInWithProvider(auth, { requestCredential }, 'google');
  await jest.advanceTimersByTimeAsync(60_000);
  await signIn;

  expect(signInWithCredential).toHaveBeenCalledWith(auth, credential);
});
