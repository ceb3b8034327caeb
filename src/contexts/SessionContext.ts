import type { User } from '@meguricho/domain/users/user';

import { createRequiredContext } from './createRequiredContext';

export interface Session {
  uid: string;
  email: string | null;
  /** The live `users/{uid}` document, or its stored copy while offline. */
  profile: User;
  hasPremium: boolean;
}

/** Available to every screen behind sign-in. */
export const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');
