import { FUNCTIONS_REGION } from '@meguricho/domain/firestore/functionsRegion';

export const LOOPBACK_HOST = '127.0.0.1';
export const METRO_PORT = 8081;
/** Serves the web export that the browser tests and screenshots use. */
export const WEB_EXPORT_PORT = 18081;

/** The suites share no port and no project id, so `npm test` can run beside `npm run dev`. */
export const EMULATOR_SUITES = {
  dev: {
    name: 'dev',
    projectId: 'demo-meguricho',
    ports: {
      auth: 9099,
      firestore: 8080,
      firestoreWebsocket: 9150,
      functions: 5001,
      hub: 4400,
      logging: 4500,
      eventarc: 9299,
      tasks: 9499,
      demoImages: 8082,
    },
  },
  test: {
    name: 'test',
    projectId: 'demo-meguricho-test',
    ports: {
      auth: 19099,
      firestore: 18080,
      firestoreWebsocket: 19150,
      functions: 15001,
      hub: 14400,
      logging: 14500,
      eventarc: 19299,
      tasks: 19499,
      demoImages: 18082,
    },
  },
} as const;

export type EmulatorSuite = (typeof EMULATOR_SUITES)[keyof typeof EMULATOR_SUITES];

/** Returns the environment variables that point firebase-admin and the rules test library at `suite`. */
export function getEmulatorEnvironment({ projectId, ports }: EmulatorSuite) {
  return {
    GCLOUD_PROJECT: projectId,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    // Without this, Google's auth library probes the Compute Engine metadata server.
    METADATA_SERVER_DETECTION: 'none',
  };
}

export function getDemoImageBaseUrl({ ports }: EmulatorSuite, host: string): string {
  return `http://${host}:${ports.demoImages}`;
}

export function getEmulatorFunctionsUrl({ projectId, ports }: EmulatorSuite, host: string): string {
  return `http://${host}:${ports.functions}/${projectId}/${FUNCTIONS_REGION}`;
}
