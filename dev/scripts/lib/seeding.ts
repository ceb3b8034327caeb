import { type App, deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { publishCatalog } from '../../../catalog/lib/publishCatalog';
import { type EmulatorSuite, getEmulatorEnvironment, LOOPBACK_HOST } from '../../emulators/emulatorSuites';

async function setTriggersEnabled({ ports }: EmulatorSuite, isEnabled: boolean): Promise<void> {
  const action = isEnabled ? 'enable' : 'disable';
  const url = `http://${LOOPBACK_HOST}:${ports.hub}/functions/${action}BackgroundTriggers`;
  const response = await fetch(url, { method: 'PUT' });
  if (!response.ok) throw new Error(`PUT ${url} answered ${response.status}`);
}

/** Publishes the catalogue, then runs `seedMore`. Triggers are off: one per document would take minutes. */
export async function seedEmulators(
  suite: EmulatorSuite,
  seedMore?: (app: App) => Promise<void>,
): Promise<void> {
  Object.assign(process.env, getEmulatorEnvironment(suite));
  const app = initializeApp({ projectId: suite.projectId });
  await setTriggersEnabled(suite, false);
  await publishCatalog(getFirestore(app));
  await seedMore?.(app);
  await setTriggersEnabled(suite, true);
  await deleteApp(app);
}
