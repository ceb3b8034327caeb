import { getDocumentAsync } from 'expo-document-picker';

import { pressButton, pressTab } from './interactions';
import { launchApp } from './launchApp';
import type { TestPhone } from './testPhone';
import type { TestUser } from './testUsers';

export async function launchImport(user: TestUser): Promise<TestPhone> {
  const phone = await launchApp({ user });
  await pressTab('Profile');
  await pressButton(/Import past visits/);
  return phone;
}

/** The test file must mock `expo-document-picker`. */
export async function chooseFile(phone: TestPhone, text: string, size = text.length): Promise<void> {
  const uri = phone.fileStore.addCacheFile('visits.csv', new Uint8Array(Buffer.from(text)));
  const assets = [{ uri, name: 'visits.csv', size, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
  await pressButton('Choose a file');
}
