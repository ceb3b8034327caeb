import { signOutAccount } from '../../src/services/auth/account';
import { removePushTokens, savePushToken } from '../../src/services/push/pushTokens';
import { getUserKey } from '../../src/services/storage/storedValues';
import { readUserDocuments } from '../support/admin';
import { createTestPhone, type TestPhone } from '../support/testPhone';
import { createTestUser, type TestUser } from '../support/testUsers';

const DEVICE = { platform: 'ios', language: 'ja' } as const;

let user: TestUser;
let phone: TestPhone;

beforeEach(async () => {
  user = await createTestUser();
  phone = await createTestPhone({ user });
});

const readTokens = () => readUserDocuments('pushTokens', user.uid);

it('has one document after two launches', async () => {
  await savePushToken(phone.services, user.uid, DEVICE);
  await phone.restart();

  await savePushToken(phone.services, user.uid, DEVICE);

  expect(await readTokens()).toMatchObject([{ token: phone.pushService.token, ...DEVICE }]);
});

it('stays unsaved while the provider is unreachable', async () => {
  phone.setFakes({ isPushReachable: false });

  await expect(savePushToken(phone.services, user.uid, DEVICE)).rejects.toThrow();

  expect(await readTokens()).toEqual([]);
});

describe('after a sign-out', () => {
  beforeEach(async () => {
    await phone.keyValueStore.setItem(getUserKey(user.uid, 'profile'), '{}');
    await savePushToken(phone.services, user.uid, DEVICE);
    await signOutAccount(phone.services);
  });

  it('is removed without a session or the provider', async () => {
    phone.setFakes({ isPushReachable: false });

    await removePushTokens(phone.services);

    expect(await readTokens()).toEqual([]);
  });

  it('stays registered for the account’s other phone', async () => {
    const otherPhone = await createTestPhone({ user });
    await savePushToken(otherPhone.services, user.uid, DEVICE);

    await removePushTokens(phone.services);

    expect(await readTokens()).toMatchObject([{ token: otherPhone.pushService.token }]);
  });
});
