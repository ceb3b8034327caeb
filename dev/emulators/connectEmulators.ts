import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseServices } from '../../src/config/firebase';
import type { FirebaseServices } from '../../src/services/AppServices';

interface EmulatorConnection {
  /** Auth stores its session under this name. */
  appName: string;
  projectId: string;
  host: string;
  ports: Record<keyof FirebaseServices, number>;
  persistence: Persistence;
}

export function connectEmulators({
  appName,
  projectId,
  host,
  ports,
  persistence,
}: EmulatorConnection): FirebaseServices {
  const services = createFirebaseServices(
    initializeApp({ projectId, apiKey: 'emulator' }, appName),
    persistence,
  );
  connectAuthEmulator(services.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(services.firestore, host, ports.firestore);
  connectFunctionsEmulator(services.functions, host, ports.functions);
  return services;
}
