import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import pTimeout from 'p-timeout';

const CONNECT_TIMEOUT_MS = 15_000;

/** The `parseArgs` options that name the database. */
export const TARGET_OPTIONS = { project: { type: 'string' }, emulator: { type: 'string' } } as const;

/** Connects to a project with the application default credentials, or to the emulator at `host:port`. */
export async function connectFirestore({
  project,
  emulator,
}: {
  project?: string;
  emulator?: string;
}): Promise<Firestore> {
  if (!project)
    throw new Error('Name the database: --project <id>, with --emulator <host:port> for an emulator');
  if (emulator) {
    process.env.FIRESTORE_EMULATOR_HOST = emulator;
    process.env.METADATA_SERVER_DETECTION = 'none';
  } else if (project.startsWith('demo-') && !process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error(`--project ${project} exists only in an emulator; add --emulator <host:port>`);
  }

  const firestore = getFirestore(initializeApp({ projectId: project }));
  // The Admin SDK retries an unreachable server for minutes.
  await pTimeout(firestore.collection('routes').limit(1).get(), {
    milliseconds: CONNECT_TIMEOUT_MS,
    message: `Firestore at ${emulator ?? project} did not answer within ${CONNECT_TIMEOUT_MS} ms`,
  });
  return firestore;
}
