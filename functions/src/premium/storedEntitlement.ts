import { parseSnapshot } from '@meguricho/domain/firestore/parseSnapshot';
import { isPremiumActive, type Entitlement } from '@meguricho/domain/users/entitlement';
import { userSchema } from '@meguricho/domain/users/user';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

const entitlementSchema = userSchema.pick({ isPremium: true, premiumUntil: true });

/** A value of the wrong type, entered in the console, grants nothing. */
export function parseEntitlement(user: DocumentSnapshot): Entitlement {
  return parseSnapshot(entitlementSchema, user) ?? { isPremium: false, premiumUntil: null };
}

export function hasActivePremium(user: DocumentSnapshot): boolean {
  return isPremiumActive(parseEntitlement(user), new Date());
}
