import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { seedDemoData } from '../../demo/seedDemoData';
import { type EmulatorSuite, getDemoImageBaseUrl } from '../../emulators/emulatorSuites';
import { seedEmulators } from './seeding';

/** `host` is the address at which clients reach this machine. It becomes part of every image URL. */
export function seedDemoSuite(suite: EmulatorSuite, host: string): Promise<void> {
  console.log('Loading the catalogue and the demo data...');
  return seedEmulators(suite, async (app) => {
    await seedDemoData({
      auth: getAuth(app),
      firestore: getFirestore(app),
      imageBaseUrl: getDemoImageBaseUrl(suite, host),
    });
  });
}
