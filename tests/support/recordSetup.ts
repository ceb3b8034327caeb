import { waitFor } from '@testing-library/react-native';

import { readUserDocuments } from './admin';
import { launchApp } from './launchApp';
import { openZentsujiForm } from './recordVisit';
import type { TestPhoneOptions } from './testPhone';
import { createTestUser, type TestUser } from './testUsers';

export async function launchNewUser(fakes?: TestPhoneOptions['fakes']) {
  const user = await createTestUser();
  return { user, phone: await launchApp({ user, fakes }) };
}

export async function launchWithForm() {
  const launched = await launchNewUser();
  await openZentsujiForm();
  return launched;
}

export function waitForOnlyVisit({ uid }: TestUser) {
  return waitFor(async () => {
    const visits = await readUserDocuments('visits', uid);
    expect(visits).toHaveLength(1);
    return visits[0]!;
  });
}
