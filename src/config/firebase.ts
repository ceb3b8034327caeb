import { FUNCTIONS_REGION } from '@meguricho/domain/firestore/functionsRegion';
import type { FirebaseApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { FirebaseServices } from '../services/AppServices';

export function createFirebaseServices(app: FirebaseApp, persistence: Persistence): FirebaseServices {
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

export function getFunctionsBaseUrl(projectId: string): string {
  return `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`;
}
