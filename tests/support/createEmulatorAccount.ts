import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { LOOPBACK_HOST } from '../../dev/emulators/emulatorSuites';
import { TARGET_SUITE } from './targetSuite';

export interface EmulatorAccount {
  uid: string;
  email: string;
  password: string;
}

const signUpResponseSchema = z.object({ localId: z.string() });

/** Creates an Auth account with a unique address and no `users` document. */
export async function createEmulatorAccount(): Promise<EmulatorAccount> {
  const login = { email: `${randomUUID().slice(0, 13)}@example.com`, password: 'test-password' };
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${TARGET_SUITE.ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=emulator`,
    { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(login) },
  );
  return { ...login, uid: signUpResponseSchema.parse(await response.json()).localId };
}
