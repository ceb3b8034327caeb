import { parseSnapshot } from '@meguricho/domain/firestore/parseSnapshot';
import { userSchema, type User } from '@meguricho/domain/users/user';
import { doc, onSnapshot, type Firestore } from 'firebase/firestore';

import { fetchDocumentsById } from '../firestore/inQueries';

export function fetchUsers(firestore: Firestore, userIds: readonly string[]): Promise<Map<string, User>> {
  return fetchDocumentsById(firestore, 'users', userSchema, userIds);
}

/** Keeps the order of `userIds` and omits deleted users. */
export async function fetchUserList(firestore: Firestore, userIds: readonly string[]): Promise<User[]> {
  const usersById = await fetchUsers(firestore, userIds);
  return userIds.flatMap((userId) => usersById.get(userId) ?? []);
}

/** Resolves to null for a deleted or unknown user. */
export async function fetchUser(firestore: Firestore, userId: string): Promise<User | null> {
  const [user] = await fetchUserList(firestore, [userId]);
  return user ?? null;
}

/** Calls `onUser` with null when the user is deleted. */
export function subscribeToUser(firestore: Firestore, userId: string, onUser: (user: User | null) => void) {
  return onSnapshot(doc(firestore, 'users', userId), (snapshot) => {
    if (!snapshot.metadata.fromCache) onUser(parseSnapshot(userSchema, snapshot));
  });
}
